import { yieldToEventLoop } from '../../../helpers/eventLoop';
import { createForegroundService } from '../foregroundService';
import NativeService from '../specs/NativeRecordingServiceAndroid';

jest.mock('../specs/NativeRecordingServiceAndroid', () => {
  const { createMockEvent } = jest.requireActual('./createMockEvent');
  return {
    updateService: jest.fn(),
    stopService: jest.fn(),
    acquireWakeLock: jest.fn(),
    releaseWakeLock: jest.fn(),
    onStopRequest: createMockEvent(),
  };
});

beforeEach(() => jest.resetAllMocks());

test('rejects when the system refuses the service', async () => {
  NativeService.updateService.mockRejectedValue(new Error('Not allowed'));
  await expect(createForegroundService().updateService({})).rejects.toThrow(
    'Not allowed'
  );
});

test('stops the service only after a pending update', async () => {
  let completeUpdate;
  NativeService.updateService.mockReturnValue(
    new Promise(resolve => (completeUpdate = resolve))
  );
  const service = createForegroundService();
  service.updateService({});
  const stopResult = service.stopService();
  await yieldToEventLoop();
  expect(NativeService.stopService).not.toHaveBeenCalled();
  completeUpdate();
  await stopResult;
  expect(NativeService.stopService).toHaveBeenCalled();
});

test('reports Stop in the notification', () => {
  const listener = jest.fn();
  createForegroundService().addStopListener(listener);
  NativeService.onStopRequest.emit();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('releases overlapping wake locks independently', () => {
  const service = createForegroundService();
  const releaseFirstLock = service.acquireWakeLock(5000);
  service.acquireWakeLock(8000);
  releaseFirstLock();
  expect(NativeService.acquireWakeLock).toHaveBeenLastCalledWith(2, 8000);
  expect(NativeService.releaseWakeLock.mock.calls).toEqual([[1]]);
});
