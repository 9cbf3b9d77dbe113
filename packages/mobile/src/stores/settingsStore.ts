// The user's settings, persisted in the key-value store.
import type { ValueRange } from '@wavetrail/shared';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../platform/Storage';
import { createPersistedStore } from './createPersistedStore';

export const SURVEY_INTERVAL_RANGE_SEC: ValueRange = { min: 1, max: 60 };
export const BACKGROUND_INTERVAL_RANGE_SEC: ValueRange = { min: 10, max: 300 };

export type ThemePreference = 'system' | 'light' | 'dark';
export type DistanceUnit = 'metric' | 'imperial';
export type LightUnit = 'lux' | 'footCandle';

export interface Settings {
  hasCompletedOnboarding: boolean;
  themePreference: ThemePreference;
  distanceUnit: DistanceUnit;
  lightUnit: LightUnit;
  /** The interval of the last survey, which the next one starts from. */
  surveyIntervalSec: number;
  isBackgroundLoggingEnabled: boolean;
  backgroundIntervalSec: number;
  distanceFilterM: number;
  /** If false, every active SIM is recorded. */
  isDataSimOnly: boolean;
  isCommunityContributionEnabled: boolean;
  /** Multiplies the light sensor's value. Null until calibrated. */
  lightCalibrationFactor: number | null;
  /** Replaces SoundSource.defaultOffsetDb. Null until calibrated. */
  soundCalibrationOffsetDb: number | null;
}

const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  themePreference: 'system',
  distanceUnit: 'metric',
  lightUnit: 'lux',
  surveyIntervalSec: 2,
  isBackgroundLoggingEnabled: false,
  backgroundIntervalSec: 30,
  distanceFilterM: 25,
  isDataSimOnly: false,
  isCommunityContributionEnabled: false,
  lightCalibrationFactor: null,
  soundCalibrationOffsetDb: null,
};

export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(storage: KeyValueStore): SettingsStore {
  return createPersistedStore(storage, 'settings', DEFAULT_SETTINGS);
}
