import { randomUUID } from 'node:crypto';

import { STYLE_IDS } from '@/content/styleIds';

export const NOW = new Date('2027-01-08T12:00:00Z');
export const RECOMMENDATIONS = [{ styleId: 'saison', reason: 'Dry and peppery.' }];
export const JOURNAL_ENTRY = {
  beerName: 'Harbor Pils',
  styleId: 'german-pils',
  rating: 4,
  note: '',
};

export function createGuideRequest(overrides = {}) {
  return {
    installId: randomUUID(),
    text: 'A beer to go with pizza',
    includeNotes: true,
    entries: [],
    styleIds: STYLE_IDS,
    ...overrides,
  };
}

export function createEvent(name = 'entry_deleted', props: unknown = {}) {
  return { name, props, occurredAt: NOW.toISOString() };
}

export function createBatch(events: unknown[] = [createEvent()], overrides = {}) {
  return { installId: randomUUID(), sentAt: NOW.toISOString(), events, ...overrides };
}
