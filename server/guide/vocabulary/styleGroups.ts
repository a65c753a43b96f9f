import type { StyleGroupEntry } from './types';

/** Names that cover several styles. They override a catalog alias of the same spelling. */
export const STYLE_GROUPS: readonly StyleGroupEntry[] = [
  {
    terms: 'lager, lager beer',
    styleIds: [
      'munich-helles',
      'german-pils',
      'czech-pilsner',
      'international-pale-lager',
      'vienna-lager',
      'american-lager',
      'marzen',
      'munich-dunkel',
      'schwarzbier',
      'doppelbock',
      'rauchbier',
    ],
  },
  {
    terms: 'pilsner, pils, pilsener',
    styleIds: ['german-pils', 'czech-pilsner'],
  },
  {
    terms: 'dark lager',
    styleIds: ['munich-dunkel', 'schwarzbier', 'doppelbock'],
  },
  {
    terms: `macro lager, macro, macro beer, mass-market lager, cheap beer, cheap lager,
      domestic beer, domestics, supermarket lager`,
    styleIds: ['american-lager', 'international-pale-lager'],
  },
  {
    terms: 'wheat beer, wheat, wheat ale, white beer, weiss, weisse, wheaty, wheaten',
    styleIds: ['hefeweizen', 'witbier', 'american-wheat', 'dunkelweizen'],
  },
  {
    terms: 'pale ale, pales',
    styleIds: ['american-pale-ale', 'english-bitter', 'blonde-ale'],
  },
  {
    terms: 'IPA, India Pale Ale',
    styleIds: ['american-ipa', 'hazy-ipa', 'session-ipa', 'double-ipa', 'english-ipa', 'black-ipa'],
  },
  {
    terms: 'hazies',
    styleIds: ['hazy-ipa'],
  },
  {
    terms: 'amber ale, ambers, red ale, red beer',
    styleIds: ['american-amber-ale', 'irish-red-ale'],
  },
  {
    terms: 'stout',
    styleIds: ['irish-stout', 'oatmeal-stout', 'milk-stout', 'imperial-stout'],
  },
  {
    terms: 'porter',
    styleIds: ['english-porter', 'american-porter', 'baltic-porter'],
  },
  {
    terms: 'bock',
    styleIds: ['doppelbock'],
  },
  {
    terms: 'brown, browns',
    styleIds: ['brown-ale'],
  },
  {
    terms: 'blonde, blond',
    styleIds: ['blonde-ale', 'belgian-blond'],
  },
  {
    terms: `Trappist ale, Trappist, abbey ale, abbey, abbey beer, monastery beer, monk beer,
      monks, monk, monastic, monastery, friar`,
    styleIds: ['dubbel', 'tripel', 'quadrupel', 'belgian-blond'],
  },
  {
    terms: 'farmhouse ale, farmhouse, farmhouse beer',
    styleIds: ['saison', 'biere-de-garde'],
  },
  {
    terms: 'sour beer, sours, sour ale',
    styleIds: ['gose', 'berliner-weisse', 'flanders-red', 'fruit-lambic', 'gueuze'],
  },
  {
    terms: 'lambic',
    styleIds: ['gueuze', 'fruit-lambic'],
  },
  {
    terms: 'wild ale, wild beer',
    styleIds: ['gueuze', 'flanders-red', 'fruit-lambic'],
  },
  {
    terms: 'bitters, pint of bitter',
    styleIds: ['english-bitter'],
  },
  {
    terms: 'cask ale, real ale, cask, hand pull',
    styleIds: ['english-bitter', 'dark-mild', 'english-ipa', 'english-porter'],
  },
  {
    terms: 'triple',
    styleIds: ['tripel'],
  },
  {
    terms: 'Bavarian beer, Bavaria, Munich',
    styleIds: [
      'munich-helles',
      'hefeweizen',
      'marzen',
      'munich-dunkel',
      'doppelbock',
      'dunkelweizen',
    ],
  },
  {
    terms: 'Prague',
    styleIds: ['czech-pilsner'],
  },
  {
    terms: 'Cologne',
    styleIds: ['kolsch'],
  },
  {
    terms: 'Dublin',
    styleIds: ['irish-stout', 'irish-red-ale'],
  },
  {
    terms: 'big stout, huge stout, monster stout',
    styleIds: ['imperial-stout'],
  },
  {
    terms: 'big IPA, huge IPA, monster IPA',
    styleIds: ['double-ipa'],
  },
];
