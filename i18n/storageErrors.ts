import { getStorageErrorCode } from '@/services/storage/StorageError';

import { t } from '.';

export function describeStorageError(error: unknown): string {
  return t(`common.storageErrors.${getStorageErrorCode(error, 'write_failed')}`);
}
