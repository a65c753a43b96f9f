import type { TastingEntry } from '@/data/journal/types';

let createdCount = 0;

/** Returns a valid entry without a style. Each call has a new id. */
export function createEntry(overrides: Partial<TastingEntry> = {}): TastingEntry {
  createdCount += 1;
  const createdAt = overrides.createdAt ?? '2026-05-14T19:30:00.000Z';
  return {
    id: `00000000-0000-4000-a000-${String(createdCount).padStart(12, '0')}`,
    beerName: 'Low Tide',
    brewery: 'Harbor Works',
    date: '2026-05-14',
    rating: 4,
    styleId: null,
    note: '',
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}
