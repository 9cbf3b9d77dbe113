import { createSoundSource } from '../soundSource.android';
import NativeMicrophone from '../specs/NativeMicrophoneAndroid';

jest.mock('../specs/NativeMicrophoneAndroid', () => {
  const { createMockEvent } = jest.requireActual('./createMockEvent');
  return {
    hasUnprocessedInput: jest.fn(),
    startCapture: jest.fn(),
    stopCapture: jest.fn(),
    onSamples: createMockEvent(),
  };
});

const SAMPLES = Float32Array.of(0.5, -0.25, 1e-6, -1);
const SAMPLES_EVENT = {
  base64: Buffer.from(SAMPLES.buffer).toString('base64'),
};

test.each([
  [true, 130],
  [false, 112],
])(
  'hasUnprocessedInput %s selects the input with offset %d dB',
  async (isUnprocessed, offsetDb) => {
    NativeMicrophone.hasUnprocessedInput.mockReturnValue(isUnprocessed);
    const source = createSoundSource();
    await source.startCapture(jest.fn());
    expect(NativeMicrophone.startCapture).toHaveBeenLastCalledWith(
      isUnprocessed
    );
    expect(source.defaultOffsetDb).toBe(offsetDb);
  }
);

test('decodes float samples exactly', async () => {
  const onSamples = jest.fn();
  await createSoundSource().startCapture(onSamples);
  NativeMicrophone.onSamples.emit(SAMPLES_EVENT);
  expect(onSamples).toHaveBeenCalledWith(SAMPLES);
});

test('delivers nothing after the microphone is released', async () => {
  const source = createSoundSource();
  const onSamples = jest.fn();
  await source.startCapture(onSamples);
  await source.stopCapture();
  NativeMicrophone.onSamples.emit(SAMPLES_EVENT);
  expect(NativeMicrophone.stopCapture).toHaveBeenCalled();
  expect(onSamples).not.toHaveBeenCalled();
});
