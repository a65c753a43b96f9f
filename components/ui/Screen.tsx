import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CENTERED_COLUMN, SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsKeyboardVisible } from '@/hooks/useKeyboard';
import { useTheme } from '@/hooks/useTheme';

import { Banner, type ScreenKind } from './Banner';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { Snackbar } from './Snackbar';

/** Enough for the add button, or for the compare tray at the largest text size. */
const FLOATING_CONTROL_CLEARANCE = 96;

const BottomClearanceContext = createContext(0);

/** The bottom padding that lets scrolling content clear everything that floats over it. */
export function useBottomClearance(): number {
  return use(BottomClearanceContext);
}

type ScreenProps = {
  title: string;
  kind: ScreenKind;
  /** An icon button at the right of the banner. */
  action?: ReactNode;
  /** Pinned below the content, above the keyboard or the tab bar. */
  footer?: ReactNode;
  /** Floats over the bottom of the content. */
  floating?: ReactNode;
  children: ReactNode;
};

/** Each screen hosts the snackbar, since an iOS modal would cover one at the root. */
function FocusedSnackbar() {
  return useIsFocused() ? <Snackbar /> : null;
}

export function Screen({ title, kind, action, footer, floating, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasTabBar = kind === 'tab' && !isKeyboardVisible;
  const bottomOffset = useBottomInset() + (hasTabBar ? TAB_BAR_HEIGHT + SPACING.sm : 0);
  const floatingOffset = footer ? SPACING.sm : bottomOffset;
  const bottomClearance = floatingOffset + (floating ? FLOATING_CONTROL_CLEARANCE : SPACING.md);
  // An iOS modal is a sheet that starts below the status bar.
  const topInset = kind === 'modal' && Platform.OS === 'ios' ? 0 : insets.top;

  return (
    <KeyboardAvoidingContainer role="main" style={{ backgroundColor: colors.page }}>
      <Banner title={title} kind={kind} topInset={topInset} action={action} />
      <View style={styles.content}>
        <BottomClearanceContext value={bottomClearance}>{children}</BottomClearanceContext>
        {hasTabBar && !footer && (
          <LinearGradient
            colors={[`${colors.page}00`, colors.page, colors.page]}
            style={[styles.fade, { height: bottomOffset }]}
          />
        )}
        <View style={[styles.floating, { bottom: floatingOffset }]}>
          <FocusedSnackbar />
          {floating}
        </View>
      </View>
      {footer ? (
        <View style={kind !== 'tab' && { borderTopWidth: 1, borderTopColor: colors.border }}>
          <View style={[styles.footer, { paddingBottom: bottomOffset }]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  content: { ...CENTERED_COLUMN, flex: 1 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  floating: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  footer: {
    ...CENTERED_COLUMN,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
