import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { FONT_SOURCES } from '@/constants/fonts';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useSearchKeyWarmup } from '@/hooks/useSearchKeyWarmup';
import { useDraftStore, useSettingsStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { FatalErrorScreen } from './FatalErrorScreen';
import { loadDeferredComponents, useDeferredComponents } from './useDeferredComponents';

/** Lets the first screen paint before the deferred components load. */
const DEFERRED_LOAD_DELAY_MS = 300;

void preventAutoHideAsync();

function DeferredStampLanding() {
  const deferred = useDeferredComponents((state) => state.components);
  return deferred && <deferred.StampLanding />;
}

export function RootStack() {
  useAppLifecycle();
  useSearchKeyWarmup();
  const { colors, scheme } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const ageConfirmed = useSettingsStore((state) => state.ageConfirmed);
  const settingsStatus = useSettingsStore((state) => state.status);
  const settingsErrorCode = useSettingsStore((state) => state.errorCode);
  const loadSettings = useSettingsStore((state) => state.load);
  // The entry form reads drafts once, when it mounts.
  const areDraftsLoading = useDraftStore((state) => state.status === 'loading');
  const isReady =
    (areFontsLoaded || fontError !== null) && settingsStatus !== 'loading' && !areDraftsLoading;

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    const timer = setTimeout(loadDeferredComponents, DEFERRED_LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  if (!isReady) return null;
  if (settingsStatus === 'failed') {
    return (
      <FatalErrorScreen
        title={t('common.launchFailed.title')}
        message={t(`common.storageErrors.${settingsErrorCode ?? 'read_failed'}`)}
        onRetry={loadSettings}
      />
    );
  }

  return (
    <ThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>
      <StatusBar style="light" />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.page },
        }}
      >
        <Stack.Protected guard={ageConfirmed}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="filters" options={{ presentation: 'modal' }} />
          <Stack.Screen name="style/[id]" />
          <Stack.Screen name="compare" />
          <Stack.Screen name="story/[id]" />
          <Stack.Screen name="entry/new" options={{ presentation: 'modal' }} />
          <Stack.Screen name="entry/[id]" options={{ presentation: 'modal' }} />
          <Stack.Screen name="settings/index" />
          <Stack.Screen name="settings/import" />
          <Stack.Screen name="settings/privacy" />
          <Stack.Screen name="settings/about" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={!ageConfirmed}>
          <Stack.Screen name="age-gate" />
        </Stack.Protected>
      </Stack>
      <DeferredStampLanding />
    </ThemeProvider>
  );
}
