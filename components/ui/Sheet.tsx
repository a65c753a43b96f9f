import { useMemo, type ReactNode } from 'react';
import { Animated, PanResponder, ScrollView, StyleSheet, View } from 'react-native';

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
const DISMISS_DISTANCE = 80;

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
  const dragToDismiss = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_event, { dy }) =>
          dy > DISMISS_DISTANCE ? onClose() : translateY.setValue(0),
      }),
    [translateY, onClose],
  );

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
        <View style={styles.header} {...dragToDismiss.panHandlers}>
          <View style={[styles.grabber, { backgroundColor: colors.track }]} />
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
  grabber: {
    position: 'absolute',
    top: 6,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: RADII.pill,
  },
  title: { flex: 1, userSelect: 'none' },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
