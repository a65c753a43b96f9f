export const FLAVOR_GROUPS = [
  {
    name: 'Fruit',
    tags: [
      'citrus',
      'tropical',
      'stone-fruit',
      'orchard-fruit',
      'banana',
      'red-berry',
      'dark-fruit',
    ],
  },
  { name: 'Hops', tags: ['pine', 'floral', 'herbal', 'earthy'] },
  {
    name: 'Malt and roast',
    tags: [
      'bready',
      'biscuit',
      'honey',
      'toast',
      'nutty',
      'caramel',
      'chocolate',
      'coffee',
      'smoke',
    ],
  },
  { name: 'Yeast and spice', tags: ['clove', 'pepper', 'coriander', 'funk', 'oak'] },
  {
    name: 'Finish',
    tags: ['crisp', 'dry', 'bitter', 'sweet', 'creamy', 'tart', 'salty', 'warming'],
  },
] as const;

export type FlavorTag = (typeof FLAVOR_GROUPS)[number]['tags'][number];

export const FLAVOR_TAGS: readonly FlavorTag[] = FLAVOR_GROUPS.flatMap((group) => group.tags);

export const FLAVOR_NAMES: Record<FlavorTag, string> = {
  citrus: 'Citrus',
  tropical: 'Tropical',
  'stone-fruit': 'Stone fruit',
  'orchard-fruit': 'Orchard fruit',
  banana: 'Banana',
  'red-berry': 'Red berry',
  'dark-fruit': 'Dark fruit',
  pine: 'Pine',
  floral: 'Floral',
  herbal: 'Herbal',
  earthy: 'Earthy',
  bready: 'Bready',
  biscuit: 'Biscuit',
  honey: 'Honey',
  toast: 'Toast',
  nutty: 'Nutty',
  caramel: 'Caramel',
  chocolate: 'Chocolate',
  coffee: 'Coffee',
  smoke: 'Smoke',
  clove: 'Clove',
  pepper: 'Pepper',
  coriander: 'Coriander',
  funk: 'Funk',
  oak: 'Oak',
  crisp: 'Crisp',
  dry: 'Dry',
  bitter: 'Bitter',
  sweet: 'Sweet',
  creamy: 'Creamy',
  tart: 'Tart',
  salty: 'Salty',
  warming: 'Warming',
};
