import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import type { Style } from '@/content/types';
import { getMetricLevel, getMetricRange, METRICS } from '@/data/styleMetrics';
import { t } from '@/i18n';
import { formatMetricRange } from '@/i18n/format';

import { MetricBar } from '../MetricBar';

export function MetricsCard({ beerStyle }: { beerStyle: Style }) {
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  return (
    <Card style={styles.card}>
      {METRICS.map((metric) => {
        const rangeText = formatMetricRange(metric, getMetricRange(beerStyle, metric));
        return (
          <View key={metric} style={styles.metric}>
            <View style={styles.labelRow}>
              <Text variant="label" color="textMuted">
                {t(`styles.metrics.${metric}.name`)}
              </Text>
              <Text variant="meta" color="textMuted">
                <Text variant="metaStrong">
                  {t(`styles.levels.${getMetricLevel(beerStyle, metric)}`)}
                </Text>
                {metric === 'abv'
                  ? ` · ${rangeText} ${t('styles.metrics.abv.unit')}`
                  : ` · ${rangeText}`}
              </Text>
            </View>
            <MetricBar beerStyle={beerStyle} metric={metric} />
          </View>
        );
      })}
      <TextButton
        label={t('styles.detail.explainMetrics')}
        icon="help-circle-outline"
        onPress={() => setIsExplanationOpen(true)}
        style={styles.explainButton}
      />
      {isExplanationOpen && (
        <Sheet title={t('styles.detail.metricsTitle')} onClose={() => setIsExplanationOpen(false)}>
          {METRICS.map((metric) => (
            <Section
              key={metric}
              title={t(`styles.metrics.${metric}.unit`)}
              hint={t(`styles.metrics.${metric}.name`)}
            >
              <Text variant="prose" style={styles.explanation}>
                {t(`styles.metrics.${metric}.explanation`)}
              </Text>
            </Section>
          ))}
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  metric: { gap: SPACING.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  explainButton: { alignSelf: 'flex-start', marginTop: -SPACING.sm },
  explanation: { marginBottom: SPACING.sm },
});
