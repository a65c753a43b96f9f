import { ExpoRoot } from 'expo-router';
import { enableScreens } from 'react-native-screens';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/services/types';

// Already the default on phones. On the web it takes inactive tabs out of the focus order.
enableScreens(true);

const routes = require.context('./app', true, /\.tsx$/);

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
