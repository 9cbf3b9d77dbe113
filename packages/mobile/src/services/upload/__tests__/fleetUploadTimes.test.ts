import { FakeApi } from '../../../../test/fakeApi/FakeApi';
import {
  createCellularReadings,
  deferNextResponse,
  flushTasks,
  installFakeTimers,
  launchMemberPhone,
  launchOwnerPhone,
  signIn,
} from '../../../../test/fakeApi/testPhone';
import { storeSurvey } from '../../../../test/storage';
import { findSurvey } from '../../database/surveys';

installFakeTimers();

let api;
let owner;
let member;
let survey;
beforeEach(async () => {
  api = new FakeApi();
  owner = await launchOwnerPhone(api);
  member = await launchMemberPhone(api, owner);
  survey = await uploadSurvey(member);
});

async function uploadSurvey(phone, overrides) {
  const storedSurvey = await storeSurvey(
    phone.database,
    createCellularReadings(3),
    overrides
  );
  await phone.uploadQueue.enqueueUpload(storedSurvey.id);
  await flushTasks();
  return storedSurvey;
}

async function getUploadTime({ id } = survey) {
  await flushTasks();
  return (await findSurvey(member.database, id)).fleetUploadedAt;
}

async function withdrawMemberUpload() {
  const uploads = await owner.fleetUploadService.listUploads();
  await owner.fleetUploadService.withdrawUpload(uploads.at(-1));
}

const enterForeground = () => member.platform.device.foregroundListeners.emit();

test.each([
  ['withdraws the upload', withdrawMemberUpload],
  ['deletes the fleet', () => owner.fleetService.deleteFleet()],
])('is cleared after the owner %s', async (_description, deleteUpload) => {
  await deleteUpload();
  enterForeground();
  expect(await getUploadTime()).toBeNull();
});

test('is not kept by an upload of the same survey by another member', async () => {
  await uploadSurvey(owner, { id: survey.id });
  await withdrawMemberUpload();
  enterForeground();
  expect(await getUploadTime()).toBeNull();
});

test.each([false, true])(
  'is unchanged by a refresh with isOffline %s',
  async isOffline => {
    const expectedTime = await getUploadTime();
    api.isOffline = isOffline;
    enterForeground();
    expect(await getUploadTime()).toBe(expectedTime);
  }
);

test('is restored after signing out and in again', async () => {
  await member.accountService.signOut();
  await flushTasks();
  await signIn(member, 'Member');
  expect(await getUploadTime()).not.toBeNull();
});

test('is not cleared by a list that was requested before the upload', async () => {
  const releaseResponse = deferNextResponse(api, member);
  member.fleetUploadService.refreshUploadTimes();
  await flushTasks();
  const laterSurvey = await uploadSurvey(member);
  releaseResponse();
  expect(await getUploadTime(laterSurvey)).not.toBeNull();
});
