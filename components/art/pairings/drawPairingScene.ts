import type { ColorScheme } from '@/constants/palette';
import type { FamilyId } from '@/content/families';
import type { StyleId } from '@/content/styleIds';
import type { PairingImageKey } from '@/content/types';
import { getStyle } from '@/data/catalog';

import { drawGlass } from '../glass/drawGlass';
import { drawLayers, getSceneColors, type Layer } from '../scenes/sceneColors';
import { SURFACES } from '../scenes/terrain';
import { drawGroup, fillPath, traceCircle, traceEllipse, traceGrid } from '../svg';
import { DISHES } from './dishes';

/** Each is about 70 wide and hangs on the wall, centered on the origin. */
const WALL_DECORATIONS = {
  window: () => [
    ['skyBottom', 'M-28 36V-14a28 28 0 0 1 56 0V36Z'],
    ['ground', 'M-28 36V16Q-10 4 6 16T28 14V36Z'],
    ['roof', 'M-28 36V-14a28 28 0 0 1 56 0V36M0 -42V36M-28 -12H28M-28 12H28', 2],
    ['roof', 'M-33 37H33', 4.5],
  ],
  bottleShelves: () => [
    ['foliage', traceGrid('v-17l3.5 -6v-8h3v8l3.5 6v17Z', -28, -6, 4, 15.5)],
    [
      'wall',
      traceGrid('h10v8h-10Z', -28, -19, 4, 15.5) + traceGrid('l-2 -19h13l-2 19Z', -23, 32, 3, 19),
    ],
    ['roof', 'M-34 -5H34M-34 33H34M-26 33v6M26 33v6', 3],
  ],
  pans: () => [
    ['roof', 'M-36 -34H36M-18 -34V-6M10 -34V0M28 -34V10', 2.6],
    ['roof', `${traceCircle(-18, 10, 18)}M3 0h14v18h-14ZM21 10a7 8 0 0 0 14 0Z`],
    ['brick', traceCircle(-18, 10, 13.5) + traceGrid('h1.6v11h-1.6Z', 5.6, 4, 3, 3.6)],
  ],
  menuBoard: () => [
    ['dark', 'M-27 -30H27V38H-27Z'],
    ['brick', 'M-27 -30H27V38H-27ZM-14 -31L0 -44L14 -31', 2.6],
    ['shade', `M-12 -18H12${traceGrid('h24m8 0h5', -18, -4, 1, 0, 4, 10)}`, 1.6],
  ],
} satisfies Record<string, () => Layer[]>;

type TableSetting = [
  styleId: StyleId,
  /** The family whose color the room takes, chosen to contrast with the dish. */
  roomFamilyId: FamilyId,
  surface: keyof typeof SURFACES,
  leftDecoration: keyof typeof WALL_DECORATIONS,
  rightDecoration: keyof typeof WALL_DECORATIONS,
];

const TABLE_SETTINGS: Record<PairingImageKey, TableSetting> = {
  'pairing-cheese': ['barley-wine', 'abbey-farmhouse', 'planks', 'window', 'bottleShelves'],
  'pairing-chili': ['vienna-lager', 'lager', 'planks', 'pans', 'window'],
  'pairing-shellfish': ['irish-stout', 'wheat', 'stone', 'window', 'menuBoard'],
  'pairing-grill': ['american-amber-ale', 'ipa', 'checkeredCloth', 'pans', 'menuBoard'],
  'pairing-chocolate': ['fruit-lambic', 'sour-wild', 'planks', 'bottleShelves', 'window'],
  'pairing-pizza': ['american-pale-ale', 'ipa', 'checkeredCloth', 'menuBoard', 'bottleShelves'],
  'pairing-fried': ['german-pils', 'wheat', 'checkeredCloth', 'menuBoard', 'window'],
  'pairing-salad': ['witbier', 'pale-ale', 'checkeredCloth', 'window', 'pans'],
  'pairing-sushi': [
    'international-pale-lager',
    'amber-brown',
    'planks',
    'bottleShelves',
    'menuBoard',
  ],
  'pairing-stew': ['flanders-red', 'porter-stout', 'planks', 'pans', 'bottleShelves'],
  'pairing-sausage': ['hefeweizen', 'wheat', 'checkeredCloth', 'window', 'bottleShelves'],
  'pairing-fruit-dessert': ['tripel', 'abbey-farmhouse', 'checkeredCloth', 'window', 'window'],
};

export function drawPairingScene(imageKey: PairingImageKey, scheme: ColorScheme): string[] {
  const [styleId, roomFamilyId, surface, leftDecoration, rightDecoration] =
    TABLE_SETTINGS[imageKey];
  const style = getStyle(styleId);
  const colors = getSceneColors(roomFamilyId, 'dawn', scheme);
  return [
    drawLayers(
      [
        ['distant', 'M0 0H400V200H0Z'],
        ['far', 'M0 126H400V200H0Z'],
        ['brick', `M0 126H400${traceGrid('h30v40h-30Z', 5, 135, 10, 40)}`, 1.2],
      ],
      colors,
    ),
    drawGroup({ x: 50, y: 70 }, drawLayers(WALL_DECORATIONS[leftDecoration](), colors)),
    drawGroup({ x: 352, y: 70 }, drawLayers(WALL_DECORATIONS[rightDecoration](), colors)),
    fillPath(colors.sun, 'M178 26H214L340 172H52Z', 0.45),
    drawLayers(
      [
        ['lamp', traceCircle(196, 27, 6)],
        ['dark', 'M195 0h2V9Q214 11 217 27H175Q178 11 195 9Z'],
        ...SURFACES[surface](),
      ],
      colors,
    ),
    drawGroup({ x: 260, y: 177, scale: 1.25 }, drawGlass(style, { scheme, outlineWidth: 0.9 })),
    drawGroup(
      { x: 164, y: 181, scale: 1.02 },
      fillPath('#000000', traceEllipse(0, 0, 60, 4.5), 0.2),
      ...DISHES[imageKey](),
    ),
  ];
}
