import { expect, test } from './support/fixtures';

const simulation = { timeRate: 0 };

test('a fresh install shows the empty map and the empty archive', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    simulation,
    settings: { hasCompletedOnboarding: false },
  });

  await phone.tapButton('Continue on this device only');

  await expect(
    phone.getText(
      'No readings yet — start a survey or enable background logging.'
    )
  ).toBeVisible();
  await phone.openTab('Archive');
  await expect(phone.getText('No surveys saved.')).toBeVisible();
});

test('a one-minute walk shows 30 chart points, the path and the serving cell', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    simulation: { ...simulation, movement: 'walk' },
  });
  await phone.startSurvey('Cellular');

  await phone.advanceTime(60);

  await expect(
    phone.getLabelled('Chart of Signal strength with 30 points')
  ).toBeVisible();
  await expect(
    phone.getLabelled(/^Signal strength.*: −\d+ dBm$/)
  ).toBeVisible();
  await expect(phone.getText(/Northlink · .+ · Cell ID \d+/)).toBeVisible();
  await expect(phone.getOverlays('polyline')).not.toHaveCount(0);
});

test('Stop & Save lists the survey with its type, duration and count', async ({
  openPhone,
}) => {
  const phone = await openPhone({ simulation });
  await phone.recordSurvey('Cellular', 60);

  await phone.goBack();
  await phone.openTab('Archive');

  await expect(phone.getText('Cellular · 1 min · 30 readings')).toBeVisible();
});

test('a snapshot appears in Archive while the survey continues', async ({
  openPhone,
}) => {
  const phone = await openPhone({ simulation });
  await phone.startSurvey('Cellular');
  await phone.advanceTime(20);

  await phone.tapButton('Save snapshot');
  await phone.tapButton('Back to the map');
  await phone.openTab('Archive');
  await phone.advanceTime(10);

  await expect(phone.getText('10 readings')).toBeVisible();
  await phone.openTab('Map');
  await phone.tapButton('Back to survey');
  await expect(phone.getLabelled('Readings: 15')).toBeVisible();
});

test('the heatmap survives a relaunch', async ({ openPhone }) => {
  const phone = await openPhone({ simulation });
  await phone.recordSurvey('Cellular', 40);

  await phone.launchApp();

  await expect.poll(() => phone.getHeatPolygons().count()).toBeGreaterThan(3);
});

test('a killed survey is recovered with all its readings', async ({
  openPhone,
}) => {
  const phone = await openPhone({ simulation });
  await phone.startSurvey('Cellular');
  await phone.advanceTime(20);

  await phone.launchApp();
  await phone.tapButton('Recover');

  await phone.openTab('Archive');
  await expect(phone.getText('10 readings')).toBeVisible();
});

test('background logging finds the dead zone, and its row outlines it', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    simulation,
    settings: { backgroundIntervalSec: 10 },
  });
  await phone.getControl('Background logging', 'switch').click();
  await expect.poll(() => phone.getNotification()).not.toBeNull();
  await phone.advanceTime(140);

  await phone.tapButton('Show all readings');
  await phone.tapButton('Show details');
  await phone.tapButton(/no service for about/i);

  await expect(
    phone.getControl(/no service for about/i, 'heading')
  ).toBeVisible();
  await expect(phone.getOverlays('polyline')).not.toHaveCount(0);
});
