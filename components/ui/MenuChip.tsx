import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { t } from '@/i18n';

import { Chip } from './Chip';
import { IconButton } from './IconButton';

type MenuChipProps = {
  name: string;
  /** The current selection in words. Empty when the filter is inactive. */
  value: string;
  onOpen(): void;
  onClear(): void;
};

/** A filter chip that opens its options and, while active, has a separate remove button. */
export function MenuChip({ name, value, onOpen, onClear }: MenuChipProps) {
  const isActive = value !== '';
  return (
    <View style={styles.container}>
      {isActive ? (
        <Chip
          label={value}
          aria-label={`${name}: ${value}`}
          isSelected
          onPress={onOpen}
          pillStyle={styles.activePill}
        />
      ) : (
        <Chip label={name} trailingIcon="chevron-down" onPress={onOpen} />
      )}
      {isActive && (
        <IconButton
          icon="close"
          size={16}
          color="onAction"
          label={t('common.removeFilter', { name: value })}
          onPress={onClear}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

/** An active filter that a press removes. */
export function RemovableChip({ name, onRemove }: { name: string; onRemove(): void }) {
  return (
    <Chip
      label={name}
      aria-label={t('common.removeFilter', { name })}
      trailingIcon="close"
      isSelected
      onPress={onRemove}
    />
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', justifyContent: 'center' },
  activePill: {
    minWidth: 2 * MIN_TOUCH_SIZE + SPACING.xs,
    paddingRight: MIN_TOUCH_SIZE - SPACING.sm,
  },
  removeButton: { position: 'absolute', right: 0 },
});
