// The `openPhone` fixture. Each call opens the app on a new phone, and a page
// error or console error on any of them fails the test.
import {
  test as base,
  expect,
  type BrowserContext,
  type ConsoleMessage,
} from '@playwright/test';

import {
  SIMULATION_STORAGE_KEY,
  type SimulationSettings,
} from '../../dev/simulation/simulationStore';
import type { Settings } from '../../src/stores/settingsStore';
import { Phone } from './Phone';

interface PhoneOptions {
  simulation?: Partial<SimulationSettings>;
  /** `hasCompletedOnboarding` defaults to true. */
  settings?: Partial<Settings>;
}

interface Fixtures {
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

/** Runs in the page. Writes each absent store in zustand's persist format. */
function seedStores(statesByKey: Record<string, object>) {
  for (const [key, state] of Object.entries(statesByKey)) {
    if (localStorage.getItem(key) === null) {
      localStorage.setItem(key, JSON.stringify({ state, version: 0 }));
    }
  }
}

/** Chromium logs each 4xx response, such as the one to a wrong password. */
function isApiClientError(message: ConsoleMessage) {
  return (
    message.location().url.includes('/api/') &&
    /status of 4\d\d/.test(message.text())
  );
}

export const test = base.extend<Fixtures>({
  openPhone: async ({ playwright }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await use(async ({ simulation = {}, settings } = {}) => {
      // A temporary profile, because SQLite commits are many times slower in
      // the private window that browser.newContext opens.
      const context = await playwright.chromium.launchPersistentContext('');
      contexts.push(context);
      const [page] = context.pages();
      await page.addInitScript(seedStores, {
        [SIMULATION_STORAGE_KEY]: simulation,
        settings: { hasCompletedOnboarding: true, ...settings },
      });
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error' && !isApiClientError(message)) {
          errors.push(message.text());
        }
      });
      const phone = new Phone(page);
      await phone.launchApp();
      return phone;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'page errors and console errors').toEqual([]);
  },
});

export { expect };
