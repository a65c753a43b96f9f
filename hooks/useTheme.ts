import { createContext, use } from 'react';

import { FAMILIES_BY_ID, type FamilyId } from '@/content/families';
import { PALETTES, type ColorScheme, type Palette } from '@/constants/palette';

type Theme = {
  scheme: ColorScheme;
  colors: Palette;
  getFamilyColor(familyId: FamilyId): string;
};

const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: PALETTES.light,
    getFamilyColor: (familyId) => FAMILIES_BY_ID[familyId].colorHex,
  },
  dark: {
    scheme: 'dark',
    colors: PALETTES.dark,
    getFamilyColor: (familyId) => FAMILIES_BY_ID[familyId].darkColorHex,
  },
};

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}
