import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import type { SliderProps } from './Slider';

/** The community slider has no keyboard or screen reader support in a browser. */
export function Slider({ label, scale, value, valueText, onChange }: SliderProps) {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...scale}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{
        flex: 1,
        minWidth: 0,
        height: MIN_TOUCH_SIZE,
        margin: 0,
        accentColor: colors.action,
        colorScheme: scheme,
      }}
    />
  );
}
