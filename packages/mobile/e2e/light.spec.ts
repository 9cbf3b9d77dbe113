import { expect, test } from './support/fixtures';

test('a ride after dark finds the unlit path segment', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    simulation: { timeRate: 0, daylightPeriod: 'afterDark', movement: 'cycle' },
  });

  await phone.recordSurvey('Light', 90);

  await expect(phone.getText('1 stretch falls short')).toBeVisible();
  await expect(phone.getControl(/^Too dark .* 1[4-8]\d m$/)).toBeVisible();
});

test('point measurements of 400, 500 and 600 lx with no fix meet the office target', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    simulation: { timeRate: 0, faults: ['noGpsFix'] },
  });
  await phone.startSurvey('Light');

  for (const luxOverride of [400, 500, 600]) {
    await phone.updateSimulation({ luxOverride });
    await phone.advanceTime(2);
    await phone.measurePoint();
  }
  await phone.tapButton('Stop & Save');

  await expect(phone.getLabelled('Mean (lx): 500')).toBeVisible();
  await expect(phone.getLabelled('U0 (min ÷ mean): 0.80')).toBeVisible();
  await expect(
    phone.getText(/^Target met: .*Office or classroom/)
  ).toBeVisible();
});
