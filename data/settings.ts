import type { Timestamp } from './dates';
import { isTimestamp } from './journal/entrySchema';
import { isRecord } from './json';

export type TemperatureUnit = 'C' | 'F';

export type Settings = {
  ageConfirmed: boolean;
  tempUnit: TemperatureUnit;
  appearance: 'system' | 'light' | 'dark';
  analyticsEnabled: boolean;
  /** Never true while `analyticsEnabled` is false. */
  contentAnalyticsEnabled: boolean;
  includeNotes: boolean;
  notesDisclosureSeen: boolean;
  installId: string;
  lastBackupAt: Timestamp | null;
};

export function isTemperatureUnit(value: unknown): value is TemperatureUnit {
  return value === 'C' || value === 'F';
}

function isBoolean(value: unknown): boolean {
  return typeof value === 'boolean';
}

const SETTING_VALIDATORS: Record<keyof Settings, (value: unknown) => boolean> = {
  ageConfirmed: isBoolean,
  tempUnit: isTemperatureUnit,
  appearance: (value) => value === 'system' || value === 'light' || value === 'dark',
  analyticsEnabled: isBoolean,
  contentAnalyticsEnabled: isBoolean,
  includeNotes: isBoolean,
  notesDisclosureSeen: isBoolean,
  installId: (value) => typeof value === 'string' && value !== '',
  lastBackupAt: (value) => value === null || isTimestamp(value),
};

export function createDefaultSettings(installId: string): Settings {
  return {
    ageConfirmed: false,
    tempUnit: 'C',
    appearance: 'system',
    analyticsEnabled: true,
    contentAnalyticsEnabled: false,
    includeNotes: true,
    notesDisclosureSeen: false,
    installId,
    lastBackupAt: null,
  };
}

/**
 * One invalid field rejects all of `data`. A default for that field alone could turn analytics
 * back on without the age gate, which offers the opt-out, showing again.
 */
export function parseSettings(data: unknown): Settings | null {
  const isValid =
    isRecord(data) &&
    Object.entries(SETTING_VALIDATORS).every(([name, isValidValue]) => isValidValue(data[name]));
  return isValid ? (data as Settings) : null;
}

export function applySettingsPatch(settings: Settings, patch: Partial<Settings>): Settings {
  const next = { ...settings, ...patch };
  return next.analyticsEnabled ? next : { ...next, contentAnalyticsEnabled: false };
}
