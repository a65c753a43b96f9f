/** A file that the user chose. Nothing is read until a method is called. */
export type PickedFile = {
  name: string;
  byteCount: number;
  /** Decodes the first `byteCount` bytes as UTF-8. */
  readPrefix(byteCount: number): Promise<string>;
  readText(): Promise<string>;
  /** Frees what the picker allocated. It never changes the user's own file. */
  release(): void;
};
