import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { FloatingBar } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { getStyle } from '@/data/catalog';
import { useCompareStore } from '@/hooks/useStores';
import { t } from '@/i18n';

export function CompareTray() {
  const styleIds = useCompareStore((state) => state.styleIds);
  const clearStyles = useCompareStore((state) => state.clearStyles);
  if (styleIds.length === 0) return null;

  return (
    <FloatingBar testID="compare-tray">
      <Touchable
        testID="open-compare"
        onPress={() => router.navigate('/compare')}
        style={styles.openButton}
      >
        <Text variant="control" color="onInverse" numberOfLines={2} style={styles.names}>
          {styleIds.map((styleId) => getStyle(styleId).name).join(' · ')}
        </Text>
        <Text variant="metaStrong" color="inverseAction">
          {t('compare.tray.open', { count: styleIds.length })}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        size={20}
        color="onInverse"
        label={t('compare.tray.clear')}
        onPress={clearStyles}
        style={styles.clearButton}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  openButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  names: { flex: 1 },
  clearButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.lg },
});
