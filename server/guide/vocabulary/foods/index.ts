import type { FoodEntry } from '../types';
import { AFRICAN_AND_MIDDLE_EASTERN_DISHES } from './africanAndMiddleEasternDishes';
import { AMERICAN_DISHES } from './americanDishes';
import { BAKED_GOODS } from './bakedGoods';
import { DESSERTS } from './desserts';
import { EAST_ASIAN_DISHES } from './eastAsianDishes';
import { EUROPEAN_DISHES } from './europeanDishes';
import { FIRM_CHEESES } from './firmCheeses';
import { FISH } from './fish';
import { PORK } from './pork';
import { POULTRY_AND_GAME } from './poultryAndGame';
import { PRODUCE } from './produce';
import { RED_MEATS } from './redMeats';
import { SHELLFISH } from './shellfish';
import { SOFT_CHEESES } from './softCheeses';
import { SOUTH_ASIAN_DISHES } from './southAsianDishes';

export const DISHES: readonly FoodEntry[] = [
  ...AFRICAN_AND_MIDDLE_EASTERN_DISHES,
  ...AMERICAN_DISHES,
  ...BAKED_GOODS,
  ...DESSERTS,
  ...EAST_ASIAN_DISHES,
  ...EUROPEAN_DISHES,
  ...FIRM_CHEESES,
  ...FISH,
  ...PORK,
  ...POULTRY_AND_GAME,
  ...PRODUCE,
  ...RED_MEATS,
  ...SHELLFISH,
  ...SOFT_CHEESES,
  ...SOUTH_ASIAN_DISHES,
];
