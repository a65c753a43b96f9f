import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, StyleSheet, View } from 'react-native';

import { RADII, SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsKeyboardVisible } from '@/hooks/useKeyboard';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TABS = [
  { routeName: 'index', icon: 'beer', testID: 'tab-styles' },
  { routeName: 'discover', icon: 'compass', testID: 'tab-discover' },
  { routeName: 'guide', icon: 'chatbubble', testID: 'tab-guide' },
  { routeName: 'journal', icon: 'book', testID: 'tab-journal' },
  { routeName: 'passport', icon: 'ribbon', testID: 'tab-passport' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { colors } = useTheme();
  const bottom = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  function selectTab(routeName: string) {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View role="navigation" style={[styles.container, { bottom }]}>
      <View
        role="tablist"
        style={[
          styles.pill,
          {
            backgroundColor: colors.field,
            borderColor: colors.border,
            boxShadow: `0 6px 18px ${colors.shadow}`,
          },
        ]}
      >
        {TABS.map(({ routeName, icon, testID }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'action' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              // iOS has no trait for the tab role.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={isSelected}
              testID={testID}
              onPress={() => selectTab(routeName)}
              style={[styles.tab, isSelected && { backgroundColor: colors.card }]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
              <Text
                variant="tabLabel"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.tabs.${routeName}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    width: '100%',
    maxWidth: 420,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  tab: { flex: 1, alignItems: 'center', borderRadius: RADII.pill },
});
