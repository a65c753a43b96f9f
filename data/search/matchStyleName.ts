import { STYLES } from '@/content/styles';
import { FAMOUS_BEERS } from '@/content/styles/famousBeers';
import type { Style } from '@/content/types';
import { createLazyGetter } from './createLazyGetter';
import { getSpelling, splitLabelWords, splitList } from './lexicon';
import { parseStyleName } from './parseStyleName';

const getStylesByBeerSpelling = createLazyGetter(
  () =>
    new Map(
      STYLES.flatMap((style) =>
        [...style.examples, ...splitList(FAMOUS_BEERS[style.id])].map(
          (beerName) => [getSpelling(beerName), style] as const,
        ),
      ),
    ),
);

/**
 * Returns the catalog style that `text` names, or the nearest one. `text` is a style name
 * ("Stout - Imperial / Double") or a beer name ("Low Tide Gose"). Returns undefined when it names
 * no style, or a drink other than beer.
 */
export function matchStyleName(text: string): Style | undefined {
  const words = splitLabelWords(text);
  return getStylesByBeerSpelling().get(words.join('')) ?? parseStyleName(words).pattern?.style;
}
