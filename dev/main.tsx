import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Suspense, use } from 'react';

import { App } from '@/App';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/types';
import { createFakeConnectivity } from '@/test/standIns/fakeConnectivity';
import { createMemoryStorage } from '@/test/standIns/memoryStorage';

import { createSampleEntries } from './sampleJournal';
import { createStorageSnapshot } from './storageSnapshot';

async function createDevServices(): Promise<Services> {
  // On a phone, `hostUri` is the address of the machine that runs both Metro and the server.
  const serverHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  const services: Services = {
    ...createServices(`http://${serverHost}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`),
    // A machine with no network reports offline, although the local server is reachable.
    connectivity: createFakeConnectivity(),
  };
  if (!process.env.EXPO_PUBLIC_DEV_SAMPLE_JOURNAL) return services;

  const snapshot = await createStorageSnapshot({ entries: createSampleEntries(new Date()) });
  return { ...services, storage: createMemoryStorage(snapshot) };
}

const servicesPromise = createDevServices();

function DevApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
