import { isRecord, parseJson } from '@/data/json';

import { isFilled } from './cells';
import { ImportError } from './importError';
import { assertColumnCount, assertRowCount } from './limits';
import { mapInTimeSlices } from '../timeSlices';
import type { ImportTable } from './types';

const JSON_START = /^\s*((\/\/|```).*\n\s*)*(\[\s*[{\]]|\{\s*["}])/;
/** One complete object on the first line and the start of another on the next. */
const JSON_LINES_START = /^\s*\{.*\}[ \t]*\n\s*\{/;

export function isJsonText(text: string): boolean {
  return JSON_START.test(text);
}

function removeCodeFence(text: string): string {
  return /^\s*```/.test(text) ? text.replace(/^```.*|```\s*$/gm, '') : text;
}

function parseJsonOrThrow(text: string): unknown {
  const value = parseJson(text);
  if (value === undefined) throw new ImportError('invalidJson');
  return value;
}

async function parseItems(text: string): Promise<unknown[]> {
  if (JSON_LINES_START.test(text)) {
    const lines = text.split('\n').filter(isFilled);
    assertRowCount(lines.length);
    return mapInTimeSlices(lines, parseJsonOrThrow);
  }
  const root = parseJsonOrThrow(text);
  if (!isRecord(root)) return root as unknown[];
  const wrappedList = Object.values(root).find(
    (value): value is unknown[] => Array.isArray(value) && isRecord(value[0]),
  );
  return wrappedList ?? [root];
}

/** Flattens one level, so that `{"beer": {"name": "x"}}` has the column "beer name". */
function listProperties(item: unknown): [string, unknown][] {
  const properties = isRecord(item) ? Object.entries(item) : [];
  if (!properties.some(([, value]) => isRecord(value))) return properties;
  return properties.flatMap(([key, value]): [string, unknown][] =>
    isRecord(value)
      ? Object.entries(value).map(([childKey, child]) => [`${key} ${childKey}`, child])
      : [[key, value]],
  );
}

function formatCell(value: unknown): string {
  if (value === null) return '';
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** Reads an array of objects, an object that wraps one, or one object per line. */
export async function readJson(text: string): Promise<Pick<ImportTable, 'headers' | 'rows'>> {
  const items = await parseItems(removeCodeFence(text));
  assertRowCount(items.length);

  const columnIndexes = new Map<string, number>();
  const rows = await mapInTimeSlices(items, (item, index) => {
    const cells = new Array<string>(columnIndexes.size).fill('');
    for (const [key, value] of listProperties(item)) {
      const columnIndex = columnIndexes.get(key) ?? columnIndexes.size;
      if (columnIndex === columnIndexes.size) columnIndexes.set(key, columnIndex);
      cells[columnIndex] = formatCell(value);
    }
    assertColumnCount(columnIndexes.size);
    return { rowNumber: index + 1, cells };
  });
  if (columnIndexes.size === 0) throw new ImportError('emptyFile');
  return { headers: [...columnIndexes.keys()], rows };
}
