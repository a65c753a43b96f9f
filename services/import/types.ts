import type { LocalDate } from '@/data/dates';
import type { TastingEntry } from '@/data/journal/types';

export const IMPORT_FIELDS = ['beer', 'brewery', 'style', 'rating', 'date', 'note'] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** For each field, an index into `ImportTable.headers`, or null when no column is read. */
export type ColumnMapping = Record<ImportField, number | null>;

export const RATING_SCALES = [5, 10, 20, 100] as const;
export type RatingScale = (typeof RATING_SCALES)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const NAME_LAYOUTS = ['breweryFirst', 'beerFirst', 'beerOnly'] as const;
export type NameLayout = (typeof NAME_LAYOUTS)[number];

export type ImportRow = {
  /** 1-based: the row as a spreadsheet numbers it, or the position of a JSON object. */
  rowNumber: number;
  cells: string[];
};

export type ImportTable = {
  /** As written in the file. A column without a name has an empty string. */
  headers: string[];
  /** The non-empty rows below the header. */
  rows: ImportRow[];
  detectedColumns: ColumnMapping;
};

/** Overrides of what was detected, and answers to questions. Start with `{}`. */
export type ImportOptions = {
  columns?: Partial<ColumnMapping>;
  ratingScale?: RatingScale;
  dateOrder?: DateOrder;
  nameLayout?: NameLayout;
  /** The date for rows that have none. Null skips those rows. */
  fallbackDate?: LocalDate | null;
};

export type ImportContext = {
  existingEntries: readonly TastingEntry[];
  today: LocalDate;
  now: Date;
};

type Question<Kind extends keyof ImportOptions> = {
  /** The key of `ImportOptions` that takes the answer. */
  kind: Kind;
  /** The answer from the options. Undefined while the question is open. */
  answer: ImportOptions[Kind];
  /** The value that the preview uses while the question is open. */
  suggestion: NonNullable<ImportOptions[Kind]>;
};

export type ChoiceQuestion<Kind extends keyof ImportOptions> = Question<Kind> & {
  choices: readonly NonNullable<ImportOptions[Kind]>[];
  /** A cell of the file that the answer affects. */
  example: string;
};

export type ImportQuestion =
  | ChoiceQuestion<'dateOrder'>
  | ChoiceQuestion<'nameLayout'>
  | ChoiceQuestion<'ratingScale'>
  | (Question<'fallbackDate'> & { rowCount: number });

export type SkipReason =
  | 'missingBeerName'
  | 'repeatedHeader'
  | 'totalRow'
  | 'extraCells'
  | 'cellTooLong'
  | 'unreadableDate'
  | 'impossibleDate'
  | 'futureDate'
  | 'missingDate'
  | 'unreadableRating'
  | 'ratingAboveScale'
  | 'duplicateId'
  | 'journalFull';

/** `value` is the cell that caused the skip, or else the beer name. */
export type SkippedRow = { rowNumber: number; reason: SkipReason; value: string };

export type ImportPreview = {
  /** Equals `entries.length + existingCount + skipped.length`. */
  rowCount: number;
  /** The entries that the journal lacks, in file order. */
  entries: TastingEntry[];
  existingCount: number;
  skipped: SkippedRow[];
  columns: ColumnMapping;
  /** One of `RATING_SCALES`, unless the header states another, as "Score /50" does. */
  ratingScale: number;
  /** Includes answered questions, so that an answer can be changed. */
  questions: ImportQuestion[];
  /** While true, `entries` rest on suggestions and must not be saved. */
  hasOpenQuestions: boolean;
};
