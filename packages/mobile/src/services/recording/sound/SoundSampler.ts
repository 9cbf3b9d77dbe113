// Samples sound: 20·log10(rms) over one interval, plus the calibration offset.
import { roundToDecimals } from '../../../helpers/rounding';
import { applyValueRange } from '../../../models/validRange';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import { convertToDecibels } from '../../../signals/sound/soundLevel';
import type { SampleResult, SignalSampler } from '../sampling/SignalSampler';
import type { SupervisedStream } from '../sampling/SupervisedStream';
import type { TimeBase } from '../TimeBase';
import type { SoundEnergy } from './createSoundStream';

export class SoundSampler implements SignalSampler {
  readonly isPartialSampleSaved = true;
  readonly stopSampling: Unsubscribe;
  private energy: SoundEnergy = { squareSum: 0, sampleCount: 0 };

  constructor(
    private readonly stream: SupervisedStream<SoundEnergy>,
    private readonly timeBase: TimeBase,
    private readonly offsetDb: number
  ) {
    this.stopSampling = stream.addListener(({ squareSum, sampleCount }) => {
      this.energy.squareSum += squareSum;
      this.energy.sampleCount += sampleCount;
    });
  }

  async takeSample(): Promise<SampleResult> {
    const { squareSum, sampleCount } = this.energy;
    this.energy = { squareSum: 0, sampleCount: 0 };
    if (sampleCount === 0) {
      const hasFailed = this.stream.status === 'failed';
      return { blockReason: hasFailed ? 'sensorFailed' : 'microphoneSilent' };
    }
    const levelDb = convertToDecibels(squareSum / sampleCount) + this.offsetDb;
    return {
      measurement: applyValueRange({
        type: 'sound',
        t: this.timeBase.getTimeMs(),
        readingStatus: 'fresh',
        value: roundToDecimals(levelDb, 1),
        unit: 'dB',
      }),
    };
  }
}
