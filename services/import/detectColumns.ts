import { getCell, isMissingValue } from './cells';
import { parseDateCell } from './dateCell';
import { type HeaderMatch, matchHeader } from './headerNames';
import { splitHeaderWords, SUBSCORE_WORDS } from './headerWords';
import { parseRatingCell } from './ratings';
import type { ColumnMapping, ImportField, ImportRow } from './types';

const SAMPLE_SIZE = 50;

/** In German, French and Spanish these name a score as often as a comment. */
const NOTE_OR_RATING_HEADER = /\bnot[ea]s?\b/i;
const TOTAL_HEADER = /^(my )?total *($|[^ a-z_])/i;

type Candidate = HeaderMatch & { columnIndex: number; hasValues: boolean };

function sampleColumn(rows: readonly ImportRow[], columnIndex: number): string[] {
  const sample: string[] = [];
  for (const row of rows) {
    const cell = getCell(row, columnIndex);
    if (cell !== '' && !isMissingValue(cell)) sample.push(cell);
    if (sample.length === SAMPLE_SIZE) break;
  }
  return sample;
}

function isFieldValue(field: ImportField, cell: string): boolean {
  if (field === 'rating') return parseRatingCell(cell) !== undefined;
  if (field === 'date') return parseDateCell(cell) !== undefined;
  // A number is a row counter, as under "Beer #", or a score, as under "Review score".
  return !/^\s*\d+([.,]\d+)?\s*$/.test(cell);
}

/** Returns the matches of each header, corrected by what the other headers say. */
function matchHeaders(headers: readonly string[]): HeaderMatch[][] {
  const hasSubscores =
    headers.flatMap(splitHeaderWords).filter((word) => SUBSCORE_WORDS.has(word)).length > 1;
  const columns = headers.map((header) => {
    // Without subscores to add up, "Total" is a price or a quantity.
    const isOtherTotal = !hasSubscores && TOTAL_HEADER.test(header);
    return { header, matches: isOtherTotal ? [] : matchHeader(header) };
  });
  const hasRatingHeader = columns.some(({ matches }) => matches[0]?.field === 'rating');
  return columns.map(({ header, matches }) => {
    const [firstMatch] = matches;
    if (!firstMatch || hasRatingHeader || !NOTE_OR_RATING_HEADER.test(header)) return matches;
    return [{ ...firstMatch, field: 'rating', isTentative: true }, ...matches];
  });
}

/** Picks a column for each field by its header, preferring one whose cells suit the field. */
export function detectColumns(
  headers: readonly string[],
  rows: readonly ImportRow[],
): ColumnMapping {
  const candidates = matchHeaders(headers).flatMap((matches, columnIndex): Candidate[] => {
    if (matches.length === 0) return [];
    const sample = sampleColumn(rows, columnIndex);
    const confirmedMatch = matches.find(
      ({ field }) => sample.filter((cell) => isFieldValue(field, cell)).length > sample.length / 2,
    );
    const match = confirmedMatch ?? matches.find(({ isTentative }) => !isTentative);
    return match ? [{ ...match, columnIndex, hasValues: match === confirmedMatch }] : [];
  });
  candidates.sort((a, b) => Number(b.hasValues) - Number(a.hasValues) || a.rank - b.rank);

  const findColumn = (field: ImportField) =>
    candidates.find((candidate) => candidate.field === field)?.columnIndex ?? null;
  return {
    beer: findColumn('beer'),
    brewery: findColumn('brewery'),
    style: findColumn('style'),
    rating: findColumn('rating'),
    date: findColumn('date'),
    note: findColumn('note'),
  };
}
