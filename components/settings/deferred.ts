export { AboutScreen } from './AboutScreen';
export { ImportScreen } from './import/ImportScreen';
export { PrivacyScreen } from './PrivacyScreen';
export { SettingsScreen } from './SettingsScreen';
