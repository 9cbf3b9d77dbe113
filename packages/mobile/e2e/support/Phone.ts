// One simulated phone: its page, and the controls of its simulation.
import type { Page } from '@playwright/test';

import '../../dev/preview/SimulationHandle';
import type { SimulationSettings } from '../../dev/simulation/simulationStore';

export class Phone {
  constructor(readonly page: Page) {}

  updateSimulation(settings: Partial<SimulationSettings>) {
    return this.page.evaluate(
      value => window.simulation.updateSettings(value),
      settings
    );
  }

  /** Resolves when the app has handled every tick in `durationSec`. */
  advanceTime(durationSec: number) {
    return this.page.evaluate(
      value => window.simulation.advanceTime(value),
      durationSec
    );
  }

  getReplayProgress() {
    return this.page.evaluate(() => window.simulation.getReplayProgress());
  }

  getNotification() {
    return this.page.evaluate(() => window.simulation.getNotification());
  }

  pressNotificationStop() {
    return this.page.evaluate(() => window.simulation.pressNotificationStop());
  }

  /** If the app is running, this kills it first. Stored data is kept. */
  async launchApp() {
    await this.page.goto('/');
    await this.page.waitForFunction(() => 'simulation' in window);
  }
}
