// Finds the parts of a route that fail a target, and those with interference.
import type { DaylightPeriod } from '@wavetrail/shared';
import { greatest, sort, sum } from 'd3-array';

import {
  FAILURE_CAUSES,
  isFailure,
  type PathSegment,
  type PathSegmentList,
  type RouteSegments,
} from '../../../models/evaluation';
import type { RoutePoint, SeriesReducer } from '../../../models/series';
import type { LevelTarget } from '../../../models/target';
import type { SignalDefinition } from '../../../signals/SignalDefinition';
import { SampleClassifier } from './SampleClassifier';

/** Bounds memory: a level that stays near its limit gives a segment a second. */
const MAX_SEGMENT_COUNT = 500;

type Cause = PathSegment['cause'];
type CauseAmounts = Partial<Record<Cause, number>>;

/** Of two causes with equal amounts, the earlier one is chosen. */
const CAUSES: Cause[] = [...FAILURE_CAUSES, 'interference'];
const VALUELESS_CAUSES: Cause[] = ['noService', 'legacyNetwork', 'notHeard'];

interface OpenSegment extends Omit<
  PathSegment,
  'cause' | 'causeShare' | 'otherCauses'
> {
  lengthsM: CauseAmounts;
  durationsMs: CauseAmounts;
}

function selectLongest(segments: PathSegment[]): PathSegment[] {
  return sort(
    segments,
    segment => -segment.lengthM,
    segment => -segment.durationMs
  ).slice(0, MAX_SEGMENT_COUNT);
}

/** Joins consecutive points into segments. */
class SegmentCollector {
  private segments: PathSegment[] = [];
  private openSegment: OpenSegment | null = null;
  private totalCount = 0;
  private totalLengthM = 0;

  constructor(private readonly selectWorse: typeof Math.min) {}

  extendSegment(point: RoutePoint, cause: Cause, value: number | null): void {
    const segment = (this.openSegment ??= {
      startTimeMs: point.t,
      endTimeMs: point.t,
      startCoordinate: { lat: point.lat, lon: point.lon },
      lengthM: 0,
      durationMs: 0,
      worstValue: null,
      lengthsM: {},
      durationsMs: {},
    });
    const { lengthsM, durationsMs, worstValue } = segment;
    segment.endTimeMs = point.t;
    segment.lengthM += point.distanceM;
    segment.durationMs += point.durationMs;
    lengthsM[cause] = (lengthsM[cause] ?? 0) + point.distanceM;
    durationsMs[cause] = (durationsMs[cause] ?? 0) + point.durationMs;
    if (value !== null) {
      segment.worstValue = this.selectWorse(worstValue ?? value, value);
    }
  }

  closeSegment(): void {
    if (!this.openSegment) {
      return;
    }
    const { lengthsM, durationsMs, ...segment } = this.openSegment;
    const amounts = segment.lengthM > 0 ? lengthsM : durationsMs;
    const cause = greatest(CAUSES, item => amounts[item] ?? -1) ?? 'level';
    const totalAmount = sum(Object.values(amounts));
    this.openSegment = null;
    this.segments.push({
      ...segment,
      cause,
      causeShare: totalAmount > 0 ? (amounts[cause] ?? 0) / totalAmount : 1,
      otherCauses: CAUSES.filter(item => item !== cause && amounts[item]),
      worstValue: VALUELESS_CAUSES.includes(cause) ? null : segment.worstValue,
    });
    this.totalCount += 1;
    this.totalLengthM += segment.lengthM;
    if (this.segments.length === 2 * MAX_SEGMENT_COUNT) {
      this.segments = selectLongest(this.segments);
    }
  }

  getResult(): PathSegmentList {
    this.closeSegment();
    const { totalCount, totalLengthM } = this;
    return { segments: selectLongest(this.segments), totalCount, totalLengthM };
  }
}

export class SegmentFinder implements SeriesReducer<RouteSegments> {
  private readonly classifier: SampleClassifier;
  private readonly failing: SegmentCollector;
  private readonly interference = new SegmentCollector(Math.min);

  /** Points in `excludedPeriod` belong to no segment. */
  constructor(
    definition: SignalDefinition,
    target: LevelTarget,
    private readonly excludedPeriod?: DaylightPeriod
  ) {
    this.classifier = new SampleClassifier(definition, target);
    this.failing = new SegmentCollector(
      target.kind === 'maximum' ? Math.max : Math.min
    );
  }

  addPoint(point: RoutePoint): void {
    const outcome =
      point.daylightPeriod === this.excludedPeriod
        ? 'noValue'
        : this.classifier.classifySample(point);
    if (point.isAfterGap || !isFailure(outcome)) {
      this.failing.closeSegment();
    }
    if (point.isAfterGap || outcome !== 'interference') {
      this.interference.closeSegment();
    }
    if (outcome === 'interference') {
      this.interference.extendSegment(point, outcome, point.sinr);
    } else if (isFailure(outcome)) {
      const level = outcome === 'legacyNetwork' ? null : point.value;
      this.failing.extendSegment(point, outcome, level);
    }
  }

  getResult(): RouteSegments {
    return {
      failing: this.failing.getResult(),
      interference: this.interference.getResult(),
    };
  }
}
