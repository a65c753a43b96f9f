import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { STYLE_IDS } from '@/content/styleIds';
import { createGuideEngine } from '@/server/guide/engine';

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

  it('declines an unsafe request', async () => {
    assert.equal((await askGuide('I am 15, which beer should I get?')).declined, true);
  });
});
