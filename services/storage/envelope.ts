import { isRecord, parseJson } from '@/data/json';

import { StorageError } from './StorageError';

const STORAGE_FORMAT_VERSION = 1;

/** The JSON object around every stored value. */
type Envelope = {
  /** Undefined when the key is missing or its text is not a valid envelope. */
  data: unknown;
  /** Earlier content of the key that could not be used. Every write carries it over. */
  damaged: unknown[];
};

/** Throws `newer_version` for a later format. Unparsable `text` is returned in `damaged`. */
export function parseEnvelope(text: string | null): Envelope {
  if (text === null) return { data: undefined, damaged: [] };
  const value = parseJson(text);
  if (!isRecord(value)) return { data: undefined, damaged: [text] };

  const { version, data, damaged = [], ...unknownFields } = value;
  if (typeof version === 'number' && version > STORAGE_FORMAT_VERSION) {
    throw new StorageError(
      'newer_version',
      `Stored version ${version} is above the supported version ${STORAGE_FORMAT_VERSION}`,
    );
  }
  if (version !== STORAGE_FORMAT_VERSION || data === undefined || !Array.isArray(damaged)) {
    return { data: undefined, damaged: [text] };
  }
  return { ...unknownFields, data, damaged };
}

export function assertSupportedVersion(text: string | null): void {
  parseEnvelope(text);
}

/** Writes an array in `data` with one item per line, which `recoverArrayItems` relies on. */
export function serializeEnvelope({ data, damaged, ...unknownFields }: Envelope): string {
  const header = JSON.stringify({
    version: STORAGE_FORMAT_VERSION,
    ...unknownFields,
    damaged: damaged.length > 0 ? damaged : undefined,
  });
  const body = Array.isArray(data)
    ? `[\n${data.map((item) => JSON.stringify(item)).join(',\n')}\n]`
    : JSON.stringify(data);
  return `${header.slice(0, -1)},"data":${body}}`;
}

/** Returns the array items whose lines are intact in the `text` of an unparsable envelope. */
export function recoverArrayItems(text: string): unknown[] {
  return text
    .split('\n')
    .map((line) => parseJson(line.replace(/,$/, '')))
    .filter((item) => item !== undefined);
}
