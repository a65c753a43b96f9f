import { Platform } from 'react-native';

/** The mock file system's text, by URI. */
export const fileContents = new Map<string, string>();

/** iOS returns a copy in the app's tmp directory, and Android the URI of the user's original. */
export const PICKED_URI =
  Platform.OS === 'ios' ? 'file:///app/tmp/app-Inbox/picked' : 'content://documents/tmp/picked';

export const readText = jest.fn(async (uri: string) => fileContents.get(uri));

class MockFile {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return fileContents.has(this.uri);
  }

  create = () => fileContents.set(this.uri, '');
  write = (text: string) => fileContents.set(this.uri, text);
  delete = () => fileContents.delete(this.uri);
  text = () => readText(this.uri);
  open = () => ({
    readBytes: (count: number) => Buffer.from(fileContents.get(this.uri)!).subarray(0, count),
    close() {},
  });
}

export const fileSystemMock = {
  File: MockFile,
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'file:///app/cache' },
};
export const documentPickerMock = { getDocumentAsync: jest.fn() };
export const sharingMock = { shareAsync: jest.fn() };

export function mockPickedFile(text: string, size = Buffer.byteLength(text)) {
  fileContents.set(PICKED_URI, text);
  documentPickerMock.getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: PICKED_URI, name: 'picked', size }],
  });
}

export function resetFileMocks() {
  fileContents.clear();
  readText.mockClear();
  documentPickerMock.getDocumentAsync.mockReset();
  sharingMock.shareAsync.mockReset();
}
