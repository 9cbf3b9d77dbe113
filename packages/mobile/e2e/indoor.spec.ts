// Indoor surveys in the simulated building, from the plan to Survey Detail.
import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import { expect, test } from './support/fixtures';
import { createRotatedPhoto, PlanPage } from './support/PlanPage';

const SAMPLE_PLAN = readFileSync('dev/simulation/building/sample-plan.png');
const SAMPLE_PLAN_WIDTH_M = 26;

test('a room is surveyed on a grid, and is whole after a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    simulation: { timeRate: 0, daylightPeriod: 'afterDark' },
  });
  const plan = new PlanPage(phone, SAMPLE_PLAN_WIDTH_M);
  await plan.selectImage('Office.png', SAMPLE_PLAN);
  await plan.setScale([1, 17], [25, 17]);
  await plan.startSurvey('Light');

  await plan.addRoom('Store', [20, 11], [25, 16]);
  await phone.tapButton('Grid');
  await phone.tapButton(/^Quick/);
  for (let pointNumber = 1; pointNumber <= 9; pointNumber += 1) {
    await phone.tapButton(`Measure ${pointNumber}/9`);
    await plan.finishMeasurement();
  }
  await expect(phone.getText('Every point is measured')).toBeVisible();

  await phone.launchApp();
  await phone.tapButton('Recover');
  await phone.openTab('Archive');
  await phone.tapButton(/^Light, /);

  await expect(phone.getText('Target not met')).toBeVisible();
  await expect(phone.getText('Store · 9 spots')).toBeAttached();
  await expect(plan.getImage()).toBeAttached();
  await expect(phone.page.getByTestId('planBand').first()).toBeVisible();
});

test('a 48-megapixel photo is upright, takes spots at any zoom and is exported without metadata', async ({
  openPhone,
}) => {
  const phone = await openPhone({ simulation: { timeRate: 0 } });
  const plan = new PlanPage(phone, 12);
  await plan.selectImage(
    'photo.jpg',
    await createRotatedPhoto(phone.page, 8000, 6000)
  );
  await plan.setScale([1, 8], [11, 8]);
  await plan.startSurvey('Sound');

  await plan.measureAt([2, 3]);
  await plan.zoomIn();
  await plan.measureAt([7, 9]);
  await phone.tapButton('Stop & Save');
  const entries = Object.entries(unzipSync(await plan.exportZip()));
  const readEntry = (extension: string) =>
    Buffer.from(entries.find(([name]) => name.endsWith(extension))![1]);

  await expect(plan.getImage()).toHaveJSProperty('naturalWidth', 1920);
  await expect(plan.getImage()).toHaveJSProperty('naturalHeight', 2560);
  expect(readEntry('.jpg').includes('Exif')).toBe(false);
  const { data } = Papa.parse(readEntry('.csv').toString(), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  expect(data).toMatchObject([
    { plan_x_m: expect.closeTo(2, 0.5), plan_y_m: expect.closeTo(3, 0.5) },
    { plan_x_m: expect.closeTo(7, 0.5), plan_y_m: expect.closeTo(9, 0.5) },
  ]);
});

test('a PDF as the plan gets a message that says what to choose', async ({
  openPhone,
}) => {
  const phone = await openPhone({ simulation: { timeRate: 0 } });

  await new PlanPage(phone, 1).selectImage('plan.pdf', Buffer.from('%PDF-1.7'));

  await expect(phone.getText('For a PDF, take a screenshot')).toBeVisible();
});
