import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

export function FileName({ name }: { name: string }) {
  return (
    <View style={styles.row}>
      <Icon name="document-text-outline" size={16} color="textMuted" />
      <Text variant="metaStrong" color="textMuted" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
