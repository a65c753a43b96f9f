import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import type { FamilyId } from '@/content/families';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

const LINE_LENGTH = 50;
const FAMILIES_PER_LINE = 4;
const CHARACTER_WIDTH = 7;
const LINE_HEIGHT = 13;
const WIDTH = LINE_LENGTH * CHARACTER_WIDTH;
const HEIGHT = 2 * LINE_HEIGHT;
const CHARACTER_OFFSETS = Array.from(
  { length: LINE_LENGTH },
  (_, index) => index * CHARACTER_WIDTH,
).join(' ');

function formatLine(fields: readonly string[]): string {
  return fields.join('<').replaceAll('-', '<').toUpperCase().padEnd(LINE_LENGTH, '<');
}

/** The two decorative code lines at the foot of a passport, spelling out the earned families. */
export function MachineReadableZone({ familyIds }: { familyIds: readonly FamilyId[] }) {
  const { colors } = useTheme();
  const lines = [
    formatLine(['P', t('common.appName'), '', ...familyIds.slice(0, FAMILIES_PER_LINE)]),
    formatLine(familyIds.slice(FAMILIES_PER_LINE)),
  ];

  return (
    <View aria-hidden style={styles.zone}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {lines.map((line, lineIndex) => (
          <SvgText
            key={lineIndex}
            x={CHARACTER_OFFSETS}
            y={10 + lineIndex * LINE_HEIGHT}
            fill={colors.outline}
            fontSize={11}
            fontFamily={Platform.OS === 'ios' ? 'Menlo' : 'monospace'}
          >
            {line}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ zone: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
