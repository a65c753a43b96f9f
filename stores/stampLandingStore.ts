import { createStore } from 'zustand';

import type { FamilyId } from '@/content/families';

type StampLandingState = {
  /** The family whose newly earned stamp is on screen. */
  familyId: FamilyId | null;
  setFamilyId(familyId: FamilyId | null): void;
};

export function createStampLandingStore() {
  return createStore<StampLandingState>((set) => ({
    familyId: null,
    setFamilyId: (familyId) => set({ familyId }),
  }));
}
