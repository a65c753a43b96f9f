import type { StyleId } from '@/content/styleIds';

import type { QualityId } from '../taste/qualities';

/**
 * Comma-separated terms, spelled as a reason should print them. Matching ignores case, accents,
 * punctuation and the number of the last word.
 */
export type TermList = string;

export type DishTrait =
  | 'fat'
  | 'fried'
  | 'cream'
  | 'heat'
  | 'spice'
  | 'salt'
  | 'sweet'
  | 'dessert'
  | 'acid'
  | 'char'
  | 'browned'
  | 'smoke'
  | 'umami'
  | 'sea'
  | 'herb'
  | 'earth'
  | 'nut'
  | 'funk'
  | 'cocoa'
  | 'caramel'
  | 'fruit';

/** Decides which term leads when several appear: 3 outweighs 2, which outweighs 1. */
export type Prominence = 1 | 2 | 3;

export type FoodEntry = {
  terms: TermList;
  /** 3 defines a dish (curry), 2 is a main ingredient (lamb), 1 is a side or a generic word. */
  prominence: Prominence;
  /** Intensity, from 1 (a green salad) to 5 (Stilton). */
  weight: number;
  traits: readonly DishTrait[];
  /** Established pairings, best first. */
  picks: readonly StyleId[];
};

export type FlavorEntry = {
  /** Each must complete "something ...". */
  adjectives?: TermList;
  /** Each must complete "You asked for ...". */
  nouns?: TermList;
  /** Indirect wording, which a reason replaces with the first adjective or noun. */
  paraphrases?: TermList;
  /** Wording that states a dislike of the flavor without a negation. */
  complaints?: TermList;
  /** Names of the scale, such as "ABV", which ask for nothing without "more", "low" or "no". */
  scales?: TermList;
  /** A dislike or a comparison applies to the first quality only. */
  qualities: readonly [QualityId, ...QualityId[]];
  /** The styles that show the flavor best, in order. */
  picks: readonly StyleId[];
};

export type OccasionEntry = {
  terms: TermList;
  /** Completes "..., I'd pour this one". */
  setting: string;
  /** Sentences for this occasion. Each must be true of every style in `picks`. */
  lines?: readonly string[];
  prominence: Prominence;
  qualities: readonly QualityId[];
  picks: readonly StyleId[];
};

export type DrinkEntry = {
  /** Each must complete "... drinkers". */
  terms: TermList;
  /** What the drink has that a beer can share. */
  qualities: readonly QualityId[];
  picks: readonly StyleId[];
};

export type StyleGroupEntry = {
  terms: TermList;
  /** The most typical style first. */
  styleIds: readonly StyleId[];
};
