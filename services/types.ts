import type { TrackEvent } from '@/data/analytics/eventCatalog';
import type { GuideRequest, GuideResponse } from '@/data/guide/contract';
import type { TemperatureUnit } from '@/data/settings';

/** The subset of AsyncStorage that the app uses. `multiSet` is excluded: it is not atomic. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  getAllKeys(): Promise<readonly string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type Analytics = {
  /** Starts accepting events for `installId`. Events tracked before this call are dropped. */
  start(installId: string): void;
  /** Stops accepting events and drops those not yet sent. */
  stop(): void;
  track: TrackEvent;
};

export type GuideClient = {
  /** Rejects with a `GuideRequestError`. The caller owns the timeout and aborts `signal`. */
  ask(payload: GuideRequest, signal?: AbortSignal): Promise<GuideResponse>;
};

export type Connectivity = {
  /** Resolves to true only when the device is known to have no connection. */
  isOffline(): Promise<boolean>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
};

export type Clock = { now(): Date };

export type Device = {
  createUuid(): string;
  /** The temperature unit of the device's locale. */
  getTemperatureUnit(): TemperatureUnit;
};

/** The dependencies that an entry point injects into the app. */
export type Services = {
  storage: KeyValueStorage;
  /** Null in a build without a server address. */
  analytics: Analytics | null;
  /** Null in a build without a server address. */
  guideClient: GuideClient | null;
  connectivity: Connectivity;
  clock: Clock;
  device: Device;
};
