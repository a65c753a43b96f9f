export const GLASS_NAMES = {
  pilsner: 'Pilsner glass',
  nonic: 'Nonic pint',
  shaker: 'Shaker pint',
  weizen: 'Weizen glass',
  stange: 'Stange',
  mug: 'Mug',
  tulip: 'Tulip',
  goblet: 'Goblet',
  snifter: 'Snifter',
  flute: 'Flute',
} as const;

export type GlassId = keyof typeof GLASS_NAMES;
