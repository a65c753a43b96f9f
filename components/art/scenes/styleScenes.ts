import type { StyleId } from '@/content/styleIds';

import { COUNTRY_LANDMARKS } from './countryLandmarks';
import type { GARNISHES } from './garnishes';
import { MONUMENTS } from './monuments';
import type { TimeOfDay } from './sceneColors';
import type { BACKDROPS, GROUNDS } from './terrain';
import { TOWN_LANDMARKS } from './townLandmarks';
import { WATER_LANDMARKS } from './waterLandmarks';

/** A landmark stands on the origin, about 130 wide and at most 130 high, with +x toward the glass. */
export const LANDMARKS = {
  ...COUNTRY_LANDMARKS,
  ...MONUMENTS,
  ...TOWN_LANDMARKS,
  ...WATER_LANDMARKS,
};

type Scene = [
  timeOfDay: TimeOfDay,
  backdrop: keyof typeof BACKDROPS,
  ground: keyof typeof GROUNDS,
  leftLandmark: keyof typeof LANDMARKS,
  rightLandmark: keyof typeof LANDMARKS,
  garnish: keyof typeof GARNISHES,
];

export const STYLE_SCENES: Record<StyleId, Scene> = {
  'american-lager': ['noon', 'plain', 'field', 'barn', 'windPump', 'grain'],
  'international-pale-lager': ['sunset', 'sea', 'water', 'skyline', 'palms', 'lime'],
  'czech-pilsner': ['dawn', 'rooftops', 'cobbles', 'breweryGate', 'hopYard', 'hops'],
  'german-pils': ['noon', 'sea', 'water', 'lighthouse', 'sailboats', 'hops'],
  'munich-helles': ['noon', 'alps', 'meadow', 'beerGarden', 'twinDomes', 'pretzel'],
  'vienna-lager': ['twilight', 'rooftops', 'cobbles', 'ferrisWheel', 'domedCathedral', 'bread'],
  marzen: ['sunset', 'hills', 'meadow', 'festivalTent', 'ferrisWheel', 'pretzel'],
  'munich-dunkel': ['dawn', 'rooftops', 'cobbles', 'twinDomes', 'maypole', 'bread'],
  schwarzbier: ['twilight', 'forest', 'meadow', 'castle', 'firs', 'coffee'],
  rauchbier: ['sunset', 'rooftops', 'water', 'timberHouses', 'stoneBridge', 'grain'],
  doppelbock: ['twilight', 'alps', 'meadow', 'villageChurch', 'barrelStore', 'plums'],
  hefeweizen: ['noon', 'alps', 'meadow', 'chalet', 'maypole', 'banana'],
  dunkelweizen: ['sunset', 'forest', 'meadow', 'villageChurch', 'beerGarden', 'bread'],
  witbier: ['dawn', 'hills', 'field', 'windmill', 'guildHouses', 'orange'],
  'american-wheat': ['sunset', 'plain', 'field', 'windPump', 'harvest', 'grain'],
  'american-pale-ale': ['noon', 'alps', 'water', 'firs', 'campsite', 'grapefruit'],
  'blonde-ale': ['dawn', 'sea', 'water', 'palms', 'sailboats', 'bread'],
  kolsch: ['noon', 'rooftops', 'water', 'gothicCathedral', 'archBridge', 'pear'],
  'english-bitter': ['sunset', 'hills', 'cobbles', 'pub', 'oastHouses', 'toffee'],
  'american-ipa': ['noon', 'volcano', 'field', 'hopYard', 'barn', 'grapefruit'],
  'hazy-ipa': ['dawn', 'sea', 'water', 'sailboats', 'lighthouse', 'peaches'],
  'double-ipa': ['sunset', 'sea', 'water', 'suspensionBridge', 'palms', 'hops'],
  'session-ipa': ['dawn', 'hills', 'meadow', 'campsite', 'hopYard', 'lemon'],
  'black-ipa': ['twilight', 'volcano', 'meadow', 'firs', 'stag', 'coffee'],
  'english-ipa': ['noon', 'hills', 'water', 'oastHouses', 'tallShip', 'orange'],
  'american-amber-ale': ['sunset', 'volcano', 'water', 'firs', 'sailboats', 'toffee'],
  'irish-red-ale': ['noon', 'hills', 'meadow', 'roundTower', 'sheep', 'grain'],
  altbier: ['dawn', 'rooftops', 'cobbles', 'guildHouses', 'televisionTower', 'bread'],
  'brown-ale': ['noon', 'rooftops', 'water', 'archBridge', 'brewery', 'hazelnuts'],
  'dark-mild': ['twilight', 'rooftops', 'cobbles', 'colliery', 'pub', 'toffee'],
  'wee-heavy': ['sunset', 'highlands', 'water', 'castle', 'stag', 'plums'],
  'barley-wine': ['twilight', 'hills', 'field', 'barrelStore', 'harvest', 'cheese'],
  'english-porter': ['dawn', 'rooftops', 'water', 'clockTower', 'docks', 'toffee'],
  'american-porter': ['sunset', 'plain', 'water', 'skyline', 'suspensionBridge', 'coffee'],
  'baltic-porter': ['noon', 'sea', 'water', 'docks', 'lighthouse', 'plums'],
  'irish-stout': ['sunset', 'highlands', 'water', 'brewery', 'stoneBridge', 'oyster'],
  'milk-stout': ['noon', 'hills', 'meadow', 'cattle', 'oastHouses', 'chocolate'],
  'oatmeal-stout': ['dawn', 'highlands', 'field', 'harvest', 'windmill', 'grain'],
  'imperial-stout': ['twilight', 'rooftops', 'water', 'tallShip', 'imperialDomes', 'chocolate'],
  'belgian-blond': ['noon', 'rooftops', 'cobbles', 'belfry', 'guildHouses', 'pear'],
  dubbel: ['sunset', 'hills', 'meadow', 'abbey', 'poplars', 'plums'],
  tripel: ['dawn', 'plain', 'field', 'poplars', 'abbey', 'orange'],
  quadrupel: ['twilight', 'forest', 'meadow', 'abbeyRuin', 'barrelStore', 'cheese'],
  saison: ['noon', 'hills', 'field', 'farmhouse', 'harvest', 'lemon'],
  'biere-de-garde': ['sunset', 'plain', 'field', 'windmill', 'farmhouse', 'bread'],
  'berliner-weisse': ['noon', 'rooftops', 'cobbles', 'columnGate', 'televisionTower', 'lemon'],
  gose: ['dawn', 'forest', 'cobbles', 'timberHouses', 'villageChurch', 'lime'],
  gueuze: ['twilight', 'rooftops', 'cobbles', 'barrelStore', 'belfry', 'cheese'],
  'fruit-lambic': ['noon', 'hills', 'meadow', 'orchard', 'farmhouse', 'cherries'],
  'flanders-red': ['sunset', 'rooftops', 'water', 'guildHouses', 'stoneBridge', 'plums'],
};
