import { ORIGIN_NOTES } from './originNotes';
import { PAIRING_NOTES } from './pairingNotes';
import { WEEKLY_2026_Q4 } from './weekly2026Q4';
import { WEEKLY_2027_Q1 } from './weekly2027Q1';
import { WEEKLY_2027_Q2 } from './weekly2027Q2';
import { WEEKLY_2027_Q3 } from './weekly2027Q3';
import { WEEKLY_2027_Q4 } from './weekly2027Q4';

export { ORIGIN_NOTES, PAIRING_NOTES };

/** In ascending `weekStart` order, one story for each consecutive week. */
export const WEEKLY_STORIES = [
  ...WEEKLY_2026_Q4,
  ...WEEKLY_2027_Q1,
  ...WEEKLY_2027_Q2,
  ...WEEKLY_2027_Q3,
  ...WEEKLY_2027_Q4,
] as const;

export const STORIES = [...WEEKLY_STORIES, ...ORIGIN_NOTES, ...PAIRING_NOTES] as const;

export type Story = (typeof STORIES)[number];
export type StoryId = Story['id'];
