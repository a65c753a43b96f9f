import { ACTIVITIES } from './activities';
import { CELEBRATIONS } from './celebrations';
import { DRINKS } from './drinks';
import { FLAVORS } from './flavors';
import { FRUIT_FLAVORS } from './fruitFlavors';
import { IMPRESSIONS } from './impressions';
import { MOODS } from './moods';
import { OCCASIONS } from './occasions';
import { PLACES } from './places';
import { SENSATIONS } from './sensations';
import { WEATHER } from './weather';
import { WINES } from './wines';

export const FLAVOR_ENTRIES = [...SENSATIONS, ...IMPRESSIONS, ...FLAVORS, ...FRUIT_FLAVORS];
export const DRINK_ENTRIES = [...WINES, ...DRINKS];
export const OCCASION_ENTRIES = [
  ...MOODS,
  ...WEATHER,
  ...ACTIVITIES,
  ...OCCASIONS,
  ...CELEBRATIONS,
  ...PLACES,
];
