import type { FoodEntry } from '../types';
import { AFRICAN_AND_MIDDLE_EASTERN_DISHES } from './africanAndMiddleEasternDishes';
import { AMERICAN_DISHES } from './americanDishes';
import { ASIAN_DISHES } from './asianDishes';
import { BAKED_GOODS } from './bakedGoods';
import { CHEESES } from './cheeses';
import { DESSERTS } from './desserts';
import { EUROPEAN_DISHES } from './europeanDishes';
import { MEATS } from './meats';
import { POULTRY_AND_GAME } from './poultryAndGame';
import { PRODUCE } from './produce';
import { SEAFOOD } from './seafood';

export const DISHES: readonly FoodEntry[] = [
  ...AFRICAN_AND_MIDDLE_EASTERN_DISHES,
  ...AMERICAN_DISHES,
  ...ASIAN_DISHES,
  ...BAKED_GOODS,
  ...CHEESES,
  ...DESSERTS,
  ...EUROPEAN_DISHES,
  ...MEATS,
  ...POULTRY_AND_GAME,
  ...PRODUCE,
  ...SEAFOOD,
];
