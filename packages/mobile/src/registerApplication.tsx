// Creates the services once, and registers the two ways in which the system
// runs the app: the root component and the recording service's headless task.
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '../App';
import { name as applicationName } from '../app.json';
import type { Platform } from './platform/Platform';
import { createServices } from './services/createServices';

/** Equal to TASK_KEY in HeadlessTask.kt. */
const HEADLESS_TASK_KEY = 'WavetrailRecording';

export function registerApplication(platform: Platform): void {
  const services = createServices(platform);
  // App awaits startServices too, and shows a failure.
  services.startServices().catch(() => undefined);

  function Root(): ReactElement {
    return <App services={services} />;
  }

  async function runHeadlessTask(): Promise<void> {
    try {
      await services.startServices();
    } catch {
      // Nothing is being recorded, so the notification must not stay.
      return platform.foregroundService.stopService();
    }
    // Without a visible activity, timers run only while a task is pending.
    // The service finishes the task when it stops.
    return new Promise(() => undefined);
  }

  AppRegistry.registerComponent(applicationName, () => Root);
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => runHeadlessTask);
}
