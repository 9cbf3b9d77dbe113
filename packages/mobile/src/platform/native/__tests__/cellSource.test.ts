import { createCellSource } from '../cellSource';
import NativeCell from '../specs/NativeCellAndroid';

jest.mock('../specs/NativeCellAndroid', () => ({
  hasModem: jest.fn(),
  requestCells: jest.fn(),
  getSubscriptionState: jest.fn(),
}));
jest.useFakeTimers();

const IN_SERVICE = { isSimReady: true, serviceState: 'inService' };

beforeEach(() => {
  NativeCell.hasModem.mockReturnValue(true);
  NativeCell.getSubscriptionState.mockResolvedValue(IN_SERVICE);
});

test('is null on a device without a modem', () => {
  NativeCell.hasModem.mockReturnValue(false);
  expect(createCellSource()).toBeNull();
});

test('combines the cells with the subscription state', async () => {
  const cells = [{ networkType: 'LTE', rsrp: -95 }];
  NativeCell.requestCells.mockResolvedValue(cells);
  expect(await createCellSource().readModemReport()).toEqual({
    ...IN_SERVICE,
    cells,
  });
});

test('rejects on a modem error while in service', async () => {
  NativeCell.requestCells.mockRejectedValue(new Error('errorCode 2'));
  await expect(createCellSource().readModemReport()).rejects.toThrow(
    'errorCode 2'
  );
});

test.each([
  { isSimReady: true, serviceState: 'powerOff' },
  { isSimReady: true, serviceState: 'outOfService' },
  { isSimReady: false, serviceState: 'unknown' },
])('reports %j despite a modem error', async state => {
  NativeCell.requestCells.mockRejectedValue(new Error('errorCode 2'));
  NativeCell.getSubscriptionState.mockResolvedValue(state);
  expect(await createCellSource().readModemReport()).toEqual({
    ...state,
    cells: [],
  });
});

test('rejects when the modem never answers', async () => {
  NativeCell.requestCells.mockReturnValue(new Promise(() => {}));
  const report = createCellSource().readModemReport();
  jest.runAllTimers();
  await expect(report).rejects.toThrow('timed out');
});
