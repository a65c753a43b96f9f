import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, type TextFile } from './textFile';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The receiving app may still be reading the file after the share sheet has closed. */
const DELETION_DELAY_MS = 10 * 60 * 1000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

/** Deletes the app's own copies of shared files, which would otherwise outlive the journal. */
export function deleteSharedFiles(): void {
  try {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  } catch {
    // The next launch retries.
  }
}

/** Opens the share sheet. Neither platform reports whether the user completed the share. */
export async function shareTextFile({ baseName, extension, text }: TextFile): Promise<void> {
  clearTimeout(deletionTimer);
  try {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, `${baseName}.${extension}`);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, FILE_TYPES[extension]);
  } finally {
    deletionTimer = setTimeout(deleteSharedFiles, DELETION_DELAY_MS);
  }
}
