import type { StyleId } from '@/content/styleIds';

import type { TermList } from './types';

export const INTENTS = {
  /** The journal leads the score. */
  next: `next, what next, what's next, what now, my journal, my notes, my ratings, my history, my log,
    my taste, my palate, my favorites, my entries, my tastings, I've logged, I logged, I've rated,
    I rated, what I like, what I liked, what I've liked, what I've had, what I've been drinking,
    would I like, might I like, I might like, you know me, my usual, more of the same`,
  /** Styles that are named or logged become starting points and are not recommended. */
  different: `different, something new, anything new, new style, what else, something else,
    anything else, what other, alternative, branch out, branching out, expand, broaden, move on,
    moving on, beyond, graduate from, step up from, next step, change from, for a change,
    change it up, switch it up, mix it up, upgrade, step up, level up, nudge, into craft,
    toward craft, craft version, craft equivalent`,
  /** Logged styles are not recommended. */
  untried: "haven't tried, haven't had, never tried, never had, not tried, new to me, new stamp",
  /** An open request, answered with house picks. */
  open: `surprise me, dealer's choice, your choice, your call, your pick, you pick, you choose,
    you decide, up to you, pick for me, pick one, pick something, choose for me, your favorite,
    house pick, whatever, anything goes, anything good, what's good, recommend, recommendation,
    suggest, suggestion, any ideas, what should I drink, what should I get, what should I order,
    what should I try, what should I have, what to drink, what to order, what have you got, beer me,
    good beer, nice beer, undecided, indecisive, random, not picky, not fussy`,
  /** Lagers are not recommended. */
  ale: 'an ale, into ales, try ales, nice ale, good ale, proper ale, decent ale',
  alcoholFree: `alcohol-free, non-alcoholic, no alcohol, zero alcohol, without alcohol, alcoholless,
    NA beer, NA option, non-alc, near beer, zero proof, dealcoholized, booze-free, no booze,
    Dry January, Sober October, alkoholfrei, mocktail, teetotal, not alcoholic, nothing alcoholic,
    can't have alcohol, don't drink alcohol, don't want alcohol, without the alcohol, without any alcohol`,
  glutenFree: `gluten, gluten-free, no gluten, without gluten, celiac, coeliac, GF beer, GF option,
    wheat allergy, allergic to wheat, allergic to barley`,
  dairyFree: `lactose, lactose-free, dairy, dairy-free, milk allergy, allergic to milk, I'm vegan,
    I am vegan, vegan beer, vegan-friendly, vegan here, I'm a vegan, we're vegan, as a vegan,
    for a vegan, for vegans`,
} satisfies Record<string, TermList>;

export type Intent = keyof typeof INTENTS;

export const HOUSE_PICKS: readonly StyleId[] = [
  'munich-helles',
  'american-pale-ale',
  'english-porter',
  'hefeweizen',
  'vienna-lager',
  'kolsch',
  'witbier',
  'czech-pilsner',
  'brown-ale',
  'saison',
  'dubbel',
];

export type Diet = Extract<Intent, 'alcoholFree' | 'glutenFree'>;

/** Styles that are widely sold in a version for the diet. */
export const DIET_PICKS: Record<Diet, readonly StyleId[]> = {
  alcoholFree: [
    'hefeweizen',
    'german-pils',
    'irish-stout',
    'international-pale-lager',
    'american-ipa',
    'hazy-ipa',
    'american-pale-ale',
    'munich-helles',
  ],
  glutenFree: [
    'international-pale-lager',
    'american-pale-ale',
    'blonde-ale',
    'american-ipa',
    'german-pils',
    'american-lager',
    'irish-stout',
  ],
};
