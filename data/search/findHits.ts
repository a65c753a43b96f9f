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
    const isKnown = terms.length > 0;
    addMatches(token, EXACT_QUALITY, findDocuments('spellings', [spelling]));
    addMatches(token, SYNONYM_QUALITY, findDocuments('terms', terms));
    if (token === tokens.at(-1) || (!isKnown && spelling.length >= 3)) {
      const quality = isKnown ? KNOWN_WORD_PREFIX_QUALITY : PREFIX_QUALITY;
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

/** Whether `hit` describes the style itself, as opposed to sharing a word with something near it. */
export function isDirectHit({ entry, completeness }: Hit): boolean {
  if (entry.kind === 'dish') return completeness === 1;
  return entry.kind === 'styleName' || entry.kind === 'attribute';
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
      .filter(isDirectHit)
      .flatMap(({ qualityByToken }) =>
        tokens.filter((token) => (qualityByToken.get(token) ?? 0) > KNOWN_WORD_PREFIX_QUALITY),
      ),
  );
  return hits.filter(
    (hit) =>
      isDirectHit(hit) ||
      hit.completeness === 1 ||
      [...hit.qualityByToken.keys()].some((token) => !directTokens.has(token)),
  );
}
