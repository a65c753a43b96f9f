import { isImpliedTerm, type Token } from './lexicon';
import type { SearchEntry } from './searchEntries';
import {
  findDocuments,
  getSearchLexicon,
  type DocumentResult,
  type PhraseDocument,
} from './searchIndex';

/** A search entry that matches one or more tokens of a query. */
export type Hit = {
  entry: SearchEntry;
  qualityByToken: ReadonlyMap<Token, number>;
  /** The fraction of the entry's terms that the query contains. */
  completeness: number;
};

type DocumentMatch = { qualityByToken: Map<Token, number>; matchedTerms: Set<string> };

const EXACT_QUALITY = 1;
const SYNONYM_QUALITY = 0.9;
const PREFIX_QUALITY = 0.8;
/** A complete word ("corn") is rarely the start of another ("Corona"). */
const KNOWN_WORD_PREFIX_QUALITY = 0.03;

/** Whether the entry is about the style itself, not about a beer, a dish or another style. */
export function describesStyle({ kind }: SearchEntry): boolean {
  return kind === 'styleName' || kind === 'attribute';
}

/** False for a beer's name of several words, whose "go" or "st" means nothing by itself. */
function hasStandaloneWords({ spellings, entries }: PhraseDocument): boolean {
  return (
    spellings.length === 1 ||
    entries.some((entry) => describesStyle(entry) || entry.kind === 'dish')
  );
}

function matchDocuments(tokens: readonly Token[]): Map<PhraseDocument, DocumentMatch> {
  const matches = new Map<PhraseDocument, DocumentMatch>();
  const addMatches = (token: Token, quality: number, results: readonly DocumentResult[]) => {
    for (const { document, matchedValues } of results) {
      const match: DocumentMatch = matches.get(document) ?? {
        qualityByToken: new Map(),
        matchedTerms: new Set(),
      };
      matches.set(document, match);
      if (match.qualityByToken.has(token)) continue;

      match.qualityByToken.set(token, quality);
      for (const term of matchedValues.flatMap((value) => getSearchLexicon().get(value) ?? [])) {
        match.matchedTerms.add(term);
      }
    }
  };

  for (const token of tokens) {
    const { spelling, terms } = token;
    const exactResults = findDocuments('spellings', [spelling]);
    addMatches(token, EXACT_QUALITY, exactResults);
    addMatches(token, SYNONYM_QUALITY, findDocuments('terms', terms));
    if (token === tokens.at(-1) || (terms.length === 0 && spelling.length >= 3)) {
      const isCompleteWord = exactResults.some(({ document }) => hasStandaloneWords(document));
      const quality = isCompleteWord ? KNOWN_WORD_PREFIX_QUALITY : PREFIX_QUALITY;
      addMatches(token, quality, findDocuments('spellings', [spelling], { prefix: true }));
    }
  }
  return matches;
}

function getCompleteness({ terms }: PhraseDocument, { matchedTerms }: DocumentMatch): number {
  const explicitTerms = terms.filter((term) => !isImpliedTerm(term));
  const requiredTerms = explicitTerms.length > 1 ? explicitTerms : terms;
  return requiredTerms.filter((term) => matchedTerms.has(term)).length / requiredTerms.length;
}

export function isPrefixOnlyHit({ qualityByToken }: Hit): boolean {
  return [...qualityByToken.values()].every((quality) => quality <= PREFIX_QUALITY);
}

/** Attributes list their own synonyms; through terms, "English" would match Scotland's "British". */
function isAttributeSynonymHit({ entry, qualityByToken }: Hit): boolean {
  return (
    entry.kind === 'attribute' &&
    entry.reason?.field !== 'family' &&
    [...qualityByToken.values()].every((quality) => quality === SYNONYM_QUALITY)
  );
}

export function findHits(tokens: readonly Token[]): Hit[] {
  const hits = [...matchDocuments(tokens)]
    .flatMap(([document, match]) => {
      const completeness = getCompleteness(document, match);
      const { qualityByToken } = match;
      return document.entries.map((entry) => ({ entry, qualityByToken, completeness }));
    })
    .filter((hit) => !isAttributeSynonymHit(hit));

  // Part of the name of a beer, a dish or an outside style counts only if it includes a word that
  // describes no style directly. Otherwise "belgian" would find American IPA through "Belgian IPA".
  const directTokens = new Set(
    hits
      .filter((hit) => describesStyle(hit.entry))
      .flatMap(({ qualityByToken }) =>
        tokens.filter((token) => (qualityByToken.get(token) ?? 0) > KNOWN_WORD_PREFIX_QUALITY),
      ),
  );
  return hits.filter(
    (hit) =>
      describesStyle(hit.entry) ||
      (hit.completeness === 1 && !isPrefixOnlyHit(hit)) ||
      [...hit.qualityByToken.keys()].some((token) => !directTokens.has(token)),
  );
}
