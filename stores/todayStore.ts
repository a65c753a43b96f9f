import { createStore } from 'zustand';

import { toLocalDate, type LocalDate } from '@/data/dates';
import type { Clock } from '@/services/types';

type TodayState = { today: LocalDate; refreshToday(): void };

export function createTodayStore(clock: Clock) {
  return createStore<TodayState>((set, get) => ({
    today: toLocalDate(clock.now()),
    refreshToday() {
      const today = toLocalDate(clock.now());
      if (today !== get().today) set({ today });
    },
  }));
}
