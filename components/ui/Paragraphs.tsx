import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Text } from './Text';

/** Renders prose whose paragraphs are separated by a blank line. */
export function Paragraphs({ text }: { text: string }) {
  return (
    <View style={styles.paragraphs}>
      {text.split('\n\n').map((paragraph) => (
        <Text key={paragraph} variant="prose" selectable>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: SPACING.md } });
