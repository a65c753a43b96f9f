import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { enableScreens } from 'react-native-screens';

import { AppProviders } from '@/components/shell/AppProviders';
import { FONT_SOURCES } from '@/constants/fonts';
import type { Services } from '@/services/types';

// Starts the load that RootStack waits for, and whose failure it handles, while the router starts.
loadFonts(FONT_SOURCES).catch(() => {});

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
