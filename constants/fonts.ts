import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform } from 'react-native';

import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES = {
  ...Ionicons.font,
  [FONT_FAMILIES.prose]: require('@expo-google-fonts/source-serif-4/400Regular/SourceSerif4_400Regular.ttf'),
  [FONT_FAMILIES.italic]: require('@expo-google-fonts/source-serif-4/400Regular_Italic/SourceSerif4_400Regular_Italic.ttf'),
  // Metro resolves `Platform.OS` at build time, so each platform bundles only its own face.
  [FONT_FAMILIES.heading]:
    Platform.OS === 'android'
      ? require('@expo-google-fonts/source-serif-4/700Bold/SourceSerif4_700Bold.ttf')
      : require('@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf'),
};
