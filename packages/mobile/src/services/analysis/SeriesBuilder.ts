// Derives gaps, handovers, distance and statistics from one series of samples,
// live or saved. A sample costs the same however long the series is.
import type { RoutePoint, RouteSample } from '../../models/series';
import { isHandover } from '../../signals/cellular/handover';
import type { SignalDefinition } from '../../signals/SignalDefinition';
import { getDefinitionOfSurvey } from '../../signals/signalDefinitions';
import { ValueStatistics } from '../../signals/ValueStatistics';
import { getFirstSampleDurationMs, isGap, type SamplingPlan } from './gaps';
import { Odometer } from './odometer';

/** Bounds memory during a long stop, whose earlier points get no distance. */
const MAX_PENDING_POINT_COUNT = 2000;

export class SeriesBuilder<Sample extends RouteSample> {
  readonly statistics = new ValueStatistics();
  pointCount = 0;
  private readonly definition: SignalDefinition;
  private odometer = new Odometer();
  /** The newest sample since the last gap. */
  private latestSample: Sample | null = null;
  /** The points since the last movement, which share the next one's distance. */
  private pendingPoints: (Sample & RoutePoint)[] = [];

  /** `onFinalPoint` receives each point, in order, once its `distanceM` is final. */
  constructor(
    private readonly survey: SamplingPlan,
    private readonly onFinalPoint?: (point: Sample & RoutePoint) => void
  ) {
    this.definition = getDefinitionOfSurvey(survey);
  }

  get distanceM(): number {
    return this.odometer.distanceM;
  }

  /** True if the next sample will follow a gap, whatever its time. */
  get isInGap(): boolean {
    return this.pointCount > 0 && this.latestSample === null;
  }

  /**
   * Adds the derived fields to `sample` itself, and returns it. A late sample,
   * one older than the newest, causes no gap, handover or movement.
   */
  addSample(sample: Sample): Sample & RoutePoint {
    const isLate = sample.t < (this.latestSample?.t ?? -Infinity);
    if (
      !isLate &&
      this.latestSample &&
      isGap(this.latestSample, sample, this.survey)
    ) {
      this.addGap();
    }
    const previous = isLate ? null : this.latestSample;
    const point = Object.assign(sample, {
      hasNoSignal: this.definition.hasNoSignal(sample),
      isAfterGap: this.isInGap,
      isHandover: previous !== null && isHandover(previous, sample),
      distanceM: 0,
      durationMs: this.latestSample
        ? Math.max(0, sample.t - this.latestSample.t)
        : getFirstSampleDurationMs(sample.t, this.survey),
    });
    this.pointCount += 1;
    this.statistics.addPoint(point);
    this.pendingPoints.push(point);
    if (!isLate) {
      this.advanceRoute(sample);
    }
    return point;
  }

  /** Interrupts the series, as a pause does. */
  addGap(): void {
    this.flushPoints();
    this.odometer.skipToNextPosition();
    this.latestSample = null;
  }

  /** Finalises the pending points. Call it after the last sample. */
  flushPoints(): void {
    this.distributeDistance(0);
  }

  /** Returns a builder that continues this route, with empty `statistics`. */
  fork(
    onFinalPoint: (point: Sample & RoutePoint) => void
  ): SeriesBuilder<Sample> {
    const copy = new SeriesBuilder(this.survey, onFinalPoint);
    copy.pointCount = this.pointCount;
    copy.odometer = this.odometer.clone();
    copy.latestSample = this.latestSample;
    // The points are shared. Each builder sets `distanceM` as it passes one on.
    copy.pendingPoints = [...this.pendingPoints];
    return copy;
  }

  private advanceRoute(sample: Sample): void {
    this.latestSample = sample;
    const stepM = this.odometer.addPosition(sample);
    if (stepM > 0 || this.pendingPoints.length >= MAX_PENDING_POINT_COUNT) {
      this.distributeDistance(stepM);
    }
  }

  /** The pending points share `distanceM` equally, so a stop adds no weight. */
  private distributeDistance(distanceM: number): void {
    for (const point of this.pendingPoints) {
      point.distanceM = distanceM / this.pendingPoints.length;
      this.onFinalPoint?.(point);
    }
    this.pendingPoints = [];
  }
}
