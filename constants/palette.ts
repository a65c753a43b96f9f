export type ColorScheme = 'light' | 'dark';

const light = {
  page: '#F7F0E1',
  card: '#EFE5CF',
  highlight: '#F3E2BC',
  field: '#FFFBF2',
  banner: '#16423C',
  onBanner: '#FFFBF2',
  action: '#16423C',
  onAction: '#FFFBF2',
  actionTint: '#DFDDCE',
  text: '#221D17',
  textMuted: '#62594B',
  star: '#B07800',
  rule: '#D39A1E',
  border: '#DDD2BA',
  /** At least 3:1 against the page, for the outline of a control. */
  outline: '#8A7F6B',
  track: '#D8CCB1',
  danger: '#A8322B',
  onDanger: '#FFFBF2',
  inverse: '#221D17',
  onInverse: '#F7F0E1',
  inverseAction: '#E5B040',
  scrim: '#15130F99',
  shadow: '#221D1733',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#15130F',
  card: '#221F19',
  highlight: '#302818',
  field: '#2C2820',
  banner: '#0F2E2A',
  onBanner: '#F3ECDD',
  action: '#8FD0BE',
  onAction: '#15130F',
  actionTint: '#26322C',
  text: '#F3ECDD',
  textMuted: '#B5AB98',
  star: '#E5B040',
  rule: '#D39A1E',
  border: '#433D31',
  outline: '#877E6C',
  track: '#433D31',
  danger: '#F08A80',
  onDanger: '#15130F',
  inverse: '#3D372C',
  onInverse: '#F3ECDD',
  inverseAction: '#E5B040',
  scrim: '#000000B3',
  shadow: '#00000080',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };
