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
  'international-pale-lager': ['sunset', 'sea', 'openWater', 'skyline', 'palms', 'lime'],
  'czech-pilsner': ['dawn', 'rooftops', 'cobbles', 'breweryGate', 'hopYard', 'hops'],
  'german-pils': ['noon', 'sea', 'openWater', 'lighthouse', 'sailboats', 'hops'],
  'munich-helles': ['noon', 'alps', 'meadow', 'beerGarden', 'twinDomes', 'pretzel'],
  'vienna-lager': ['twilight', 'rooftops', 'cobbles', 'ferrisWheel', 'domedCathedral', 'bread'],
  marzen: ['sunset', 'hills', 'meadow', 'festivalTent', 'ferrisWheel', 'pretzel'],
  'munich-dunkel': ['dawn', 'rooftops', 'cobbles', 'twinDomes', 'maypole', 'bread'],
  schwarzbier: ['twilight', 'forest', 'meadow', 'castle', 'firs', 'coffee'],
  rauchbier: ['sunset', 'rooftops', 'river', 'timberHouses', 'stoneBridge', 'grain'],
  doppelbock: ['twilight', 'alps', 'meadow', 'villageChurch', 'barrelStore', 'plums'],
  hefeweizen: ['noon', 'alps', 'meadow', 'chalet', 'maypole', 'banana'],
  dunkelweizen: ['sunset', 'forest', 'meadow', 'villageChurch', 'beerGarden', 'bread'],
  witbier: ['dawn', 'hills', 'field', 'windmill', 'guildHouses', 'orange'],
  'american-wheat': ['sunset', 'plain', 'field', 'windPump', 'harvest', 'grain'],
  'american-pale-ale': ['noon', 'alps', 'river', 'firs', 'campsite', 'grapefruit'],
  'blonde-ale': ['dawn', 'sea', 'openWater', 'palms', 'sailboats', 'bread'],
  kolsch: ['noon', 'rooftops', 'river', 'gothicCathedral', 'archBridge', 'pear'],
  'english-bitter': ['twilight', 'hills', 'cobbles', 'pub', 'oastHouses', 'toffee'],
  'american-ipa': ['noon', 'volcano', 'field', 'hopYard', 'barn', 'grapefruit'],
  'hazy-ipa': ['dawn', 'hills', 'river', 'orchard', 'lighthouse', 'peaches'],
  'double-ipa': ['sunset', 'sea', 'openWater', 'suspensionBridge', 'palms', 'hops'],
  'session-ipa': ['sunset', 'alps', 'meadow', 'campsite', 'hopYard', 'lemon'],
  'black-ipa': ['twilight', 'volcano', 'meadow', 'firs', 'stag', 'coffee'],
  'english-ipa': ['noon', 'hills', 'river', 'docks', 'tallShip', 'orange'],
  'american-amber-ale': ['sunset', 'volcano', 'river', 'firs', 'sailboats', 'toffee'],
  'irish-red-ale': ['noon', 'hills', 'meadow', 'roundTower', 'sheep', 'grain'],
  altbier: ['dawn', 'rooftops', 'cobbles', 'guildHouses', 'televisionTower', 'bread'],
  'brown-ale': ['noon', 'rooftops', 'river', 'archBridge', 'brewery', 'hazelnuts'],
  'dark-mild': ['sunset', 'rooftops', 'cobbles', 'colliery', 'pub', 'toffee'],
  'wee-heavy': ['twilight', 'highlands', 'river', 'castle', 'stag', 'plums'],
  'barley-wine': ['dawn', 'hills', 'field', 'barrelStore', 'harvest', 'cheese'],
  'english-porter': ['dawn', 'rooftops', 'river', 'clockTower', 'docks', 'toffee'],
  'american-porter': ['sunset', 'plain', 'river', 'skyline', 'suspensionBridge', 'coffee'],
  'baltic-porter': ['noon', 'sea', 'openWater', 'docks', 'lighthouse', 'plums'],
  'irish-stout': ['sunset', 'highlands', 'river', 'brewery', 'stoneBridge', 'oyster'],
  'milk-stout': ['noon', 'hills', 'meadow', 'oastHouses', 'cattle', 'chocolate'],
  'oatmeal-stout': ['dawn', 'highlands', 'field', 'harvest', 'windmill', 'grain'],
  'imperial-stout': ['twilight', 'rooftops', 'river', 'tallShip', 'imperialDomes', 'chocolate'],
  'belgian-blond': ['noon', 'rooftops', 'cobbles', 'belfry', 'guildHouses', 'pear'],
  dubbel: ['sunset', 'hills', 'meadow', 'abbey', 'poplars', 'plums'],
  tripel: ['dawn', 'plain', 'meadow', 'cattle', 'abbey', 'orange'],
  quadrupel: ['twilight', 'forest', 'meadow', 'abbeyRuin', 'barrelStore', 'cheese'],
  saison: ['noon', 'hills', 'field', 'farmhouse', 'harvest', 'lemon'],
  'biere-de-garde': ['sunset', 'plain', 'field', 'windmill', 'farmhouse', 'bread'],
  'berliner-weisse': ['noon', 'rooftops', 'cobbles', 'columnGate', 'televisionTower', 'lemon'],
  gose: ['dawn', 'forest', 'cobbles', 'timberHouses', 'villageChurch', 'lime'],
  gueuze: ['twilight', 'rooftops', 'cobbles', 'barrelStore', 'belfry', 'cheese'],
  'fruit-lambic': ['noon', 'hills', 'meadow', 'orchard', 'farmhouse', 'cherries'],
  'flanders-red': ['sunset', 'rooftops', 'river', 'guildHouses', 'stoneBridge', 'plums'],
};
