import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import { STYLE_IDS } from '@/content/styleIds';
import { getStyle } from '@/data/catalog';
import { getMetricMidpoint } from '@/data/styleMetrics';
import { LEXICON } from '@/server/guide/reading/lexicon';

import { recommend, recommendCatalogStyles, recommendIds } from './recommend';

const RUN_OPTIONS = { seed: 7, numRuns: 200 };
const vocabularyText = fc
  .array(fc.constantFrom(...LEXICON.keys()), { maxLength: 6 })
  .map((terms) => terms.join(' '));

function createEntry(styleId, rating, note = '') {
  return { beerName: 'A beer', styleId, rating, note };
}

describe('picks', () => {
  const expectedByText = {
    oysters: 'irish-stout',
    Stilton: 'barley-wine',
    'tastes like a campfire': 'rauchbier',
    'I drink margaritas': 'gose',
    'I like Blue Moon': 'witbier',
    'hoppy but not bitter': 'hazy-ipa',
    'Guinness but stronger': 'imperial-stout',
  };
  for (const [text, expected] of Object.entries(expectedByText)) {
    it(`start with ${expected} for "${text}"`, () => assert.equal(recommendIds(text)[0], expected));
  }

  it('come from more than one family for a dish', () => {
    const familyIds = recommendCatalogStyles('bratwurst').map(({ familyId }) => familyId);
    assert.ok(new Set(familyIds).size > 1);
  });

  it('are limited to styleIds', () => {
    const property = fc.property(
      vocabularyText,
      fc.subarray([...STYLE_IDS], { minLength: 1 }),
      (text, styleIds) => {
        const pickedIds = recommendIds(text, { styleIds });
        return pickedIds.length > 0 && pickedIds.every((id) => styleIds.includes(id));
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  it('are empty when no styleId is known', () => {
    assert.deepEqual(recommend('pizza', { styleIds: ['moon-ale'] }), []);
  });

  it('are the same for the same query', () => {
    assert.deepEqual(recommend('rainy day, no stouts'), recommend('rainy day, no stouts'));
  });

  it('number one to three distinct styles for any text', () => {
    const property = fc.property(
      fc.oneof(vocabularyText, fc.string({ unit: 'binary' })),
      (text) => {
        const pickedIds = recommendIds(text);
        return (
          pickedIds.length >= 1 &&
          pickedIds.length <= 3 &&
          new Set(pickedIds).size === pickedIds.length
        );
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });
});

describe('limits', () => {
  it('hold whatever else is asked for', () => {
    const property = fc.property(fc.integer({ min: 5, max: 9 }), vocabularyText, (maxAbv, text) =>
      recommendCatalogStyles(`${maxAbv}% tops. ${text}`).every(
        (style) => getMetricMidpoint(style, 'abv') <= maxAbv,
      ),
    );
    fc.assert(property, RUN_OPTIONS);
  });

  it('rule out the plainest styles for "not boring"', () => {
    assert.deepEqual(recommendIds('not boring', { styleIds: ['american-lager', 'saison'] }), [
      'saison',
    ]);
  });

  it('outrank a classic pairing', () => {
    assert.ok(recommendIds('oysters, but I hate stout').every((id) => !id.endsWith('stout')));
  });

  it('give fewer than three picks before breaking', () => {
    assert.deepEqual(recommendIds('under 3.5%').sort(), ['berliner-weisse', 'dark-mild']);
  });

  it('say what gave way when nothing fits', () => {
    assert.match(recommend('under 2%')[0].reason, /bend on the strength/);
  });

  for (const text of ['hoppy but not bitter', 'an IPA that is not too bitter']) {
    it(`say that bitterness gave way for "${text}"`, () => {
      const bitterPicks = recommend(text).filter(
        ({ styleId }) => getMetricMidpoint(getStyle(styleId), 'ibu') > 30,
      );
      assert.ok(bitterPicks.length > 0);
      for (const { reason } of bitterPicks) assert.match(reason, /(some|a little on) bitterness/);
    });
  }

  it('say so when they exclude the ordered style', () => {
    assert.match(recommend('a stout under 4%')[0].reason, /bend on the style/);
  });
});

describe('honest replies', () => {
  it('admit to not understanding a request', () => {
    assert.match(recommend('a beer for my zorbing trip')[0].reason, /didn’t catch that/);
  });

  it('qualify every alcohol-free pick', () => {
    for (const { reason } of recommend('non-alcoholic, with pizza'))
      assert.match(reason, /alcohol-free/);
  });

  it('qualify every gluten-free pick', () => {
    for (const { reason } of recommend('I am celiac')) assert.match(reason, /gluten-free/);
  });

  it('admit to having no journal for "what next?"', () => {
    assert.match(recommend('what next?')[0].reason, /no ratings/);
  });
});

describe('the journal', () => {
  const entries = [createEntry('oatmeal-stout', 5), createEntry('american-ipa', 1)];

  it('leads "what next?" to a relative of a favorite', () => {
    assert.equal(recommendCatalogStyles('what next?', { entries })[0].familyId, 'porter-stout');
  });

  it('is cited with its rating', () => {
    assert.match(recommend('what next?', { entries })[0].reason, /5 stars/);
  });

  it('keeps logged styles out of "something new"', () => {
    assert.ok(!recommendIds('something new', { entries }).includes('oatmeal-stout'));
  });

  it('treats "too sweet" in a note as a dislike', () => {
    const pickedIds = recommendIds('what next?', { entries: [createEntry(null, 3, 'Too sweet.')] });
    assert.ok(pickedIds.every((id) => getStyle(id).traits.sweetness <= 2));
  });

  it('does not override a request', () => {
    assert.equal(recommendIds('a west coast IPA', { entries })[0], 'american-ipa');
  });

  it('does not override a limit', () => {
    const styles = recommendCatalogStyles('what next? nothing dark', { entries });
    assert.ok(styles.every((style) => getMetricMidpoint(style, 'srm') <= 12));
  });
});
