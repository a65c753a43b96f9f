import stem from 'wink-porter2-stemmer';

import { DISH_DESCRIPTIONS } from '../vocabulary/foods/descriptions';
import { splitPhrase, splitTerms, STOP } from './words';

const descriptions = Object.entries(DISH_DESCRIPTIONS).flatMap(([dish, terms]) =>
  splitTerms(terms).map((term) => ({
    dishWords: splitPhrase(dish),
    stems: splitPhrase(term).map((word) => stem(word)),
  })),
);

/** Returns `words`, preceded by the name of the dish that they describe, if they describe one. */
export function prependDescribedDish(words: readonly string[]): readonly string[] {
  const wordStems = new Set(words.map((word) => stem(word)));
  const described = descriptions.find(({ stems }) => stems.every((item) => wordStems.has(item)));
  return described ? [...described.dishWords, STOP, ...words] : words;
}
