import type { ImportRow } from './types';

const MISSING_VALUE =
  /^([-–—?./\s]*|#?n[./]?a\.?|k\.?\s?a\.?|n\.?v\.?t\.?|n[./]?[dr]\.?|null|none|nan|tbd|unknown|unrated|not rated|0000-00-00.*)$/i;

export function getCell(row: ImportRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : (row.cells[columnIndex] ?? '');
}

export function isFilled(cell: string): boolean {
  return /\S/.test(cell);
}

/** True for an empty cell and for what people type in place of a value, such as "n/a" or "-". */
export function isMissingValue(cell: string): boolean {
  return MISSING_VALUE.test(cell.trim());
}

export function toSingleLine(cell: string): string {
  return cell.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Wraps `parse` with a cache of its defined results. */
export function memoizeByCell<Result>(parse: (cell: string) => Result): (cell: string) => Result {
  const results = new Map<string, Result>();
  return (cell) => {
    const cached = results.get(cell);
    if (cached !== undefined) return cached;
    const result = parse(cell);
    results.set(cell, result);
    return result;
  };
}
