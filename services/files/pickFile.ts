import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from './pickedFile';

/** Resolves to null on cancel. No type is filtered out, since providers mislabel CSV files. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);

  return {
    name: asset.name,
    byteCount: asset.size ?? file.size,
    async readPrefix(byteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        return new TextDecoder().decode(handle.readBytes(byteCount));
      } finally {
        handle.close();
      }
    },
    readText: () => file.text(),
    release() {
      // iOS returns a copy in the app's tmp directory. Android returns the URI of the original.
      const isTemporaryCopy = Platform.OS === 'ios' && asset.uri.includes('/tmp/');
      if (isTemporaryCopy && file.exists) file.delete();
    },
  };
}
