import { memo } from 'react';

import { FONT_FAMILIES } from '@/constants/typography';
import type { FamilyId } from '@/content/families';
import { useTheme } from '@/hooks/useTheme';

import { InlineSvg } from './InlineSvg';
import { drawStamp } from './stamps/drawStamp';

type FamilyStampProps = {
  familyId: FamilyId;
  size: number;
  /** The date earned, such as "12 DEC 2026", or null for a locked stamp. */
  dateLabel: string | null;
};

export const FamilyStamp = memo(function FamilyStamp({
  familyId,
  size,
  dateLabel,
}: FamilyStampProps) {
  const { colors, getFamilyColor } = useTheme();
  const markup = drawStamp(familyId, {
    dateLabel,
    inkColor: getFamilyColor(familyId),
    palette: colors,
    fontFamily: FONT_FAMILIES.heading,
  });
  return <InlineSvg markup={markup} size={size} />;
});
