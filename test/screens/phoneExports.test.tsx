import { fileContents, resetFileMocks, sharingMock } from './support/fileMocks';
import { advanceTime, pressTestId, renderApp } from './support/renderApp';
import { renderSettings } from './support/renderSettings';

jest.mock('expo-file-system', () => {
  const { fileContents, fileSystemMock } = jest.requireActual('./support/fileMocks');
  class Directory extends fileSystemMock.File {
    listUris = () => [...fileContents.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    delete = () => this.listUris().forEach((uri) => fileContents.delete(uri));
    get exists() {
      return this.listUris().length > 0;
    }
  }
  return { ...fileSystemMock, Directory };
});
jest.mock('expo-sharing', () => jest.requireActual('./support/fileMocks').sharingMock);

const MINUTE_MS = 60_000;
const BACKUP_URI = 'file:///app/cache/exports/hopstamp-backup-2027-01-08.json';

beforeEach(resetFileMocks);

test('a shared file is deleted ten minutes after the share sheet closes', async () => {
  await renderSettings();
  await pressTestId('export-backup');
  await advanceTime(9 * MINUTE_MS);
  expect(fileContents.has(BACKUP_URI)).toBe(true);
  await advanceTime(MINUTE_MS);
  expect(fileContents.size).toBe(0);
});

test('nothing is deleted while a later share sheet is open', async () => {
  await renderSettings();
  await pressTestId('export-csv');
  sharingMock.shareAsync.mockReturnValueOnce(new Promise(() => {}));
  await pressTestId('export-backup');
  await advanceTime(11 * MINUTE_MS);
  expect(fileContents.has(BACKUP_URI)).toBe(true);
});

test('launch deletes shared files and no other cached file', async () => {
  const fontUri = 'file:///app/cache/font.ttf';
  fileContents.set(BACKUP_URI, '{}').set(fontUri, '');
  await renderApp();
  expect([...fileContents.keys()]).toEqual([fontUri]);
});
