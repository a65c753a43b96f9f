import type { LocalDate } from '@/data/dates';

import type { EntryFields } from './types';

export function createBlankFields(date: LocalDate): EntryFields {
  return { beerName: '', brewery: '', date, rating: null, styleId: null, note: '' };
}

/** The fields that identify a beer, and carry over when it is logged again. */
export function getBeerFields({ beerName, brewery, styleId }: EntryFields): Partial<EntryFields> {
  return { beerName, brewery, styleId };
}

export function getPrefillKey(prefill: Partial<EntryFields>): string {
  return Object.values(prefill).join('\n');
}

/** Returns the latest draft with the same prefill. A form without a prefill resumes any draft. */
export function findResumableDraft<Draft extends { prefillKey?: string }>(
  drafts: readonly Draft[],
  prefillKey: string,
): Draft | undefined {
  const matchingDraft = drafts.findLast((draft) => draft.prefillKey === prefillKey);
  return matchingDraft ?? (prefillKey === '' ? drafts.at(-1) : undefined);
}
