export const FAMILY_IDS = [
  'lager',
  'wheat',
  'pale-ale',
  'ipa',
  'amber-brown',
  'porter-stout',
  'abbey-farmhouse',
  'sour-wild',
] as const;

export type FamilyId = (typeof FAMILY_IDS)[number];

type Family = {
  id: FamilyId;
  name: string;
  colorHex: string;
  /** Replaces `colorHex` in the dark theme. */
  darkColorHex: string;
  stampImageKey: FamilyId;
  order: number;
};

export const FAMILIES_BY_ID: Record<FamilyId, Family> = {
  lager: {
    id: 'lager',
    name: 'Lager',
    colorHex: '#7D5A00',
    darkColorHex: '#E8C15A',
    stampImageKey: 'lager',
    order: 1,
  },
  wheat: {
    id: 'wheat',
    name: 'Wheat',
    colorHex: '#27628A',
    darkColorHex: '#86BDE3',
    stampImageKey: 'wheat',
    order: 2,
  },
  'pale-ale': {
    id: 'pale-ale',
    name: 'Pale Ale',
    colorHex: '#9C4712',
    darkColorHex: '#F0A06A',
    stampImageKey: 'pale-ale',
    order: 3,
  },
  ipa: {
    id: 'ipa',
    name: 'IPA',
    colorHex: '#3A681C',
    darkColorHex: '#9CCB70',
    stampImageKey: 'ipa',
    order: 4,
  },
  'amber-brown': {
    id: 'amber-brown',
    name: 'Amber & Brown',
    colorHex: '#8F3524',
    darkColorHex: '#E8917D',
    stampImageKey: 'amber-brown',
    order: 5,
  },
  'porter-stout': {
    id: 'porter-stout',
    name: 'Porter & Stout',
    colorHex: '#3A2E2A',
    darkColorHex: '#CDBBB0',
    stampImageKey: 'porter-stout',
    order: 6,
  },
  'abbey-farmhouse': {
    id: 'abbey-farmhouse',
    name: 'Abbey & Farmhouse',
    colorHex: '#5E4590',
    darkColorHex: '#BBA6EA',
    stampImageKey: 'abbey-farmhouse',
    order: 7,
  },
  'sour-wild': {
    id: 'sour-wild',
    name: 'Sour & Wild',
    colorHex: '#A82E5E',
    darkColorHex: '#F08FB4',
    stampImageKey: 'sour-wild',
    order: 8,
  },
};

export const FAMILIES: readonly Family[] = FAMILY_IDS.map((id) => FAMILIES_BY_ID[id]);
