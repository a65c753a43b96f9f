import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/palette';

type IconListProps = { title: string; icon: IconName; iconColor?: ColorName; items: string[] };

export function IconList({ title, icon, iconColor, items }: IconListProps) {
  return (
    <Card style={styles.card}>
      <Text variant="label" color="textMuted" headingLevel={2}>
        {title}
      </Text>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <Icon name={icon} size={18} color={iconColor} />
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
