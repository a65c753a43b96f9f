import { useWindowDimensions } from 'react-native';

import { CENTERED_COLUMN, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';

export const COLUMN_GAP = 6;

const NARROW_WINDOW_WIDTH = 375;

/** The width of "Dunkelweizen", the catalog's widest word, as a multiple of its font size. */
const WIDEST_WORD_EMS = 7;

export type ColumnLayout = {
  /** The screen's side margin and each row's inner padding. */
  gutter: number;
  rowPadding: number;
  columnWidth: number;
  /** The largest size at which no style name breaks inside a word. */
  nameFontSize: number;
  /** The system's text size is too large for columns, so each row lists its styles vertically. */
  isStacked: boolean;
};

export function useColumnLayout(columnCount: number): ColumnLayout {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  const gutter = isNarrow ? SPACING.sm : SPACING.lg;
  const rowPadding = isNarrow ? SPACING.sm : SPACING.md;
  const rowWidth = Math.min(width, CENTERED_COLUMN.maxWidth) - 2 * (gutter + rowPadding);
  const columnWidth = (rowWidth - (columnCount - 1) * COLUMN_GAP) / columnCount;
  const maxFontSize = Math.floor(columnWidth / WIDEST_WORD_EMS / fontScale);
  const isStacked = maxFontSize < TEXT_STYLES.meta.fontSize;
  const fullFontSize = TEXT_STYLES.cardTitle.fontSize;
  const nameFontSize = isStacked ? fullFontSize : Math.min(maxFontSize, fullFontSize);
  return { gutter, rowPadding, columnWidth, nameFontSize, isStacked };
}
