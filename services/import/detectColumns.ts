import { getCell, isMissingValue } from './cells';
import { parseDateCell } from './dateCell';
import { matchHeader } from './headerNames';
import { parseRatingCell } from './ratings';
import type { ColumnMapping, ImportField, ImportRow } from './types';

const SAMPLE_SIZE = 50;

/** In German, French and Spanish these name a score as often as a comment. */
const NOTE_OR_RATING_HEADER = /\bnot[ea]s?\b/i;

type Candidate = { columnIndex: number; field: ImportField; rank: number; hasValues: boolean };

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
  // Digits alone are a row counter, as under "Beer #".
  return !/^\s*\d+\s*$/.test(cell);
}

/** Picks a column for each field by its header, preferring one whose cells suit the field. */
export function detectColumns(
  headers: readonly string[],
  rows: readonly ImportRow[],
): ColumnMapping {
  const hasRatingHeader = headers.some((header) => matchHeader(header)?.field === 'rating');
  const candidates = headers.flatMap((header, columnIndex): Candidate[] => {
    const match = matchHeader(header);
    if (!match) return [];
    const sample = sampleColumn(rows, columnIndex);
    const hasValuesOf = (field: ImportField) =>
      sample.filter((cell) => isFieldValue(field, cell)).length > sample.length / 2;
    const isScore = !hasRatingHeader && NOTE_OR_RATING_HEADER.test(header) && hasValuesOf('rating');
    const field = isScore ? 'rating' : match.field;
    return [{ columnIndex, field, rank: match.rank, hasValues: hasValuesOf(field) }];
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
