import type { PairingImageKey } from '@/content/types';

import { COLD_DISHES } from './coldDishes';
import { HOT_DISHES } from './hotDishes';

/** Each dish is about 135 wide and rests on the origin. */
export const DISHES: Record<PairingImageKey, () => string[]> = { ...COLD_DISHES, ...HOT_DISHES };
