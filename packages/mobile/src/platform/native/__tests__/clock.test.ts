import { createClock } from '../clock';
import NativeTicker from '../specs/NativeTickerAndroid';

jest.mock('../specs/NativeDevice', () => ({ getUptimeMs: () => 1234 }));
jest.mock('../specs/NativeTickerAndroid', () => {
  const { createMockEvent } = jest.requireActual('./createMockEvent');
  return {
    startTicker: jest.fn(),
    stopTicker: jest.fn(),
    onTick: createMockEvent(),
  };
});

test('reads the uptime that the modem timestamps share', () => {
  expect(createClock().getUptimeMs()).toBe(1234);
});

test('delivers a tick only to its own ticker', () => {
  const clock = createClock();
  const [onFirstTick, onSecondTick] = [jest.fn(), jest.fn()];
  clock.startTicker(1000, onFirstTick);
  clock.startTicker(30_000, onSecondTick);
  NativeTicker.onTick.emit({ tickerId: 2 });
  expect(NativeTicker.startTicker).toHaveBeenCalledWith(2, 30_000);
  expect(onFirstTick).not.toHaveBeenCalled();
  expect(onSecondTick).toHaveBeenCalledTimes(1);
});

test('drops a tick that arrives after the ticker stops', () => {
  const onTick = jest.fn();
  const stopTicker = createClock().startTicker(1000, onTick);
  stopTicker();
  NativeTicker.onTick.emit({ tickerId: 1 });
  expect(NativeTicker.stopTicker).toHaveBeenCalledWith(1);
  expect(onTick).not.toHaveBeenCalled();
});
