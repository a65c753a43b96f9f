import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';

type OptionSheetProps<Value> = {
  title: string;
  options: readonly { value: Value; label: string; hint?: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
  onClose(): void;
};

/** A sheet for choosing one option. It closes on selection. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(({ value, label, hint }) => (
          <TouchableCard
            key={String(value)}
            role="radio"
            aria-checked={value === selectedValue}
            style={styles.option}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          >
            <View style={styles.text}>
              <Text variant={value === selectedValue ? 'bodyStrong' : 'body'}>{label}</Text>
              {hint ? (
                <Text variant="meta" color="textMuted" numberOfLines={2}>
                  {hint}
                </Text>
              ) : null}
            </View>
            {value === selectedValue && <Icon name="checkmark" size={20} />}
          </TouchableCard>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  text: { flex: 1 },
});
