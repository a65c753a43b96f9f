import type { StyleId } from '../styleIds';

/** Comma-separated towns and regions that search treats as a style's origin. */
export const HOME_TOWNS: Partial<Record<StyleId, string>> = {
  'czech-pilsner': 'Plzeň, Prague',
  'munich-helles': 'Bavaria',
  marzen: 'Munich, Bavaria',
  'munich-dunkel': 'Bavaria',
  schwarzbier: 'Thuringia, Saxony',
  rauchbier: 'Bamberg, Franconia, Bavaria',
  doppelbock: 'Munich, Bavaria',
  hefeweizen: 'Bavaria',
  dunkelweizen: 'Bavaria',
  'english-ipa': 'Burton upon Trent',
  'wee-heavy': 'Edinburgh',
  'irish-stout': 'Dublin, Cork',
  'imperial-stout': 'London',
  saison: 'Wallonia, Hainaut',
  gose: 'Leipzig, Goslar',
  gueuze: 'Brussels, Pajottenland',
  'fruit-lambic': 'Brussels, Pajottenland',
};
