import { randomUUID } from 'node:crypto';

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

test('two phones create, join, upload and see the combined heatmap', async ({
  openPhone,
}) => {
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
  await owner.tapButton(/Ben · 15 readings/);

  await expect(owner.getControl('Fleet', 'radio')).toBeChecked();
  await expect(owner.getHeatPolygons()).not.toHaveCount(0);
  await expect(
    owner.getText(/Compared on the \d+ cells they have in common/)
  ).toBeVisible();
});
