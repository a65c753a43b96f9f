import {
  EXCLUDED_WORDS,
  FIELD_WORDS,
  FILLER_WORDS,
  NAME_QUALIFIERS,
  OTHER_DATE_WORDS,
  OWNER_WORDS,
  SECONDARY_WORDS,
  splitHeaderWords,
  TENTATIVE_WORDS,
} from './headerWords';
import { IMPORT_FIELDS, type ImportField } from './types';

const MAX_HEADER_LENGTH = 120;

export type HeaderMatch = {
  field: ImportField;
  /** Orders the columns that match one field; the lowest wins. */
  rank: number;
  /** The header has other words beside the one that names the field. */
  isPartial?: boolean;
  /** The match holds only if the column's cells suit the field. */
  isTentative?: boolean;
};

const OWNER_RANK = -1000;
const PARTIAL_MATCH_RANK = 100;
const SECONDARY_RANK = 200;
/** A header with words of several fields is tried as each of these in turn: "Beer rating date". */
const PARTIAL_MATCH_ORDER = ['date', 'note', 'rating', 'style', 'brewery'] as const;

/** Headers that would be misread word by word. Patterns apply to the folded words. */
const PHRASE_MATCHES: [RegExp, HeaderMatch][] = [
  [/^(which|what) beer (are|did|do|have|is|was)\b/, { field: 'beer', rank: 0 }],
  [/^(brewed|made) ?by$|^who (brewed|brews|made|makes)\b/, { field: 'brewery', rank: 0 }],
  [/^(mine|me)$/, { field: 'rating', rank: OWNER_RANK, isTentative: true }],
];

function findField(word: string): ImportField | undefined {
  return IMPORT_FIELDS.find((field) => FIELD_WORDS[field].includes(word));
}

function hasAnyWord(words: readonly string[], wordSet: ReadonlySet<string>): boolean {
  return words.some((word) => wordSet.has(word));
}

/** Drops the words that name no field, and joins a listed compound such as "Total score". */
function getKeywords(words: readonly string[]): string[] {
  const keywords = [...new Set(words)].filter(
    (word) => !FILLER_WORDS.has(word) && !OWNER_WORDS.has(word),
  );
  const compound = keywords.join('');
  if (findField(compound)) return [compound];
  const unqualified = keywords.filter((word) => !NAME_QUALIFIERS.has(word));
  return unqualified.length > 0 ? unqualified : keywords;
}

/** Returns the order that a header such as "Brewery - Beer" states. */
export function findHeaderNameLayout(header: string): 'breweryFirst' | 'beerFirst' | undefined {
  const fields = getKeywords(splitHeaderWords(header)).map(findField).join(' ');
  if (fields === 'brewery beer') return 'breweryFirst';
  return fields === 'beer brewery' ? 'beerFirst' : undefined;
}

function matchKeywords(keywords: readonly string[]): HeaderMatch[] {
  const isPartial = keywords.length > 1;
  const baseRank =
    (isPartial ? PARTIAL_MATCH_RANK : 0) +
    (hasAnyWord(keywords, SECONDARY_WORDS) ? SECONDARY_RANK : 0);
  return (isPartial ? PARTIAL_MATCH_ORDER : IMPORT_FIELDS).flatMap((field) => {
    const word = FIELD_WORDS[field].find((fieldWord) => keywords.includes(fieldWord));
    if (!word || (field === 'date' && hasAnyWord(keywords, OTHER_DATE_WORDS))) return [];
    return {
      field,
      rank: baseRank + FIELD_WORDS[field].indexOf(word),
      isPartial,
      isTentative: TENTATIVE_WORDS.has(word) || (isPartial && field === 'note'),
    };
  });
}

/** Returns the fields that `header` may name, the most likely first. */
export function matchHeader(header: string): HeaderMatch[] {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return [];
  if (findHeaderNameLayout(header)) return [{ field: 'beer', rank: PARTIAL_MATCH_RANK }];
  const words = splitHeaderWords(header);
  const phraseMatch = PHRASE_MATCHES.find(([pattern]) => pattern.test(words.join(' ')))?.[1];
  if (phraseMatch) return [phraseMatch];

  const keywords = getKeywords(splitHeaderWords(header.replace(/(.)[([].*/s, '$1')));
  const isOwned = hasAnyWord(words, OWNER_WORDS);
  // "My name" and "user_name" name a person.
  if (isOwned && keywords.every((word) => NAME_QUALIFIERS.has(word))) return [];
  // In lowercase, "RateBeer" stays one word.
  const wordForms = [...words, ...splitHeaderWords(header.toLowerCase())];
  if (!isOwned && hasAnyWord(wordForms, EXCLUDED_WORDS)) return [];
  // "total_comments" is a count.
  if (keywords.length > 1 && keywords.includes('total')) return [];

  const matches = matchKeywords(keywords);
  const fields = matches.map((match) => match.field);
  // "Brewery type" is no beer style.
  if (fields.includes('brewery') && fields.includes('style')) return [];
  return isOwned ? matches.map((match) => ({ ...match, rank: match.rank + OWNER_RANK })) : matches;
}

/** Partial matches count only beside a beer header, since "Old Mill Brewery" is one too. */
export function countHeaderFields(cells: readonly string[]): number {
  const matches = cells.flatMap((cell) => matchHeader(cell).slice(0, 1));
  const hasBeer = matches.some((match) => match.field === 'beer');
  const countedMatches = hasBeer ? matches : matches.filter((match) => !match.isPartial);
  return new Set(countedMatches.map((match) => match.field)).size;
}

/** Finds the column called `name`, ignoring case, spaces and punctuation. */
export function findColumnIndex(headers: readonly string[], name: string): number | null {
  const key = splitHeaderWords(name).join('');
  const index = headers.findIndex((header) => splitHeaderWords(header).join('') === key);
  return index >= 0 ? index : null;
}
