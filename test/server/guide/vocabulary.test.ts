import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { STYLES } from '@/content/styles';
import { readRequest } from '@/server/guide/reading/readRequest';
import { splitPhrase, splitTerms } from '@/server/guide/reading/words';
import { DRINK_ENTRIES, OCCASION_ENTRIES } from '@/server/guide/vocabulary';
import { CLASSIC_PAIRINGS } from '@/server/guide/vocabulary/classicPairings';
import { DISHES } from '@/server/guide/vocabulary/foods';

import { recommendIds } from './recommend';

describe('vocabulary', () => {
  for (const [name, entries] of Object.entries({
    dish: DISHES,
    drink: DRINK_ENTRIES,
    occasion: OCCASION_ENTRIES,
  })) {
    it(`lists each ${name} in one entry`, () => {
      const phrases = entries.flatMap(({ terms }) => [
        ...new Set(splitTerms(terms).map((term) => splitPhrase(term).join(' '))),
      ]);
      assert.deepEqual(
        phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index),
        [],
      );
    });
  }

  it('reads every catalog and classic pairing as food', () => {
    const dishes = STYLES.flatMap(({ id, pairings }) => [
      ...pairings,
      ...splitTerms(CLASSIC_PAIRINGS[id]),
    ]);
    assert.deepEqual(
      dishes.filter((dish) => readRequest(`eating ${dish}`).foods.length === 0),
      [],
    );
  });

  it('leads from the name of each style to that style', () => {
    assert.deepEqual(
      STYLES.map(({ name }) => recommendIds(name)[0]),
      STYLES.map(({ id }) => id),
    );
  });

  it('leads from each example beer to its style', () => {
    const misread = STYLES.flatMap(({ id, examples }) =>
      examples.filter((beer) => recommendIds(`I like ${beer}`)[0] !== id),
    );
    assert.deepEqual(misread, []);
  });
});
