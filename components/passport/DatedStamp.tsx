import { FamilyStamp } from '@/components/art/FamilyStamp';
import type { Stamp } from '@/data/passport/stamps';

import { formatStampDate } from './formatStampDate';

export function DatedStamp({ stamp, size }: { stamp: Stamp; size: number }) {
  const dateLabel = stamp.earnedAt === null ? null : formatStampDate(stamp.earnedAt).toUpperCase();
  return <FamilyStamp familyId={stamp.familyId} size={size} dateLabel={dateLabel} />;
}
