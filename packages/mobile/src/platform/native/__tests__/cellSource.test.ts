import { createTestPlatform } from '../../../../test/createTestPlatform';
import { createCellSource } from '../cellSource';
import NativeCell from '../specs/NativeCellAndroid';

jest.mock('../specs/NativeCellAndroid', () => ({
  hasModem: jest.fn(),
  requestCells: jest.fn(),
  getSubscriptionState: jest.fn(),
}));
jest.useFakeTimers();

const { clock } = createTestPlatform();

function mockSubscriptionState(changes = {}) {
  NativeCell.getSubscriptionState.mockResolvedValue({
    isSimReady: true,
    isAirplaneModeOn: false,
    voiceServiceState: 'inService',
    isCellularRegistered: null,
    ...changes,
  });
}

beforeEach(() => {
  NativeCell.hasModem.mockReturnValue(true);
  mockSubscriptionState();
});

test('is null on a device without a modem', () => {
  NativeCell.hasModem.mockReturnValue(false);
  expect(createCellSource(clock)).toBeNull();
});

test('combines the cells with the subscription state', async () => {
  const cells = [{ networkType: 'LTE', rsrp: -95 }];
  NativeCell.requestCells.mockResolvedValue(cells);
  expect(await createCellSource(clock).readModemReport()).toEqual({
    isSimReady: true,
    serviceState: 'inService',
    cells,
  });
});

test('rejects on a modem error while in service', async () => {
  NativeCell.requestCells.mockRejectedValue(new Error('errorCode 2'));
  await expect(createCellSource(clock).readModemReport()).rejects.toThrow(
    'errorCode 2'
  );
});

test.each([
  { voiceServiceState: 'powerOff' },
  { voiceServiceState: 'outOfService' },
  { isSimReady: false },
])('a modem error with %j gives a report without cells', async state => {
  NativeCell.requestCells.mockRejectedValue(new Error('errorCode 2'));
  mockSubscriptionState(state);
  const report = await createCellSource(clock).readModemReport();
  expect(report.cells).toEqual([]);
});

test.each([
  [
    'a data-only SIM',
    'inService',
    { voiceServiceState: 'outOfService', isCellularRegistered: true },
  ],
  [
    'WiFi calling without coverage',
    'outOfService',
    { isCellularRegistered: false },
  ],
  [
    'WiFi calling in airplane mode',
    'powerOff',
    { isCellularRegistered: false, isAirplaneModeOn: true },
  ],
])('the service state of %s is %s', async (_name, expected, state) => {
  NativeCell.requestCells.mockResolvedValue([]);
  mockSubscriptionState(state);
  const report = await createCellSource(clock).readModemReport();
  expect(report.serviceState).toBe(expected);
});

test('rejects when the modem never answers', async () => {
  NativeCell.requestCells.mockReturnValue(new Promise(() => {}));
  const report = createCellSource(clock).readModemReport();
  jest.runAllTimers();
  await expect(report).rejects.toThrow('timed out');
});
