// Drives an indoor survey on an image, by positions in metres.
import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import type { Phone } from './Phone';

type Position = [xM: number, yM: number];

/**
 * One check compares two frames, but the camera starts to move several frames
 * after a layout change.
 */
const STABILITY_CHECK_COUNT = 6;

/** A JPEG APP1 segment with one tag: orientation 6, a quarter turn clockwise. */
const ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex'
);

export async function createRotatedPhoto(
  page: Page,
  width: number,
  height: number
) {
  const dataUri = await page.evaluate(
    size =>
      Object.assign(document.createElement('canvas'), size).toDataURL(
        'image/jpeg'
      ),
    { width, height }
  );
  const jpeg = Buffer.from(dataUri.split(',')[1], 'base64');
  return Buffer.concat([
    jpeg.subarray(0, 2),
    ROTATION_SEGMENT,
    jpeg.subarray(2),
  ]);
}

export class PlanPage {
  constructor(
    private readonly phone: Phone,
    private readonly imageWidthM: number
  ) {}

  getImage() {
    return this.phone.getLabelled(/^Floor plan:/).locator('img');
  }

  /** Starts on Map. */
  async selectImage(name: string, buffer: Buffer) {
    await this.phone.tapButton('Start Survey');
    await this.phone.chooseOption('Indoors');
    const chooser = this.phone.page.waitForEvent('filechooser');
    await this.phone.tapButton('Choose a picture');
    await (
      await chooser
    ).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  async tapAt([xM, yM]: Position) {
    const { x, y, width } = await this.getImageBox();
    const ptPerM = width / this.imageWidthM;
    await this.phone.page.mouse.click(x + xM * ptPerM, y + yM * ptPerM);
  }

  /** `start` and `end` are at the same height. */
  async setScale(start: Position, end: Position) {
    await this.tapAt(start);
    await this.tapAt(end);
    await this.phone.tapButton('Enter the distance');
    await this.phone
      .getLabelled('Distance (m)')
      .fill(String(end[0] - start[0]));
    await this.phone.tapButton('Use this plan');
  }

  async startSurvey(signalLabel: string) {
    await this.phone.chooseOption(new RegExp(`^${signalLabel}`));
    await this.phone.tapButton('Start');
    await expect(this.phone.getText('Tap where you stand')).toBeVisible();
  }

  async addRoom(name: string, corner: Position, oppositeCorner: Position) {
    await this.phone.tapButton('Add room');
    await this.tapAt(corner);
    await this.tapAt(oppositeCorner);
    await this.phone.getLabelled('Room name').fill(name);
    await this.phone.tapButton('Save');
  }

  async measureAt(position: Position, durationSec?: number) {
    await this.tapAt(position);
    await this.finishMeasurement(durationSec);
  }

  async finishMeasurement(durationSec = 4) {
    await expect(this.phone.getControl('Cancel')).toBeVisible();
    await this.phone.advanceTime(durationSec);
    await expect(this.phone.getControl('Cancel')).toBeHidden();
  }

  /** Spreads two fingers from the image's centre. */
  async zoomIn() {
    const { page } = this.phone;
    const { x, y, width, height } = await this.getImageBox();
    const session = await page.context().newCDPSession(page);
    for (let offsetPt = 20; offsetPt <= 100; offsetPt += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: offsetPt === 20 ? 'touchStart' : 'touchMove',
        touchPoints: [-offsetPt, offsetPt].map(offset => ({
          x: x + width / 2 + offset,
          y: y + height / 2,
        })),
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    expect((await this.getImageBox()).width).toBeGreaterThan(1.5 * width);
  }

  /** Starts on Survey Detail. */
  async exportZip() {
    const download = this.phone.page.waitForEvent('download');
    await this.phone.tapButton('Share');
    await this.phone.tapButton(/^Share ZIP/);
    return readFileSync(await (await download).path());
  }

  /** Waits for the camera's animation to end. */
  private async getImageBox() {
    const image = (await this.getImage().elementHandle())!;
    for (let index = 0; index < STABILITY_CHECK_COUNT; index += 1) {
      await image.waitForElementState('stable');
    }
    return (await image.boundingBox())!;
  }
}
