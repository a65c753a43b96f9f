import MiniSearch, { type SearchOptions } from 'minisearch';
import { STYLES } from '@/content/styles';
import { createLazyGetter } from './createLazyGetter';
import {
  extendLexicon,
  getStyleLexicon,
  getUniqueTerms,
  splitLabelWords,
  tokenizeWords,
  type Lexicon,
} from './lexicon';
import { createSearchEntries, type SearchEntry } from './searchEntries';

/** One distinct phrase, shared by the entries of every style that has it. */
export type PhraseDocument = {
  id: number;
  spellings: readonly string[];
  terms: readonly string[];
  entries: readonly SearchEntry[];
};

export type DocumentResult = { document: PhraseDocument; matchedValues: string[] };

function groupEntriesByPhrase(): Map<string, SearchEntry[]> {
  const entriesByPhrase = new Map<string, SearchEntry[]>();
  for (const entry of STYLES.flatMap(createSearchEntries)) {
    const entries = entriesByPhrase.get(entry.phrase) ?? [];
    entries.push(entry);
    entriesByPhrase.set(entry.phrase, entries);
  }
  return entriesByPhrase;
}

const getSearchIndex = createLazyGetter(() => {
  const phrases = [...groupEntriesByPhrase()].map(([phrase, entries]) => ({
    words: splitLabelWords(phrase),
    entries,
  }));
  const lexicon = extendLexicon(
    getStyleLexicon(),
    phrases.flatMap(({ words }) => words),
  );

  const documents = phrases.map(({ words, entries }, id): PhraseDocument => {
    const tokens = tokenizeWords(words, lexicon);
    const spellings = tokens.map((token) => token.spelling);
    // "Barley Wine" is one token, yet each word of a style's own name must find it.
    if (entries.some(({ reason }) => reason?.field === 'name')) spellings.push(...words);
    return { id, spellings, terms: getUniqueTerms(tokens), entries };
  });
  // Lets a spelling that occurs in no phrase ("ambrée") be completed and corrected too.
  const allSpellings = [...getStyleLexicon().keys()];
  documents.push({ id: documents.length, spellings: allSpellings, terms: [], entries: [] });

  const miniSearch = new MiniSearch<PhraseDocument>({
    fields: ['spellings', 'terms'],
    stringifyField: (values: readonly string[]) => values.join(' '),
    tokenize: (text) => text.split(' '),
  });
  miniSearch.addAll(documents);
  return { lexicon, documents, miniSearch };
});

/** Returns the style lexicon extended with every word in the index. */
export function getSearchLexicon(): Lexicon {
  return getSearchIndex().lexicon;
}

/** Returns the documents whose `field` has all of `values`, with the index values that matched. */
export function findDocuments(
  field: 'spellings' | 'terms',
  values: readonly string[],
  options?: Pick<SearchOptions, 'prefix' | 'fuzzy'>,
): DocumentResult[] {
  const { documents, miniSearch } = getSearchIndex();
  return miniSearch
    .search(values.join(' '), { ...options, fields: [field], combineWith: 'AND' })
    .flatMap((result) => {
      const document = documents[Number(result.id)];
      return document ? [{ document, matchedValues: result.terms }] : [];
    });
}
