import { expect, test } from './support/fixtures';

const SIGNAL_CASES = [
  { label: 'Cellular', liveText: 'Serving cell', detailText: 'Serving cells' },
  {
    label: 'WiFi',
    liveText: /[1-9]\d* access points in range/,
    detailText: 'Access points per channel',
  },
  {
    label: 'Bluetooth',
    liveText: /[1-9]\d* devices heard/,
    detailText: /[1-9]\d* devices seen/,
  },
  { label: 'Sound', liveText: 'Conversation', detailText: 'Leq' },
];

for (const { label, liveText, detailText } of SIGNAL_CASES) {
  test(`a ${label} survey runs from start to replay`, async ({ openPhone }) => {
    const phone = await openPhone({
      simulation: { timeRate: 0, movement: 'cycle' },
    });
    await phone.startSurvey(label);
    await phone.advanceTime(40);
    await expect(phone.getText(liveText)).toBeVisible();

    await phone.tapButton('Stop & Save');
    await expect(phone.getText(detailText)).toBeVisible();
    const startBox = await phone.getOverlays('marker').boundingBox();
    await phone.chooseOption('4×');
    await phone.tapButton('Play replay');

    await expect
      .poll(() => phone.getOverlays('marker').boundingBox())
      .not.toEqual(startBox);
  });
}

test('an iPhone offers only Bluetooth and sound', async ({ openPhone }) => {
  const phone = await openPhone({
    simulation: { timeRate: 0, operatingSystem: 'ios' },
  });

  await phone.tapButton('Start Survey');

  await expect(phone.page.getByRole('radio', { disabled: true })).toHaveText(
    ['Cellular', 'WiFi', 'Light'].map(
      label => `${label}Not available on this device`
    )
  );
});
