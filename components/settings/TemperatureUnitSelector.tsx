import { useRef } from 'react';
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
const ARROW_KEYS = ['ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown'];
const THUMB_MARGIN = SPACING.xs;

type TemperatureUnitSelectorProps = {
  value: TemperatureUnit;
  onChange(unit: TemperatureUnit): void;
};

/** The library's options have no role, state or keys, so radio buttons lie over its track. */
export function TemperatureUnitSelector({ value, onChange }: TemperatureUnitSelectorProps) {
  const { colors } = useTheme();
  const uncheckedRadioRef = useRef<View>(null);
  // The library always animates on the native driver, and logs a warning in a browser.
  const isAnimated = !useIsMotionReduced() && Platform.OS !== 'web';

  function selectUnit(unit: TemperatureUnit) {
    if (unit !== value) onChange(unit);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('settings.display.temperature')}
      onKeyDown={(event) => {
        if (!ARROW_KEYS.includes(event.key)) return;
        event.preventDefault();
        uncheckedRadioRef.current?.focus();
        onChange(value === 'C' ? 'F' : 'C');
      }}
      style={styles.selector}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.track]}>
        <SwitchSelector
          // Remounting moves the thumb without an animation.
          key={isAnimated ? 'animated' : value}
          options={UNITS.map((unit) => ({ value: unit }))}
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
      {UNITS.map((unit) => (
        <Touchable
          key={unit}
          role="radio"
          aria-label={t(`settings.display.units.${unit}`)}
          aria-checked={unit === value}
          onPress={() => selectUnit(unit)}
          style={styles.radio}
          {...(unit !== value && { ref: uncheckedRadioRef })}
        >
          <Text variant="bodyStrong" color={unit === value ? 'onAction' : 'text'} centered>
            {`°${unit}`}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { width: 108, flexDirection: 'row' },
  track: { pointerEvents: 'none' },
  radio: { flex: 1 },
});
