import { parsePassport } from '@/data/passport/passportSchema';
import {
  createStamps,
  EMPTY_PASSPORT,
  isSameCompletion,
  isSamePassport,
  isSameStamp,
  type Passport,
} from '@/data/passport/stamps';

import type { StorageGateway } from './gateway';

/** Applies to `stored` only what differs between `base` and `next`, keeping another tab's dates. */
function applyChanges(stored: Passport, base: Passport, next: Passport): Passport {
  return {
    ...(isSameCompletion(base, next) ? stored : next),
    stamps: createStamps((familyId) =>
      isSameStamp(base.stamps[familyId], next.stamps[familyId])
        ? stored.stamps[familyId]
        : next.stamps[familyId],
    ),
  };
}

/** The stored passport supplies dates only. The entries decide which stamps are earned. */
export function createPassportRecord(gateway: StorageGateway) {
  const record = gateway.createRecord({ name: 'passport', scope: 'journal', parse: parsePassport });
  let baseline = EMPTY_PASSPORT;

  async function read(): Promise<Passport> {
    baseline = (await record.read()) ?? EMPTY_PASSPORT;
    return baseline;
  }

  /**
   * Never rejects: the entry that caused the change is already stored, a load derives a missing
   * stamp from it, and the next call writes the change again.
   */
  async function write(passport: Passport): Promise<void> {
    if (isSamePassport(passport, baseline)) return;
    try {
      await record.update((stored) =>
        stored ? applyChanges(stored, baseline, passport) : passport,
      );
      baseline = passport;
    } catch {
      // The gateway has reported the fault.
    }
  }

  /** Makes later writes store only what differs from `passport`. */
  function setBaseline(passport: Passport): void {
    baseline = passport;
  }

  return { read, write, setBaseline };
}
