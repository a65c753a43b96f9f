import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlassIcon } from '@/components/art/GlassIcon';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { GLASS_NAMES } from '@/content/glasses';
import type { Style } from '@/content/types';
import { useSettingsStore } from '@/hooks/useStores';
import { t } from '@/i18n';
import { formatServingTemperature } from '@/i18n/format';

function FactCard({ icon, label, value }: { icon: ReactNode; label: string; value: string }) {
  return (
    <Card accessible style={styles.card}>
      {icon}
      <View style={styles.text}>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text variant="cardTitle">{value}</Text>
      </View>
    </Card>
  );
}

export function ServingCards({ beerStyle }: { beerStyle: Style }) {
  const tempUnit = useSettingsStore((state) => state.tempUnit);
  return (
    <View style={styles.row}>
      <FactCard
        icon={<Icon name="thermometer-outline" size={28} />}
        label={t('styles.detail.serveAt')}
        value={formatServingTemperature(beerStyle, tempUnit)}
      />
      <FactCard
        icon={<GlassIcon beerStyle={beerStyle} size={36} />}
        label={t('styles.detail.glass')}
        value={GLASS_NAMES[beerStyle.glass]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
