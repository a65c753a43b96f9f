import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BRAND_COLOR = '#16423C';
const DARK_ACCENT_COLOR = '#8FD0BE';
const APPLICATION_ID = 'app.hopstamp';

/** Every type is stored with the install id, which Apple counts as linked to the user. */
function declareCollectedData(type: string, purposes: string[]) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: purposes.map(
      (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`,
    ),
  };
}

function declareAccessedApi(category: string, reason: string) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  };
}

const config: ExpoConfig = {
  name: 'Hopstamp',
  slug: 'hopstamp',
  scheme: 'hopstamp',
  description: 'A beer style guide and tasting journal.',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage is left out of iPhone backups by default.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        declareCollectedData('DeviceID', ['Analytics', 'AppFunctionality']),
        declareCollectedData('ProductInteraction', ['Analytics']),
        declareCollectedData('SearchHistory', ['Analytics']),
        declareCollectedData('OtherDiagnosticData', ['Analytics']),
        declareCollectedData('OtherUserContent', ['Analytics']),
      ],
      NSPrivacyAccessedAPITypes: [
        declareAccessedApi('FileTimestamp', 'C617.1'),
        declareAccessedApi('UserDefaults', 'CA92.1'),
        declareAccessedApi('SystemBootTime', '35F9.1'),
        declareAccessedApi('DiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Added by the project template and by libraries. The app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', themeColor: BRAND_COLOR },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    // The interface is in English, and Android would mirror it for a right-to-left system language.
    ['expo-localization', { supportsRTL: false }],
    ['./plugins/withAndroidAccentColor', { light: BRAND_COLOR, dark: DARK_ACCENT_COLOR }],
    './plugins/withAsyncStorageSize',
  ],
};

export default config;
