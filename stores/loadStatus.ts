import { getStorageErrorCode, type StorageErrorCode } from '@/services/storage/StorageError';

type LoadState = {
  status: 'loading' | 'loaded' | 'failed';
  /** Why the last load failed, or null if it succeeded. */
  errorCode: StorageErrorCode | null;
};

export type Loadable = LoadState & {
  /** Loads, retries or refreshes. Never rejects and never returns `status` to `loading`. */
  load(): Promise<void>;
};

export const LOADING: LoadState = { status: 'loading', errorCode: null };
export const LOADED: LoadState = { status: 'loaded', errorCode: null };

/** A failed refresh keeps showing the loaded data, unless a newer version has replaced it. */
export function getFailedLoadState({ status }: LoadState, error: unknown): LoadState {
  const errorCode = getStorageErrorCode(error, 'read_failed');
  const keepsData = status === 'loaded' && errorCode !== 'newer_version';
  return { status: keepsData ? 'loaded' : 'failed', errorCode };
}
