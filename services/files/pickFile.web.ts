import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './pickedFile';

/** Reads through the browser's `File`, since expo-file-system has no web implementation. */
export async function pickFile(): Promise<PickedFile | null> {
  // With the default `base64: true`, the picker reads the whole file before it resolves.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;

  return {
    name: file.name,
    byteCount: file.size,
    readPrefix: (byteCount) => file.slice(0, byteCount).text(),
    readText: () => file.text(),
    release: () => URL.revokeObjectURL(uri),
  };
}
