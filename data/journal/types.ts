import type { LocalDate, Timestamp } from '@/data/dates';

/** Maximum lengths, in code points. */
export const ENTRY_TEXT_LIMITS = { beerName: 100, brewery: 100, note: 2000 } as const;

export const MAX_RATING = 5;
/** Also the lowest rating. */
export const RATING_STEP = 0.5;

/** Source values that an import rounded, truncated or mapped. */
export type ImportedValues = {
  rating?: string;
  styleText?: string;
  beerName?: string;
  brewery?: string;
  note?: string;
};

/** The part of an entry that the form edits. */
export type EntryFields = {
  beerName: string;
  brewery: string;
  date: LocalDate;
  /** 0.5 to 5 in steps of 0.5. Null only in an unsaved form or an imported entry. */
  rating: number | null;
  /** May be an id from a newer catalog; resolve it with `findStyle`. */
  styleId: string | null;
  note: string;
};

export type TastingEntry = EntryFields & {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** Present, possibly empty, on every imported entry. */
  imported?: ImportedValues;
};
