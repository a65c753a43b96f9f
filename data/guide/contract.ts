import type { LocalDate } from '@/data/dates';

/** Text lengths are in code points. */
export const GUIDE_LIMITS = {
  requestsPerDay: 10,
  textLength: 500,
  entryCount: 20,
  noteLength: 300,
  recommendationCount: 3,
} as const;

export type GuideJournalEntry = {
  beerName: string;
  styleId: string | null;
  rating: number;
  note: string;
};

/** The body of `POST /guide`. */
export type GuideRequest = {
  installId: string;
  text: string;
  includeNotes: boolean;
  entries: GuideJournalEntry[];
  styleIds: string[];
  localDate?: LocalDate;
  requestId?: string;
};

export type Recommendation = { styleId: string; reason: string };

/** The body of a 200 response to `POST /guide`. */
export type GuideResponse =
  { recommendations: Recommendation[]; remaining: number } | { declined: true; message: string };
