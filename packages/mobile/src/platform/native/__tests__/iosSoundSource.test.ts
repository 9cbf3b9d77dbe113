import { AudioManager } from 'react-native-audio-api';

import { createSoundSource } from '../soundSource.ios';

const mockRecorder = {
  onAudioReady: jest.fn(() => ({ status: 'success' })),
  start: jest.fn(async () => ({ status: 'success' })),
  clearOnAudioReady: jest.fn(),
  stop: jest.fn(),
};
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
  },
  AudioRecorder: jest.fn(() => mockRecorder),
}));

beforeEach(() => jest.clearAllMocks());

test('records in measurement mode', async () => {
  await createSoundSource().startCapture(jest.fn());
  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith({
    iosCategory: 'record',
    iosMode: 'measurement',
  });
});

test('delivers the first channel', async () => {
  const channels = [Float32Array.of(0.5, -0.5)];
  const onSamples = jest.fn();
  await createSoundSource().startCapture(onSamples);
  const [, emitBuffer] = mockRecorder.onAudioReady.mock.lastCall;
  emitBuffer({ buffer: { getChannelData: index => channels[index] } });
  expect(onSamples).toHaveBeenCalledWith(channels[0]);
});

test('releases the microphone when a starting capture is stopped', async () => {
  const source = createSoundSource();
  source.startCapture(jest.fn());
  await source.stopCapture();
  expect(mockRecorder.stop).toHaveBeenCalled();
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

test('rejects and ends the session when the recorder fails to start', async () => {
  mockRecorder.start.mockResolvedValueOnce({
    status: 'error',
    message: 'Input busy',
  });
  await expect(createSoundSource().startCapture(jest.fn())).rejects.toThrow(
    'Input busy'
  );
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});
