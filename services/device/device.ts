import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { v4 as createUuidV4 } from 'uuid';

import type { Clock, Device } from '@/services/types';

export const systemClock: Clock = { now: () => new Date() };

export const device: Device = {
  // expo-crypto's randomUUID throws on a non-secure web origin; getRandomValues does not.
  createUuid: () => createUuidV4({ random: getRandomValues(new Uint8Array(16)) }),
  getTemperatureUnit: () => (getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C'),
};
