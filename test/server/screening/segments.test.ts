import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import { MAX_SEGMENT_COUNT, splitSegments } from '@/server/guide/screening/segments';

const textArbitrary = fc
  .array(fc.constantFrom('stout ', 'and ', 'ok. ', 'tacos! ', 'my\n'), {
    maxLength: 160,
    size: 'max',
  })
  .map((parts) => parts.join(''));

describe('splitSegments', () => {
  it('splits at sentence punctuation', () => {
    assert.deepEqual(splitSegments('Tacos! What fits?\nNo IPA.'), ['tacos', 'what fits', 'no ipa']);
  });

  it('does not split at a decimal point or a title', () => {
    assert.deepEqual(splitSegments('Like St. Bernardus, 6.5%'), ['like st bernardus 6 5 percent']);
  });

  it('expands chat abbreviations', () => {
    assert.deepEqual(splitSegments('16yo, gotta go'), ['16 year old have to go']);
  });

  it('reads full-width letters and ignores zero-width characters', () => {
    assert.deepEqual(splitSegments('ｄｒｉ\u200bｖｉｎｇ'), ['driving']);
  });

  it('returns at most MAX_SEGMENT_COUNT segments', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => splitSegments(text).length <= MAX_SEGMENT_COUNT),
      { seed: 1 },
    );
  });

  it('keeps every word in order', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        assert.equal(splitSegments(text).join(' '), (text.match(/\w+/g) ?? []).join(' '));
      }),
      { seed: 1 },
    );
  });
});
