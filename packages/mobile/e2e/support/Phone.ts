// One simulated phone: its page, and the controls of its simulation.
import { expect, type Page } from '@playwright/test';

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

  /** Screens under the current one stay mounted, so only visible matches count. */
  getControl(
    name: string | RegExp,
    role: Parameters<Page['getByRole']>[0] = 'button'
  ) {
    return this.page
      .getByRole(role, { name, exact: true })
      .filter({ visible: true })
      .last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getLabelled(label: string | RegExp) {
    return this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .first();
  }

  getOverlays(kind: 'polygon' | 'polyline' | 'marker') {
    return this.page.locator(`.map-${kind}:visible`);
  }

  /** A heat polygon's id is `zoomLevel/row/column`. */
  getHeatPolygons() {
    return this.page.locator('.map-polygon[data-id*="/"]:visible');
  }

  tapButton(name: string | RegExp) {
    return this.getControl(name).click();
  }

  chooseOption(name: string | RegExp) {
    return this.getControl(name, 'radio').click();
  }

  openTab(name: string) {
    return this.getControl(new RegExp(name), 'tab').click();
  }

  goBack() {
    return this.getControl(/back/i, 'link').click();
  }

  /** Starts on Map, and ends on Live Survey with the default interval of 2 s. */
  async startSurvey(signalLabel: string) {
    await this.tapButton('Start Survey');
    await this.chooseOption(new RegExp(`^${signalLabel}`));
    await this.tapButton('Start');
    await expect(this.getControl('Stop & Save')).toBeVisible();
  }

  /** Starts on Map, and ends on Survey Detail. */
  async recordSurvey(signalLabel: string, durationSec: number) {
    await this.startSurvey(signalLabel);
    await this.advanceTime(durationSec);
    await this.tapButton('Stop & Save');
    await expect(this.getControl('Share')).toBeVisible();
  }

  async measurePoint() {
    await this.tapButton('Mark spot');
    await expect(this.getText('Hold still')).toBeVisible();
    await this.advanceTime(4);
    await expect(this.getControl('Mark spot')).toBeVisible();
  }

  /** Starts on Archive. */
  async importFile(name: string, buffer: Buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapButton('Import file');
    await (
      await chooser
    ).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  /** If the app is running, this kills it first. Stored data is kept. */
  async launchApp() {
    await this.page.goto('/');
    await this.page.waitForFunction(() => 'simulation' in window);
  }
}
