import { expect, test } from './support/fixtures';

test('dragging the chart trims a survey, and the trim survives a relaunch', async ({
  openPhone,
}) => {
  const phone = await openPhone({ simulation: { timeRate: 0 } });
  await phone.recordSurvey('Cellular', 60);
  await phone.tapButton('More');
  await phone.tapButton('Trim start or end');
  await expect(phone.getText('Drag either end')).toBeVisible();
  const chart = phone.getLabelled(/^Chart of/);
  // Until onLayout fires, the SVG and the time axis have a width of 0.
  await expect(chart.locator('svg').first()).toBeVisible();
  const { x, y, width } = await chart.boundingBox();

  await phone.page.mouse.move(x + width - 5, y + 20);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width / 2, y + 20, { steps: 10 });
  await phone.page.mouse.up();
  await phone.tapButton('Trim');
  const title = await phone.getText(/^Cut \d+ readings\?$/).textContent();
  await phone.tapButton('Trim');
  await expect(phone.getText('Survey trimmed.')).toBeVisible();
  await phone.launchApp();
  await phone.openTab('Archive');

  const cutCount = Number(title.match(/\d+/));
  await expect(phone.getText(`· ${30 - cutCount} readings`)).toBeVisible();
});
