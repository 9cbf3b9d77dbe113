import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

test('two taps give a report on the base map, with the figures of the screen', async ({
  openPhone,
  page,
}) => {
  const phone = await openPhone({ simulation: { timeRate: 0 } });
  await phone.recordSurvey('Cellular', 60);
  const meanLabel = await phone.getLabelled(/^Mean/).getAttribute('aria-label');

  await phone.tapButton('Share');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(/^Share report/),
  ]);
  await page.setContent(await readFile(await download.path(), 'utf8'));

  const openingPage = page.locator('.opening');
  await expect(openingPage).toContainText(meanLabel.replace(':', ''));
  await expect(openingPage.locator('image')).toBeVisible();
});
