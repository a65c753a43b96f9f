/** Clearing the journal removes every key of the `journal` scope and none of the `app` scope. */
export type StorageScope = 'app' | 'journal';

export function createKey(scope: StorageScope, name: string): string {
  return `hopstamp/${scope}/${name}`;
}

export const JOURNAL_KEY_PREFIX = createKey('journal', '');

/**
 * Journal-scoped keys are valid only while a marker exists. Removing the last marker is
 * therefore an atomic clear that needs no free space. There are two so that the loss of any single
 * key is never mistaken for a clear.
 */
export const JOURNAL_MARKER_KEYS = [
  createKey('app', 'journal-marker-1'),
  createKey('app', 'journal-marker-2'),
];

export function isJournalKey(key: string): boolean {
  return key.startsWith(JOURNAL_KEY_PREFIX);
}
