import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CENTERED_COLUMN, MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { goBack } from '@/hooks/navigation';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { IconButton } from './IconButton';
import { Text } from './Text';

export type ScreenKind = 'tab' | 'pushed' | 'modal';

type BannerProps = { title: string; kind: ScreenKind; topInset: number; action?: ReactNode };

/** Longer titles use a smaller size, so that they fit one line on a 320-point screen. */
const MAX_FULL_SIZE_TITLE_LENGTH = 16;

function getTitleVariant(title: string, kind: ScreenKind) {
  if (kind === 'tab') return 'tabTitle';
  return title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'heading' : 'screenTitle';
}

export function Banner({ title, kind, topInset, action }: BannerProps) {
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.banner, paddingTop: topInset }}>
      <View style={styles.row}>
        <View style={styles.slot}>
          {kind === 'pushed' && (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              color="onBanner"
              onPress={goBack}
            />
          )}
          {kind === 'modal' && (
            <IconButton icon="close" label={t('common.close')} color="onBanner" onPress={goBack} />
          )}
        </View>
        <Text
          variant={getTitleVariant(title, kind)}
          color="onBanner"
          headingLevel={1}
          maxFontSizeMultiplier={1.3}
          centered
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.slot}>{action}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CENTERED_COLUMN,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  slot: { width: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
