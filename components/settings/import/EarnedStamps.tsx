import { useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { DatedStamp } from '@/components/passport/DatedStamp';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { FAMILIES_BY_ID, type FamilyId } from '@/content/families';
import { useSpring } from '@/hooks/useSpring';
import { useJournalStore } from '@/hooks/useStores';
import { t } from '@/i18n';
import { playHaptic } from '@/services/device/haptics';

export function EarnedStamps({ familyIds }: { familyIds: readonly FamilyId[] }) {
  const stamps = useJournalStore((state) => state.passport.stamps);
  const scale = useSpring(1, 1.4);
  // Up to four stamps sit two to a row on a phone, and more sit three to a row.
  const stampSize = familyIds.length <= 4 ? 128 : 102;
  useEffect(() => playHaptic('heavyImpact'), []);

  return (
    <Card color="field" style={styles.card}>
      <Text variant="cardTitle" color="action" headingLevel={3} centered>
        {t('transfer.result.stamps', { count: familyIds.length })}
      </Text>
      <View style={styles.grid}>
        {familyIds.map((familyId) => (
          <Animated.View
            key={familyId}
            accessible
            role="img"
            aria-label={t('transfer.result.stamp', { family: FAMILIES_BY_ID[familyId].name })}
            style={{ transform: [{ scale }] }}
          >
            <DatedStamp stamp={stamps[familyId]} size={stampSize} />
          </Animated.View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
});
