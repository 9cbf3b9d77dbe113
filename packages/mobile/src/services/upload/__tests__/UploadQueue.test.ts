import { FakeApi } from '../../../../test/fakeApi/FakeApi';
import { listFleetReadings } from '../../../../test/fakeApi/state';
import {
  createCellularReadings,
  deferNextResponse,
  flushTasks,
  getUserId,
  installFakeTimers,
  joinFleetOf,
  launchMemberPhone,
  launchOwnerPhone,
  relaunchPhone,
  signIn,
  signUp,
} from '../../../../test/fakeApi/testPhone';
import { storeSurvey } from '../../../../test/storage';
import { SurveyArchive } from '../../archive/SurveyArchive';
import { findSurvey } from '../../database/surveys';
import { UPLOAD_PAGE_SIZE } from '../advanceUpload';

installFakeTimers();

let api;
let owner;
let phone;
beforeEach(async () => {
  api = new FakeApi();
  owner = await launchOwnerPhone(api);
  phone = await launchMemberPhone(api, owner);
});

const getItems = () => phone.uploadQueueStore.getState().items;
const countFleetReadings = () =>
  api.state.fleets.flatMap(listFleetReadings).length;
const listRequestSizes = () =>
  api.requests
    .filter(({ path }) => path.endsWith('/readings'))
    .map(({ body }) => body.readings.length);
const runRetries = () => jest.advanceTimersByTimeAsync(600_000);

async function uploadSurvey(readingCount = 10) {
  const survey = await storeSurvey(
    phone.database,
    createCellularReadings(readingCount)
  );
  await phone.uploadQueue.enqueueUpload(survey.id);
  await flushTasks();
  return survey;
}

test('a finished upload marks its survey', async () => {
  const { id } = await uploadSurvey();
  expect((await findSurvey(phone.database, id)).fleetUploadedAt).not.toBeNull();
});

test('a finished upload leaves the queue', async () => {
  await uploadSurvey();
  expect(getItems()).toEqual([]);
});

test.each(['surveysChanged', 'heatChanged'])(
  'a finished upload emits %s',
  async eventName => {
    const listener = jest.fn();
    phone.events.on(eventName, listener);
    await uploadSurvey();
    expect(listener).toHaveBeenCalledTimes(1);
  }
);

test('a double tap sends the survey once', async () => {
  const { id } = await storeSurvey(phone.database, createCellularReadings(10));
  phone.uploadQueue.enqueueUpload(id);
  phone.uploadQueue.enqueueUpload(id);
  await flushTasks();
  expect(listRequestSizes()).toEqual([10]);
});

test('a timeout after the server commits leaves 10 readings, not 20', async () => {
  api.failNextRequest('timeoutAfterCommit');
  await uploadSurvey(10);
  await runRetries();

  expect(listRequestSizes()).toEqual([10, 10]);
  expect(countFleetReadings()).toBe(10);
});

test('continues after a kill from the last confirmed request', async () => {
  const releaseResponse = deferNextResponse(api, phone);
  await uploadSurvey(2 * UPLOAD_PAGE_SIZE + 1);
  api.failNextRequest('timeout');
  releaseResponse();
  await flushTasks();
  expect(getItems()).toMatchObject([
    { status: 'uploading', processedReadingCount: UPLOAD_PAGE_SIZE },
  ]);

  await relaunchPhone(api, phone);
  expect(listRequestSizes()).toEqual([UPLOAD_PAGE_SIZE, UPLOAD_PAGE_SIZE, 1]);
});

test('backs off from 5 s to 5 min', async () => {
  const attemptTimes = [];
  phone.network.fetch.mockImplementation(async () => {
    attemptTimes.push(Date.now());
    throw new TypeError('Network request failed');
  });
  await uploadSurvey();
  await jest.advanceTimersByTimeAsync(1_000_000);

  const delaysSec = attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delaysSec).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
});

test('waits for the Retry-After of a 429', async () => {
  api.failNextRequest('rateLimited');
  await uploadSurvey();
  await jest.advanceTimersByTimeAsync(59_000);
  expect(countFleetReadings()).toBe(0);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(countFleetReadings()).toBe(10);
});

test('one upload that the server fails on does not block the next', async () => {
  api.failNextRequest('internalError');
  await uploadSurvey(3);
  await uploadSurvey(4);
  expect(listRequestSizes()).toEqual([4, 3]);
});

test('stops on a permanent error', async () => {
  await owner.fleetOwnerService.removeMember(getUserId(phone));
  await uploadSurvey();
  await runRetries();

  expect(listRequestSizes()).toHaveLength(1);
  expect(getItems()).toMatchObject([
    { status: 'failed', errorMessage: 'You are not a member of this fleet.' },
  ]);
});

test('an upload that the server rejected offers a retry', async () => {
  api.failNextRequest('invalidRequest');
  await uploadSurvey();
  expect(getItems()).toMatchObject([{ status: 'failed', canRetry: true }]);
});

test('the user can retry a rejected upload', async () => {
  api.failNextRequest('invalidRequest');
  const { id } = await uploadSurvey();
  await phone.uploadQueue.retryUpload(id);
  await flushTasks();
  expect(countFleetReadings()).toBe(10);
});

test('a 401 keeps the upload until the user signs in again', async () => {
  api.expireSessions();
  await uploadSurvey();
  expect(getItems()).toMatchObject([{ status: 'awaitingSignIn' }]);

  await signIn(await relaunchPhone(api, phone), 'Member');
  expect(countFleetReadings()).toBe(10);
});

test('never sends an upload as another member of the same fleet', async () => {
  api.failNextRequest('invalidSession');
  await uploadSurvey();
  await signIn(phone, 'Owner');
  await runRetries();

  expect(countFleetReadings()).toBe(0);
  expect(getItems()).toEqual([]);
});

describe('an upload queued offline', () => {
  let survey;
  beforeEach(async () => {
    api.isOffline = true;
    survey = await uploadSurvey();
    api.isOffline = false;
  });

  test('shows why it waits and until when', () => {
    expect(getItems()).toMatchObject([
      {
        surveyName: 'Harbour walk',
        status: 'awaitingRetry',
        errorMessage: expect.stringContaining('Can’t reach the server'),
        nextAttemptAt: expect.any(Number),
      },
    ]);
  });

  test('is sent as soon as the network returns', async () => {
    phone.network.reconnectListeners.emit();
    await flushTasks();
    expect(countFleetReadings()).toBe(10);
  });

  test.each([
    ['cancelling it', () => phone.uploadQueue.cancelUpload(survey.id)],
    ['clearing local data', () => phone.clearSharingData()],
    [
      'deleting its survey',
      () => new SurveyArchive(phone.context).deleteSurveys([survey.id]),
    ],
  ])('is dropped by %s', async (_description, dropUpload) => {
    await dropUpload();
    await flushTasks();
    expect(getItems()).toEqual([]);
    await runRetries();
    expect(countFleetReadings()).toBe(0);
  });

  test('is not sent by the next account on the phone', async () => {
    await phone.accountService.signOut();
    await signUp(phone, 'Grace');
    await joinFleetOf(phone, owner);
    await runRetries();
    expect(countFleetReadings()).toBe(0);
  });

  test('is not sent to a fleet that the user joins later', async () => {
    await phone.fleetService.leaveFleet();
    await phone.fleetService.createFleet({ name: 'South crew' });
    await runRetries();

    expect(countFleetReadings()).toBe(0);
    expect(getItems()).toMatchObject([{ status: 'failed' }]);
  });
});
