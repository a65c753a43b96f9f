import type { LocalDate } from '@/data/dates';

import type { EntryFields } from './types';

export function createBlankFields(date: LocalDate): EntryFields {
  return { beerName: '', brewery: '', date, rating: null, styleId: null, note: '' };
}

/** The fields that identify a beer, and carry over when it is logged again. */
export function getBeerFields({ beerName, brewery, styleId }: EntryFields): Partial<EntryFields> {
  return { beerName, brewery, styleId };
}

/** Returns the latest of `drafts` that agrees with every prefilled field. */
export function findResumableDraft<Draft extends { fields: EntryFields }>(
  drafts: readonly Draft[],
  prefill: Partial<EntryFields>,
): Draft | undefined {
  const fieldNames = Object.keys(prefill) as (keyof EntryFields)[];
  return drafts.findLast(({ fields }) =>
    fieldNames.every((name) => fields[name] === prefill[name]),
  );
}
