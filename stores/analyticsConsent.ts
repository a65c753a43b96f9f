import type { Settings } from '@/data/settings';
import type { Analytics } from '@/services/types';

import type { SettingsStore } from './settingsStore';

export function hasAnalyticsConsent({ ageConfirmed, analyticsEnabled }: Settings): boolean {
  return ageConfirmed && analyticsEnabled;
}

/** Starts and stops `analytics` synchronously with each change of consent. */
export function bindAnalyticsToConsent(analytics: Analytics, settings: SettingsStore): void {
  settings.subscribe((state, previousState) => {
    if (hasAnalyticsConsent(state) === hasAnalyticsConsent(previousState)) return;
    if (hasAnalyticsConsent(state)) analytics.start(state.installId);
    else analytics.stop();
  });
}
