import { Platform, StyleSheet, View } from 'react-native';
import SwitchSelector from 'react-native-switch-selector';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { TemperatureUnit } from '@/data/settings';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

const UNITS: readonly TemperatureUnit[] = ['C', 'F'];
const UNITS_BY_KEY: Record<string, TemperatureUnit> = {
  ArrowLeft: 'C',
  ArrowUp: 'C',
  ArrowRight: 'F',
  ArrowDown: 'F',
};
const THUMB_MARGIN = SPACING.xs;
/** The library always animates on the native driver, and logs a warning where there is none. */
const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

type TemperatureUnitSelectorProps = {
  value: TemperatureUnit;
  onChange(unit: TemperatureUnit): void;
};

/** The library's options have no role or state, so each one renders a radio button of our own. */
export function TemperatureUnitSelector({ value, onChange }: TemperatureUnitSelectorProps) {
  const { colors } = useTheme();
  const isAnimated = !useIsMotionReduced() && HAS_NATIVE_DRIVER;

  function selectUnit(unit: TemperatureUnit) {
    if (unit !== value) onChange(unit);
  }

  const options = UNITS.map((unit) => ({
    value: unit,
    customIcon: (
      <Touchable
        role="radio"
        aria-label={t(`settings.display.units.${unit}`)}
        aria-checked={unit === value}
        onPress={() => selectUnit(unit)}
        style={styles.option}
      >
        <Text variant="bodyStrong" color={unit === value ? 'onAction' : 'text'} centered>
          {`°${unit}`}
        </Text>
      </Touchable>
    ),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={t('settings.display.temperature')}
      onKeyDown={(event) => {
        const unit = UNITS_BY_KEY[event.key];
        if (!unit) return;
        event.preventDefault();
        selectUnit(unit);
      }}
      // Capturing a swipe keeps it from starting the library's animation.
      onMoveShouldSetResponderCapture={() => !HAS_NATIVE_DRIVER}
      style={styles.selector}
    >
      <SwitchSelector
        // Remounting moves the thumb without an animation.
        key={isAnimated ? 'animated' : value}
        options={options}
        initial={UNITS.indexOf(value)}
        value={UNITS.indexOf(value)}
        onPress={selectUnit}
        height={MIN_TOUCH_SIZE - 2 * THUMB_MARGIN}
        buttonMargin={THUMB_MARGIN}
        borderRadius={MIN_TOUCH_SIZE / 2}
        backgroundColor={colors.page}
        buttonColor={colors.action}
        touchableProps={{ accessible: false, focusable: false }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ selector: { width: 108 }, option: { flex: 1 } });
