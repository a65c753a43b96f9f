import type { OccasionEntry } from './types';

/** Places with a beer of their own. Weather and dishes outweigh them. */
export const PLACES: readonly OccasionEntry[] = [
  {
    terms: 'Düsseldorf, Rhineland',
    setting: 'by the Rhine',
    prominence: 2,
    qualities: ['toast'],
    picks: ['altbier', 'kolsch', 'german-pils'],
  },
  {
    terms: 'Bamberg, Franconia, Nuremberg',
    setting: 'in Franconia',
    prominence: 2,
    qualities: ['malty'],
    picks: ['rauchbier', 'marzen', 'munich-dunkel'],
  },
  {
    terms: 'Berlin, Leipzig, Dresden, Saxony',
    setting: 'in eastern Germany',
    prominence: 2,
    qualities: ['crisp'],
    picks: ['berliner-weisse', 'german-pils', 'gose', 'schwarzbier'],
  },
  {
    terms: 'Brussels, Bruges, Ghent, Antwerp, Leuven, Ardennes',
    setting: 'with Belgium on your mind',
    prominence: 3,
    qualities: ['fruity'],
    picks: ['tripel', 'dubbel', 'belgian-blond', 'gueuze', 'flanders-red', 'witbier'],
  },
  {
    terms: 'Pilsen, Plzeň, Brno, Bohemia',
    setting: 'in a Czech pub',
    prominence: 2,
    qualities: ['bready'],
    picks: ['czech-pilsner', 'munich-dunkel'],
  },
  {
    terms: 'London, Yorkshire, Cotswolds, Lake District, Cornwall, the Shire, hobbit',
    setting: 'in an English pub',
    prominence: 2,
    qualities: ['malty'],
    picks: ['english-bitter', 'english-porter', 'dark-mild', 'brown-ale'],
  },
  {
    terms: 'San Diego, Portland, Oregon, Pacific Northwest, Yakima',
    setting: 'on the West Coast',
    prominence: 2,
    qualities: ['hoppy'],
    picks: ['american-ipa', 'american-pale-ale', 'double-ipa', 'black-ipa'],
  },
  {
    terms: 'Galway, Belfast, Connemara, Bloomsday, Ulysses, James Joyce, Pogues, trad session',
    setting: 'with Ireland on your mind',
    prominence: 3,
    qualities: ['roasty'],
    picks: ['irish-stout', 'irish-red-ale', 'oatmeal-stout', 'english-porter'],
  },
];
