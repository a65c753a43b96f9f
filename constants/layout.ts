import { Platform } from 'react-native';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const RADII = { field: 12, button: 14, card: 16, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = Platform.OS === 'android' ? 48 : 44;

export const TAB_BAR_HEIGHT = 62;

/** Centers content in a column on tablets and in desktop windows. */
export const CENTERED_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
