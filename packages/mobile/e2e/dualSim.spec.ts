import { expect, test } from './support/fixtures';

test('a drive with two SIMs shows each carrier, live and in replay', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    simulation: { timeRate: 0, secondCarrierIndex: 1 },
  });
  await phone.startSurvey('Cellular');
  await phone.advanceTime(20);

  await phone.tapButton(/^SIM 2 · Skylark/);

  await expect(phone.getText(/^Skylark · .+ · Cell ID \d+/)).toBeVisible();
  await expect(
    phone.getLabelled(/^Chart of Signal strength with 10 points/)
  ).toBeVisible();

  await phone.tapButton('Stop & Save');
  await expect(phone.getControl('Share')).toBeVisible();
  await phone.chooseOption(/^SIM 2 · Skylark/);
  await phone.tapButton('Show details');
  await phone.tapButton(/^Cell at/);

  await expect(phone.getText('001-02')).toBeVisible();
  await expect(phone.getText('Neighbour cells')).toBeVisible();
});

test('a small phone shows the whole live chart beside both SIMs', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    simulation: { timeRate: 0, secondCarrierIndex: 1 },
  });
  await phone.page.setViewportSize({ width: 360, height: 640 });

  await phone.startSurvey('Cellular');
  await phone.advanceTime(4);

  await expect(phone.getLabelled(/^Chart of/)).toBeInViewport({ ratio: 1 });
});
