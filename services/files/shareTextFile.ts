import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, type TextFile } from './textFile';

/** Opens the share sheet. Neither platform reports whether the user completed the share. */
export async function shareTextFile({ baseName, extension, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, `${baseName}.${extension}`);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, FILE_TYPES[extension]);
}
