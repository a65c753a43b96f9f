import { FAMILIES } from '@/content/families';
import { getFamilyStyles } from '@/data/catalog';

import { createEntry } from './entryFactory';

/** One entry per family, in family order, which together complete the page on May 18, 2026. */
export const FAMILY_ENTRIES = FAMILIES.map(({ id, name, order }) =>
  createEntry({
    beerName: `House ${name}`,
    styleId: getFamilyStyles(id)[0]!.id,
    date: `2026-05-1${order}`,
  }),
);
