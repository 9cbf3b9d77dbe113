// Measures and saves one point measurement at a time.
import { max } from 'd3-array';
import { v4 as createUuid } from 'uuid';

import type { PlannedPoint } from '../../../models/floorPlan';
import {
  getSimSlot,
  type Measurement,
  type Position,
} from '../../../models/reading';
import type { PointMeasurement } from '../../../models/survey';
import { FIX_CONFIRMATION_TIMEOUT_MS } from '../location/FixBuffer';
import type { RecordingContext } from '../RecordingContext';
import { waitForDelay } from '../sampling/waitForDelay';
import type { SurveySession } from '../survey/SurveySession';
import { samplePoint } from './samplePoint';

const POSITION_POLL_INTERVAL_MS = 1000;

/** Skips past the highest number in use, so a deletion causes no duplicate. */
function getDefaultLabel(
  existing: PointMeasurement[],
  plannedPoints: PlannedPoint[] = []
): string {
  const highestNumber = max([...existing, ...plannedPoints], ({ label = '' }) =>
    Number(/^Spot (\d+)$/.exec(label)?.[1])
  );
  // The point measurements of two SIMs have the same time, and count once.
  const pointCount = new Set(existing.map(({ measurement }) => measurement.t))
    .size;
  return `Spot ${Math.max(pointCount, highestNumber ?? 0) + 1}`;
}

function createPointMeasurements(
  measurements: Measurement[],
  fields: Omit<PointMeasurement, 'id' | 'measurement'>
): PointMeasurement[] {
  return measurements.map(measurement => ({
    ...fields,
    id: createUuid(),
    measurement,
  }));
}

export interface PlanPlacement extends PlannedPoint {
  /** The point measurements that are being measured again. */
  replaced?: PointMeasurement[];
}

interface PendingMeasurement {
  controller: AbortController;
  result: Promise<PointMeasurement | null>;
}

export class PointMeasurer {
  private pending: PendingMeasurement | null = null;

  constructor(private readonly context: RecordingContext) {}

  /** A call during a measurement shares that measurement's result. */
  measurePoint(
    session: SurveySession,
    placement?: PlanPlacement
  ): Promise<PointMeasurement | null> {
    if (!this.pending) {
      const controller = new AbortController();
      const { liveSurveyStore } = this.context;
      liveSurveyStore.setState({
        isMeasuringPoint: true,
        planPosition: placement?.planPosition ?? null,
      });
      const measuring = placement
        ? this.measureOnPlan(session, placement, controller.signal)
        : this.measureOutdoors(session, controller.signal);
      const result = measuring.finally(() => {
        this.pending = null;
        liveSurveyStore.setState({ isMeasuringPoint: false });
      });
      this.pending = { controller, result };
    }
    return this.pending.result;
  }

  /** Resolves once nothing more will be written. */
  async cancelMeasurement(): Promise<void> {
    this.pending?.controller.abort();
    // The caller of measurePoint receives any rejection.
    await this.pending?.result.catch(() => undefined);
  }

  private async measureOnPlan(
    session: SurveySession,
    { planPosition, label, replaced = [] }: PlanPlacement,
    signal: AbortSignal
  ): Promise<PointMeasurement | null> {
    const { surveyArchive, floorPlanEditor, liveSurveyStore } = this.context;
    const surveyId = session.survey.id;
    const measurements = await samplePoint(this.context, session, signal);
    if (measurements.length === 0) {
      return null;
    }
    const added = createPointMeasurements(measurements, {
      label:
        label ??
        getDefaultLabel(
          await surveyArchive.listPointMeasurements(surveyId),
          liveSurveyStore.getState().plannedPoints
        ),
      roomName: null,
      position: null,
      planPosition,
    });
    await floorPlanEditor.applyChange({ surveyId, removed: replaced, added });
    return this.getSelectedSimMeasurement(added);
  }

  private async measureOutdoors(
    session: SurveySession,
    signal: AbortSignal
  ): Promise<PointMeasurement | null> {
    const releaseWatch = this.context.locationTracker.acquireWatch();
    try {
      const measurements = await samplePoint(this.context, session, signal);
      if (measurements.length === 0) {
        return null;
      }
      const position = await this.waitForPosition(
        session,
        measurements[0],
        signal
      );
      return signal.aborted
        ? null
        : await this.saveMeasurements(session, measurements, position);
    } finally {
      releaseWatch();
    }
  }

  /** Waits only while the nearest fix is held. Null if there is no usable fix. */
  private async waitForPosition(
    { timeBase }: SurveySession,
    measurement: Measurement,
    signal: AbortSignal
  ): Promise<Position | null> {
    const { locationTracker, platform } = this.context;
    const deadlineMs = timeBase.getTimeMs() + FIX_CONFIRMATION_TIMEOUT_MS;
    let result = locationTracker.locateMeasurement(measurement, timeBase);
    while (
      result.blockReason === 'fixUnconfirmed' &&
      !signal.aborted &&
      timeBase.getTimeMs() < deadlineMs
    ) {
      await waitForDelay(platform.clock, POSITION_POLL_INTERVAL_MS, signal);
      result = locationTracker.locateMeasurement(measurement, timeBase);
    }
    return result.position ?? null;
  }

  /** Saves one point measurement for each SIM, and returns the selected SIM's. */
  private async saveMeasurements(
    { survey }: SurveySession,
    measurements: Measurement[],
    position: Position | null
  ): Promise<PointMeasurement> {
    const { surveyArchive } = this.context;
    const existing = await surveyArchive.listPointMeasurements(survey.id);
    const pointMeasurements = createPointMeasurements(measurements, {
      label: getDefaultLabel(existing),
      roomName: existing.at(-1)?.roomName ?? null,
      position,
      planPosition: null,
    });
    for (const pointMeasurement of pointMeasurements) {
      await surveyArchive.savePointMeasurement(survey.id, pointMeasurement);
    }
    return this.getSelectedSimMeasurement(pointMeasurements);
  }

  private getSelectedSimMeasurement(
    pointMeasurements: PointMeasurement[]
  ): PointMeasurement {
    const { simSlot } = this.context.liveSurveyStore.getState();
    return (
      pointMeasurements.find(
        ({ measurement }) => getSimSlot(measurement) === simSlot
      ) ?? pointMeasurements[0]
    );
  }
}
