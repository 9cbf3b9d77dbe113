// One SurveyTrace for each SIM of the survey in progress, so that no chart, path
// or statistic mixes SIMs. Any other signal type has a single trace.
import { sort } from 'd3-array';

import {
  DEFAULT_SIM_SLOT,
  getSimSlot,
  type Measurement,
  type Reading,
} from '../../../models/reading';
import { createSignalSample } from '../../../models/series';
import type { Survey } from '../../../models/survey';
import type { LiveSurveyState } from '../../../stores/liveSurveyStore';
import { SurveyTrace } from './SurveyTrace';

export class SimTraces {
  /** The trace that Live Survey shows. The first SIM to report takes it. */
  selectedTrace: SurveyTrace;
  private selectedSimSlot = DEFAULT_SIM_SLOT;
  private readonly tracesBySimSlot = new Map<number, SurveyTrace>();
  private latestMeasurements: Measurement[] = [];

  constructor(private readonly survey: Survey) {
    this.selectedTrace = new SurveyTrace(survey);
  }

  /** Adds one sample. A SIM that is in neither list gets a gap in its path. */
  addSample(readings: Reading[], unsavedMeasurements: Measurement[]): void {
    this.latestMeasurements = [...readings, ...unsavedMeasurements];
    for (const reading of readings) {
      this.getTrace(getSimSlot(reading)).addReading(reading);
    }
    for (const measurement of unsavedMeasurements) {
      this.getTrace(getSimSlot(measurement)).addUnsavedSample(measurement);
    }
    for (const [simSlot, trace] of this.tracesBySimSlot) {
      if (!this.findLatestMeasurement(simSlot)) {
        trace.addUnsavedSample(null);
      }
    }
  }

  addGap(): void {
    this.tracesBySimSlot.forEach(trace => trace.addGap());
  }

  selectSim(simSlot: number): void {
    this.selectedTrace = this.getTrace(simSlot);
    this.selectedSimSlot = simSlot;
  }

  getState(): Partial<LiveSurveyState> {
    return {
      ...this.selectedTrace.getState(),
      simSlot: this.selectedSimSlot,
      simSamples: sort(this.tracesBySimSlot.keys()).map(simSlot => {
        const measurement = this.findLatestMeasurement(simSlot);
        return {
          simSlot,
          sample: measurement ? createSignalSample(measurement) : null,
        };
      }),
    };
  }

  private findLatestMeasurement(simSlot: number): Measurement | undefined {
    return this.latestMeasurements.find(
      measurement => getSimSlot(measurement) === simSlot
    );
  }

  private getTrace(simSlot: number): SurveyTrace {
    if (this.tracesBySimSlot.size === 0) {
      this.tracesBySimSlot.set(simSlot, this.selectedTrace);
      this.selectedSimSlot = simSlot;
    }
    const trace =
      this.tracesBySimSlot.get(simSlot) ?? new SurveyTrace(this.survey);
    this.tracesBySimSlot.set(simSlot, trace);
    return trace;
  }
}
