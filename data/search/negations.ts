import type { Style } from '@/content/types';
import { describesStyle, findHits } from './findHits';
import { splitLabelWords, tokenizeWords } from './lexicon';
import { getSearchLexicon } from './searchIndex';

const NEGATED_WORD = /\b(?:no|not|nothing|without)\s+(?:(?:an?|so|too|very)\s+)?(\p{L}+)/giu;

function findDescribedStyles(word: string): Style[] {
  const knownTokens = tokenizeWords(splitLabelWords(word), getSearchLexicon()).filter(
    (token) => token.terms.length > 0,
  );
  return findHits(knownTokens)
    .filter((hit) => describesStyle(hit.entry))
    .map((hit) => hit.entry.style);
}

/**
 * Removes phrases such as "not too bitter" from `query` and returns the styles that they rule out.
 * A phrase whose word describes no style ("No Regrets") stays in `text`.
 */
export function extractNegations(query: string): { text: string; excludedStyles: Set<Style> } {
  const excludedStyles = new Set<Style>();
  const text = query.replace(NEGATED_WORD, (phrase, word: string) => {
    const styles = findDescribedStyles(word);
    for (const style of styles) excludedStyles.add(style);
    return styles.length > 0 ? ' ' : phrase;
  });
  return { text, excludedStyles };
}
