import { expect, test } from './support/fixtures';

/** Returns the share of the screen's height that is above the sheet. */
async function getMapShare(phone) {
  const handle = await phone.getControl('Show details').boundingBox();
  return handle.y / phone.page.viewportSize().height;
}

/** The sheet ignores the button until it has processed its own layout. */
async function lowerSheet(phone) {
  await expect(phone.getControl('Show details')).toBeInViewport();
  await phone.tapButton('Show more map');
}

test('the lowered sheets leave two thirds of the screen to the map', async ({
  openPhone,
}) => {
  const phone = await openPhone({ simulation: { timeRate: 0 } });

  await lowerSheet(phone);
  await expect.poll(() => getMapShare(phone)).toBeGreaterThan(2 / 3);
  await expect(phone.getLabelled('Legend')).toBeInViewport();

  await phone.startSurvey('Cellular');
  await lowerSheet(phone);
  await expect.poll(() => getMapShare(phone)).toBeGreaterThan(2 / 3);
  await expect(phone.getLabelled(/^Signal strength/)).toBeInViewport();
});

test('on a small phone, a chip chooses the signal type', async ({
  openPhone,
}) => {
  const phone = await openPhone({ simulation: { timeRate: 0 } });
  await phone.page.setViewportSize({ width: 360, height: 640 });

  await phone.tapButton('Signal type: Cellular');
  await phone.chooseOption('Sound');

  await expect(
    phone.getText('No readings yet — start a survey.')
  ).toBeVisible();
});
