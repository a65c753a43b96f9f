import { subDays } from 'date-fns/subDays';

import type { StyleId } from '@/content/styleIds';
import { toLocalDate } from '@/data/dates';
import type { TastingEntry } from '@/data/journal/types';

type SampleRow = [
  ageInDays: number,
  beerName: string,
  brewery: string,
  styleId: StyleId | null,
  rating: number,
  note: string,
];

// prettier-ignore
const SAMPLE_ROWS: SampleRow[] = [
  [0, 'Low Tide Gose', 'Harbor Lane', 'gose', 4.5, 'Lime, a pinch of salt, very dry.'],
  [5, 'Night Ferry', 'Old Mill', 'irish-stout', 4, ''],
  [11, 'Second Sun', 'Northfield', 'hazy-ipa', 3.5, 'All mango. A little sweet for me.'],
  [20, 'Sommerweisse', 'Talbräu', 'hefeweizen', 5, 'Banana bread and clove, and a head like meringue.'],
  [27, 'Dvanáctka', 'U Mostu', 'czech-pilsner', 4, ''],
  [33, 'Ridge Line', 'Northfield', 'american-ipa', 3, 'Pine first, grapefruit second. Long bitter finish.'],
  [41, 'Coal Quay', 'Old Mill', 'english-porter', 4.5, 'Cocoa and toast, lighter than it looks.'],
  [48, 'House Special', '', null, 2.5, 'The chalkboard gave no style.'],
  [62, 'White Sail', 'Harbor Lane', 'witbier', 4.5, 'Orange peel and coriander. Just right with mussels.'],
  [75, 'Herbstfest', 'Talbräu', 'marzen', 3.5, ''],
  [90, 'Cherry Stone', 'Harbor Lane', 'fruit-lambic', 4, 'Sour cherries and almond.'],
  [104, 'Dunkle Weisse', 'Talbräu', 'dunkelweizen', 4, ''],
];

export function createSampleEntries(now: Date): TastingEntry[] {
  return SAMPLE_ROWS.map(([ageInDays, beerName, brewery, styleId, rating, note], index) => {
    const tastedAt = subDays(now, ageInDays);
    const timestamp = tastedAt.toISOString();
    const id = `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`;
    return {
      id,
      beerName,
      brewery,
      styleId,
      rating,
      note,
      date: toLocalDate(tastedAt),
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  });
}
