import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/art/BrandMark';
import { StyleCard } from '@/components/styles/StyleCard';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { findStyle } from '@/data/catalog';
import type { Recommendation } from '@/data/guide/contract';
import type { Exchange, GuideMessage } from '@/data/guide/thread';
import { getMetricRange } from '@/data/styleMetrics';
import { useGuideRequestStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { formatMetricRange } from '@/i18n/format';

const STATUS_ICON_SIZE = 28;

function describeReply({ question, answer }: Exchange): string {
  if (!answer) return t(question.status === 'pending' ? 'guide.pending' : 'guide.failed');
  const count = answer.recommendations.length;
  return count > 0 ? t('guide.answered', { count }) : answer.text || t('guide.noMatch');
}

function StatusIcon({ status }: Pick<GuideMessage, 'status'>) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.statusIcon}>
      {status === 'pending' && <ActivityIndicator color={colors.action} />}
      {status === 'failed' && <Icon name="alert-circle" size={24} color="danger" />}
      {status === 'done' && <BrandMark size={STATUS_ICON_SIZE} color={colors.action} />}
    </View>
  );
}

function RetryButton({ question }: { question: GuideMessage }) {
  const isSending = useGuideRequestStore((state) => state.isSending);
  const retryMessage = useGuideRequestStore((state) => state.retryMessage);
  return (
    <Button
      label={t('common.retry')}
      icon="refresh"
      variant="secondary"
      disabled={isSending}
      onPress={() => retryMessage(question)}
      style={styles.retryButton}
    />
  );
}

function RecommendationCard({ styleId, reason }: Recommendation) {
  const beerStyle = findStyle(styleId);
  if (!beerStyle) return null;
  return (
    <StyleCard
      beerStyle={beerStyle}
      source="guide"
      caption={formatMetricRange('abv', getMetricRange(beerStyle, 'abv'))}
    >
      <Text variant="prose" style={styles.reason}>
        {reason}
      </Text>
    </StyleCard>
  );
}

export const GuideExchange = memo(function GuideExchange({
  question,
  answer,
  isLatest,
}: Exchange & { isLatest: boolean }) {
  const { colors } = useTheme();
  const ReplyText = isLatest ? LiveText : Text;

  return (
    <View style={styles.exchange}>
      <View style={[styles.question, { backgroundColor: colors.banner }]}>
        <Text color="onBanner" selectable>
          {question.text}
        </Text>
      </View>
      <View style={styles.reply}>
        <StatusIcon status={question.status} />
        <ReplyText variant="quote" style={styles.replyText}>
          {describeReply({ question, answer })}
        </ReplyText>
      </View>
      {question.status === 'failed' && <RetryButton question={question} />}
      {answer?.recommendations.map((recommendation) => (
        <RecommendationCard key={recommendation.styleId} {...recommendation} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  exchange: { gap: SPACING.sm },
  question: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sheet,
    borderBottomRightRadius: SPACING.xs,
  },
  reply: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  replyText: { flex: 1, alignSelf: 'center' },
  statusIcon: {
    width: STATUS_ICON_SIZE,
    height: STATUS_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  reason: { fontSize: 15, lineHeight: 21 },
  retryButton: { alignSelf: 'flex-start', marginLeft: STATUS_ICON_SIZE + SPACING.sm },
});
