import { Text } from '@/components/ui/Text';
import type { MatchReason, StyleMatch } from '@/data/search/searchStyles';
import { t } from '@/i18n';

function describeReason({ field, text }: MatchReason): string | undefined {
  const isShownOnCard =
    field === 'name' || field === 'flavor' || field === 'origin' || field === 'family';
  return isShownOnCard ? undefined : t(`styles.matchReasons.${field}`, { text });
}

/** Explains a match in a field that the card does not otherwise show. */
export function MatchReasonText({ match }: { match: StyleMatch }) {
  const reasonText = match.reasons.map(describeReason).find(Boolean);
  if (reasonText === undefined) return null;
  return (
    <Text variant="metaStrong" color="action">
      {reasonText}
    </Text>
  );
}
