import type { StyleId } from '@/content/styleIds';
import type { Metric } from '@/data/styleMetrics';

import type { Cue } from '../vocabulary/grammar';
import type { Intent } from '../vocabulary/intents';
import type { DrinkEntry, FlavorEntry, FoodEntry, OccasionEntry } from '../vocabulary/types';

export type Meaning =
  | { kind: 'flavor'; entry: FlavorEntry; isAdjective: boolean; initialStance: Stance }
  | { kind: 'food'; entry: FoodEntry; role: 'dish' | 'preparation' | 'cuisine' }
  | { kind: 'occasion'; entry: OccasionEntry }
  | { kind: 'drink'; entry: DrinkEntry }
  | { kind: 'styles'; styleIds: readonly StyleId[]; role: 'style' | 'nearest' | 'beer' | 'origin' }
  | { kind: 'intent'; intent: Intent }
  | { kind: 'cue'; cue: Cue };

/** One meaning of a term. `label` is the vocabulary's spelling, never the request's. */
export type Sense = Meaning & { label: string };

/** A matched phrase with every sense it can have, or one unknown word with none. */
export type Match = { text: string; senses: readonly Sense[] };

/** A match whose sense has been chosen from its context. */
export type Token = { text: string; sense: Sense | undefined };

export type Stance =
  | 'wanted'
  /** "dark or strong" */
  | 'optional'
  /** "I don't mind bitter" */
  | 'tolerated'
  /** "nothing bitter" */
  | 'avoided'
  /** "not too bitter", "it was too bitter" */
  | 'moderated'
  | 'more'
  | 'less'
  /** "the least bitter" */
  | 'least'
  /** "than Guinness": a point of comparison that is not itself recommended. */
  | 'baseline';

export type Mention<Kind extends Sense['kind'] = Sense['kind']> = Extract<Sense, { kind: Kind }> & {
  stance: Stance;
  tokenIndex: number;
};

/**
 * `term` is a comparison key, singular and without spaces, and `label` names the whole dish that it
 * is part of. The shares of a reading add up to 1.
 */
export type Food = { term: string; label: string; entry: FoodEntry; share: number };

/** Inclusive bounds. */
export type NumericLimit = { metric: Metric; min: number; max: number };

export type Reading = {
  flavors: Mention<'flavor'>[];
  foods: Food[];
  occasions: Mention<'occasion'>[];
  drinks: Mention<'drink'>[];
  styles: Mention<'styles'>[];
  origins: Mention<'styles'>[];
  limits: NumericLimit[];
  intents: Set<Intent>;
  isUnderstood: boolean;
};
