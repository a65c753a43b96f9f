import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { PALETTES } from '@/constants/palette';
import { StoresContext } from '@/hooks/useStores';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { deleteSharedFiles } from '@/services/files/shareTextFile';
import type { Services } from '@/services/types';
import { createStores } from '@/stores/createStores';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [stores] = useState(() => createStores(services));
  const appearance = useStore(stores.settings, (state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    // System controls, such as the date picker and the share sheet, follow this override.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].page);
  }, [scheme]);

  useEffect(deleteSharedFiles, []);

  return (
    <StoresContext value={stores}>
      <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>
    </StoresContext>
  );
}
