import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { unparse } from 'papaparse';

import { parseImportFile } from '@/services/import/parseImportFile';
import { previewImport } from '@/services/import/previewImport';

export const TODAY = '2026-06-15';
export const NOW = new Date('2026-06-15T12:00:00Z');

export function readFixture(fileName) {
  return readFileSync(join(__dirname, '../../fixtures/import', fileName), 'utf8');
}

export async function previewText(text, options = {}, context = {}) {
  const table = await parseImportFile(text);
  return previewImport(table, options, { existingEntries: [], today: TODAY, now: NOW, ...context });
}

/** Builds a sheet with a beer for each of `cells`, which go under `header`. */
export function createSheet(header, cells) {
  return unparse([['Beer', header], ...cells.map((cell, index) => [`Batch ${index}`, cell])]);
}

export function getValues(preview, fieldName) {
  return preview.entries.map((entry) => entry[fieldName]);
}

export function getSkipReasons(preview) {
  return preview.skipped.map((row) => row.reason);
}
