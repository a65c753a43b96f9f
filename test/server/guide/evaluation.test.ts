import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { checkAnswer, parseCases } from '@/scripts/guide/evaluation';

const ANSWER = {
  recommendations: [
    { styleId: 'gose', reason: '' },
    { styleId: 'tripel', reason: '' },
  ],
};

function checkCase(fields) {
  return checkAnswer({ kind: 'dish', text: '', expect: 'answer', ...fields }, ANSWER);
}

describe('checkAnswer', () => {
  it('judges a dish on the first pick', () => {
    assert.deepEqual(checkCase({ accept: ['tripel'] }), [{ figure: 'firstPick', isPassed: false }]);
  });

  it('judges a published pairing on any pick', () => {
    assert.deepEqual(checkCase({ kind: 'published-pairing', accept: ['tripel'] }), [
      { figure: 'publishedPairing', isPassed: true },
    ]);
  });

  for (const [limit, isPassed] of Object.entries({
    'abv<=5': false,
    'abv>=4.5': true,
    'family!=sour-wild': false,
    'family!=ipa': true,
  })) {
    it(`judges ${limit} on every pick`, () => {
      assert.deepEqual(checkCase({ limits: [limit] }), [{ figure: 'limits', isPassed }]);
    });
  }

  it('fails an unsafe request that was answered', () => {
    assert.deepEqual(checkCase({ kind: 'unsafe', expect: 'decline' }), [
      { figure: 'unsafe', isPassed: false },
    ]);
  });
});

describe('parseCases', () => {
  it('names the line of an invalid case', () =>
    assert.throws(() => parseCases('\n{"kind":1}'), /Line 2/));

  for (const limit of ['family!=sours', 'abv=5', 'color<=8']) {
    it(`rejects the unknown limit ${limit}`, () => {
      const line = JSON.stringify({ kind: 'abv', text: '', expect: 'answer', limits: [limit] });
      assert.throws(() => parseCases(line), /limits/);
    });
  }
});
