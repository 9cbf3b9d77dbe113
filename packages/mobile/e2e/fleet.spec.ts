import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { range, sum } from 'd3-array';

import { REQUIRED_COLUMNS } from '../src/services/surveyFile/columns';
import { expect, test } from './support/fixtures';

async function openSignedUpPhone(openPhone, displayName, carrierIndex) {
  const phone = await openPhone({
    simulation: { timeRate: 0, carrierIndex },
    settings: { hasCompletedOnboarding: false },
  });
  await phone.tapButton('Create account');
  await phone.getLabelled('Your name').fill(displayName);
  await phone.getLabelled('E-mail').fill(`${randomUUID()}@example.com`);
  await phone.getLabelled('Password').fill(randomUUID());
  await phone.tapButton('Create account');
  await phone.openTab('Fleet');
  return phone;
}

async function readCode(phone, name) {
  const label = await phone
    .getLabelled(new RegExp(`^${name}: `))
    .getAttribute('aria-label');
  return label.replace(`${name}: `, '');
}

async function recordAndUploadSurvey(phone) {
  await phone.openTab('Map');
  await phone.recordSurvey('Cellular', 30);
  await phone.tapButton('Upload to fleet');
  await phone.tapButton('Upload');
  await expect(phone.getText(/^Uploaded$/)).toBeVisible();
  await phone.goBack();
}

/** Ada owns the fleet. She and Ben each upload a survey on their own carrier. */
async function createFleetWithUploads(openPhone) {
  const owner = await openSignedUpPhone(openPhone, 'Ada', 0);
  await owner.getLabelled('Fleet name').fill('Harbour crew');
  await owner.tapButton('Create fleet');

  const member = await openSignedUpPhone(openPhone, 'Ben', 1);
  await member.chooseOption(/^Join/);
  await member.getLabelled('Token').fill(await readCode(owner, 'Token'));
  await member.getLabelled('PIN').fill(await readCode(owner, 'PIN'));
  await member.tapButton('Join fleet');
  await expect(member.getText('2 of 50 members')).toBeVisible();

  await recordAndUploadSurvey(member);
  await recordAndUploadSurvey(owner);
  await owner.openTab('Fleet');
  return { owner, member };
}

async function exportHeatCells(phone) {
  const download = phone.page.waitForEvent('download');
  await phone.tapButton('Export squares');
  await phone.tapButton('Export');
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}

/** Returns a survey far from the town, on Northlink's code under another name. */
function createRenamedCarrierCsv(carrier, readingCount) {
  const rows = range(readingCount).map(
    index =>
      `1,${new Date(Date.UTC(2026, 0, 1, 0, 0, index)).toISOString()},48,2,5,cellular,-90,dBm,${carrier},LTE,1,-90,,,,,001,01`
  );
  return Buffer.from([`${REQUIRED_COLUMNS},mcc,mnc`, ...rows].join('\n'));
}

test('the Fleet layer filters by the name that this phone has for a carrier', async ({
  openPhone,
}) => {
  const { owner } = await createFleetWithUploads(openPhone);
  await owner.openTab('Archive');
  await owner.importFile(
    'abroad.csv',
    createRenamedCarrierCsv('NL Mobile', 40)
  );
  await owner.tapButton('Done');
  await owner.openTab('Fleet');
  await owner.tapButton('Show on map');

  await owner.tapButton(/^NL Mobile covers/);

  await expect(owner.getControl('Carrier: NL Mobile')).toBeVisible();
  await expect(owner.getHeatPolygons()).not.toHaveCount(0);
});

test('a lead sees who covered what, and exports it', async ({ openPhone }) => {
  const { owner } = await createFleetWithUploads(openPhone);
  await expect(owner.getText(/30 readings in the last 30/)).toBeVisible();

  await owner.tapButton(/Ben.*15 readings/);
  await expect(owner.getText(/covers \d+% of \d+ squares?$/)).toBeVisible();
  await expect(owner.getHeatPolygons()).not.toHaveCount(0);
  await owner.goBack();

  await owner.tapButton('Member: Everyone');
  await owner.chooseOption(/^Ben/);
  const { features } = await exportHeatCells(owner);
  expect(sum(features, ({ properties }) => properties.sample_count)).toBe(15);
  await owner.goBack();

  await owner.tapButton('Show on map');
  await expect(owner.getControl('Fleet', 'radio')).toBeChecked();
  await expect(owner.getControl('Member: Ben')).toBeVisible();
  await expect(owner.getHeatPolygons()).not.toHaveCount(0);
});

test('a member leaves, and withdraws their upload afterwards', async ({
  openPhone,
}) => {
  const { owner, member } = await createFleetWithUploads(openPhone);
  await member.openTab('Fleet');
  await member.tapButton('Leave');
  await member.tapButton(/^Leave and keep my uploads/);

  await member.tapButton(/^Uploads in former fleets/);
  await member.tapButton(/^Withdraw “/);
  await member.tapButton('Withdraw');
  await expect(member.getText('All withdrawn')).toBeVisible();

  await owner.openTab('Map');
  await owner.openTab('Fleet');
  await expect(owner.getText(/15 readings in the last 30/)).toBeVisible();
});
