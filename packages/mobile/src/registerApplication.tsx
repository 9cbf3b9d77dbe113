// Creates the services once, and registers the two ways in which the system
// runs the app: the root component and the recording service's headless task.
import type { ReactElement } from 'react';
import { Appearance, AppRegistry } from 'react-native';

import { App } from '../App';
import { name as applicationName } from '../app.json';
import type { Platform } from './platform/Platform';
import { createServices, type Services } from './services/createServices';
import type { SettingsStore, ThemePreference } from './stores/settingsStore';

/** Equal to TASK_KEY in HeadlessTask.kt. */
const HEADLESS_TASK_KEY = 'WavetrailRecording';

/** It needs no activity: Android keeps the night mode for the next one. */
function setNativeColorScheme(preference: ThemePreference): void {
  Appearance.setColorScheme(
    preference === 'system' ? 'unspecified' : preference
  );
}

/** Makes native dialogs and controls follow `themePreference`. */
function synchronizeNativeTheme(settingsStore: SettingsStore): void {
  setNativeColorScheme(settingsStore.getState().themePreference);
  settingsStore.subscribe(({ themePreference }, previousSettings) => {
    if (themePreference !== previousSettings.themePreference) {
      setNativeColorScheme(themePreference);
    }
  });
}

export function registerApplication(platform: Platform): Services {
  const services = createServices(platform);
  synchronizeNativeTheme(services.settingsStore);
  // App awaits startServices too, and shows a failure.
  services.startServices().catch(() => undefined);

  function Root(): ReactElement {
    return <App services={services} />;
  }

  // React Native runs a callback on every display frame during a task, so this
  // one ends after start-up. Recording continues on native events and tickers.
  async function runHeadlessTask(): Promise<void> {
    try {
      await services.startServices();
    } catch {
      // Nothing is being recorded, so the notification must not stay.
      await platform.foregroundService.stopService();
    }
  }

  AppRegistry.registerComponent(applicationName, () => Root);
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => runHeadlessTask);
  return services;
}
