import type { Style } from '@/content/types';

import type { PairingRuleId } from './pairingRules';

export type RequestTopic =
  | 'dish'
  | 'dishWeight'
  | 'flavor'
  | 'flavorNearby'
  | 'flavorTolerated'
  | 'flavorAbsent'
  | 'flavorRestrained'
  | 'occasion'
  | 'occasionPick'
  | 'drink'
  | 'drinkPick'
  | 'orderedStyle'
  | 'excludedStyle'
  | 'nearestStyle'
  | 'beerStyle'
  | 'neighbor'
  | 'comparison'
  | 'origin'
  | 'limit'
  | 'limitWarning'
  | 'strength'
  | 'house'
  | 'journalFavorite'
  | 'journalNeighbor'
  | 'journalPraise'
  | 'journalComplaint'
  | 'journalUntried';

export type Topic = RequestTopic | PairingRuleId;

/** Points for or against a style. Those with a `topic` can be put into words. */
export type Evidence = {
  points: number;
  topic?: Topic;
  /** What the evidence is about, in the vocabulary's spelling: a dish, a drink, a flavor. */
  subject?: string;
  /** A fact about the style that supports the evidence. */
  detail?: string;
  /** Sentences from the vocabulary, which are preferred to the topic's general phrasings. */
  lines?: readonly string[];
};

export type ScoredStyle = { style: Style; score: number; evidence: readonly Evidence[] };
