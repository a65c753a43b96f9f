import type { ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';

import { CENTERED_COLUMN, RADII, SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useSpring } from '@/hooks/useSpring';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SCROLL_KEYBOARD_PROPS } from './ScrollContent';
import { Text } from './Text';

const SLIDE_DISTANCE = 160;

type SheetProps = {
  title: string;
  onClose(): void;
  /** Pinned above the content. A sheet with one takes the full height, so that it cannot jump. */
  searchField?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, searchField, footer, children }: SheetProps) {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const translateY = useSpring(0, SLIDE_DISTANCE);

  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <Animated.View
        style={[
          styles.sheet,
          {
            flexGrow: searchField ? 1 : 0,
            backgroundColor: colors.page,
            borderColor: colors.border,
            paddingBottom,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={styles.header}>
          <Text variant="heading" headingLevel={1} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} color="textMuted" onPress={onClose} />
        </View>
        {searchField}
        <ScrollView {...SCROLL_KEYBOARD_PROPS} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    ...CENTERED_COLUMN,
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
