import { FILE_TYPES, type TextFile } from './textFile';

/** A download leaves no copy in the app's storage. */
export function deleteSharedFiles(): void {}

/** Downloads the file, since expo-sharing cannot share a local file in a browser. */
export async function shareTextFile({ baseName, extension, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[extension].mimeType }));
  link.download = `${baseName}.${extension}`;
  link.click();
  URL.revokeObjectURL(link.href);
}
