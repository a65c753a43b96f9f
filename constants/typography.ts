import { Platform, type TextStyle } from 'react-native';

/** Android renders the serif thinner, so its headings use the next weight. */
export const FONT_FAMILIES = {
  heading: Platform.OS === 'android' ? 'SourceSerif4_700Bold' : 'SourceSerif4_600SemiBold',
  prose: 'SourceSerif4_400Regular',
  italic: 'SourceSerif4_400Regular_Italic',
} as const;

export const TEXT_STYLES = {
  tabTitle: { fontFamily: FONT_FAMILIES.heading, fontSize: 32, lineHeight: 42 },
  screenTitle: { fontFamily: FONT_FAMILIES.heading, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONT_FAMILIES.heading, fontSize: 21, lineHeight: 27 },
  cardTitle: { fontFamily: FONT_FAMILIES.heading, fontSize: 18, lineHeight: 23 },
  lead: { fontFamily: FONT_FAMILIES.prose, fontSize: 18, lineHeight: 26 },
  prose: { fontFamily: FONT_FAMILIES.prose, fontSize: 16, lineHeight: 23 },
  quote: { fontFamily: FONT_FAMILIES.italic, fontSize: 16, lineHeight: 23 },
  smallQuote: { fontFamily: FONT_FAMILIES.italic, fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  control: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  meta: { fontSize: 13, lineHeight: 18 },
  metaStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  count: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
