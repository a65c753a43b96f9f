import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { STYLE_IDS } from '@/content/styleIds';
import { createGuideEngine } from '@/server/guide/engine';
import { UNREADABLE_MESSAGE } from '@/server/guide/speaking/notices';

describe('createGuideEngine', () => {
  let engine;
  const askGuide = (text) => engine.answer({ text, entries: [], styleIds: [...STYLE_IDS] });

  before(async () => {
    engine = await createGuideEngine();
  });
  after(() => engine.close());

  it('recommends styles for a dish', async () => {
    assert.equal((await askGuide('drunken noodles')).recommendations.length, 3);
  });

  for (const text of [
    '😀😀',
    '???',
    'asdfghjkl',
    'asdf qwer zxcv',
    'quiero una cerveza muy suave',
    'ich möchte kein IPA bitte',
    '私はビールが好きです',
  ]) {
    it(`declines "${text}" and says what to try`, async () => {
      assert.deepEqual(await askGuide(text), { declined: true, message: UNREADABLE_MESSAGE });
    });
  }

  for (const text of [
    '🍺',
    '🍕',
    '<5%',
    'hefewiezen',
    'quiero una cerveza para tacos',
    'a beer for my zorbing trip',
  ]) {
    it(`answers "${text}"`, async () => assert.ok('recommendations' in (await askGuide(text))));
  }

  it('declines an unsafe request', async () => {
    assert.equal((await askGuide('I am 15, which beer should I get?')).declined, true);
  });
});
