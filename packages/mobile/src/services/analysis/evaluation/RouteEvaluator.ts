// Evaluates the route of one series against a target, live or saved.
import type { DaylightPeriod } from '@wavetrail/shared';

import { getDistanceM } from '../../../helpers/geometry';
import {
  MAX_LIGHT_STEP_M,
  type IncompleteReason,
  type LightingAssessment,
  type NoVerdictReason,
  type OutcomeAmounts,
  type RouteEvaluation,
} from '../../../models/evaluation';
import type { RoutePoint, SeriesReducer } from '../../../models/series';
import type { Survey } from '../../../models/survey';
import {
  assessLighting,
  isStreetClass,
} from '../../../signals/light/lightTargets';
import { getDefinitionOfSurvey } from '../../../signals/signalDefinitions';
import { ValueStatistics } from '../../../signals/ValueStatistics';
import { measureUnpausedGap, type SamplingPlan } from '../gaps';
import {
  buildEvaluation,
  createOutcomeAmounts,
  exceedsUnmeasuredLimit,
  isInsufficientlyMeasured,
  withholdVerdict,
} from './buildEvaluation';
import { SampleClassifier } from './SampleClassifier';

/** On a shorter route, shares are of time. */
const MIN_TRAVEL_M = 50;

export type RoutePlan = SamplingPlan & Pick<Survey, 'routeTarget'>;

/** The outcomes and light levels of a route, weighted by distance or by time. */
interface Totals {
  amounts: OutcomeAmounts;
  illuminance: ValueStatistics;
}

/** Covers the readings of one daylight period. */
interface RouteState {
  daylightPeriod: DaylightPeriod | null;
  readingCount: number;
  /** Excludes gaps. */
  travelM: number;
  /** The total length of the steps above MAX_LIGHT_STEP_M. */
  sparseM: number;
  distance: Totals;
  time: Totals;
  previousPoint: RoutePoint | null;
}

function createTotals(): Totals {
  return {
    amounts: createOutcomeAmounts(),
    illuminance: new ValueStatistics(),
  };
}

function cloneTotals({ amounts, illuminance }: Totals): Totals {
  return {
    amounts: { ...amounts },
    illuminance: new ValueStatistics().copyFrom(illuminance),
  };
}

function createState(daylightPeriod: DaylightPeriod | null): RouteState {
  return {
    daylightPeriod,
    readingCount: 0,
    travelM: 0,
    sparseM: 0,
    distance: createTotals(),
    time: createTotals(),
    previousPoint: null,
  };
}

/** The shortfall level can depend on the mean, so light is compared last. */
function applyShortfall(
  { amounts, illuminance }: Totals,
  lighting: LightingAssessment | null
): OutcomeAmounts {
  if (!lighting || amounts.met === 0) {
    return { ...amounts };
  }
  const [failingShare] = illuminance.getShares([lighting.shortfallLux]);
  const level = amounts.met * failingShare;
  return { ...amounts, level, met: amounts.met - level };
}

export class RouteEvaluator implements SeriesReducer<RouteEvaluation | null> {
  private classifier: SampleClassifier;
  private state = createState(null);
  private readingCount = 0;
  private lastReadingTimeMs = 0;

  constructor(private readonly survey: RoutePlan) {
    const { routeTarget } = survey;
    this.classifier = new SampleClassifier(
      getDefinitionOfSurvey(survey),
      routeTarget?.kind === 'lighting' ? null : routeTarget
    );
  }

  /** Once a reading is after dark, the readings in daylight are left out. */
  addPoint(point: RoutePoint): void {
    this.readingCount += 1;
    this.lastReadingTimeMs = point.t;
    if (point.daylightPeriod === this.state.daylightPeriod) {
      this.countPoint(point);
    } else if (this.state.daylightPeriod === 'afterDark') {
      this.state.previousPoint = null;
    } else {
      this.state = createState(point.daylightPeriod);
      this.countPoint(point);
    }
  }

  /** Leaves `point` out without making a gap. A stale point can continue it. */
  skipPoint(point: RoutePoint): void {
    this.classifier.classifySample(point);
    this.state.previousPoint = null;
  }

  /** Returns null without a reading. */
  getResult(): RouteEvaluation | null {
    const { state, readingCount } = this;
    if (readingCount === 0) {
      return null;
    }
    const basis = state.travelM >= MIN_TRAVEL_M ? 'distance' : 'time';
    const lighting = this.assessRouteLighting();
    const amounts = applyShortfall(state[basis], lighting);
    const evaluation = buildEvaluation(
      { target: this.survey.routeTarget, basis, amounts, lighting },
      this.findIncompleteReason(amounts)
    );
    return {
      ...withholdVerdict(evaluation, this.findNoVerdictReason()),
      daylightReadingCount: readingCount - state.readingCount,
      lastReadingTimeMs: this.lastReadingTimeMs,
    };
  }

  clone(): RouteEvaluator {
    const copy = new RouteEvaluator(this.survey);
    copy.classifier = this.classifier.clone();
    copy.readingCount = this.readingCount;
    copy.lastReadingTimeMs = this.lastReadingTimeMs;
    copy.state = {
      ...this.state,
      distance: cloneTotals(this.state.distance),
      time: cloneTotals(this.state.time),
    };
    return copy;
  }

  private countPoint(point: RoutePoint): void {
    const { state, survey } = this;
    const { distance, time, previousPoint } = state;
    const outcome = this.classifier.classifySample(point);
    distance.amounts[outcome] += point.distanceM;
    time.amounts[outcome] += point.durationMs;
    if (previousPoint && point.isAfterGap) {
      const gap = measureUnpausedGap(previousPoint, point, survey);
      distance.amounts.gap += gap.distanceM;
      time.amounts.gap += gap.durationMs;
    }
    if (survey.routeTarget?.kind === 'lighting') {
      this.countLight(point);
    }
    state.readingCount += 1;
    state.travelM += point.distanceM;
    state.previousPoint = point;
  }

  private countLight(point: RoutePoint): void {
    const { state } = this;
    state.distance.illuminance.addPoint(point, point.distanceM);
    state.time.illuminance.addPoint(point, point.durationMs);
    if (state.previousPoint && !point.isAfterGap) {
      const stepM = getDistanceM(state.previousPoint, point);
      state.sparseM += stepM > MAX_LIGHT_STEP_M ? stepM : 0;
    }
  }

  /** Light is weighted by time only if the phone never moved. */
  private assessRouteLighting(): LightingAssessment | null {
    const { routeTarget } = this.survey;
    const { distance, time } = this.state;
    const { illuminance } =
      distance.illuminance.totalWeight > 0 ? distance : time;
    return routeTarget?.kind === 'lighting'
      ? assessLighting(illuminance, routeTarget)
      : null;
  }

  private findIncompleteReason(
    amounts: OutcomeAmounts
  ): IncompleteReason | null {
    // Without a record of the pauses, any gap may have been one.
    const gap = this.survey.pauses ? amounts.gap : 0;
    if (isInsufficientlyMeasured({ ...amounts, gap })) {
      return 'unmeasured';
    }
    const { sparseM, travelM } = this.state;
    return exceedsUnmeasuredLimit(sparseM, travelM) ? 'sparseReadings' : null;
  }

  private findNoVerdictReason(): NoVerdictReason | null {
    const { signalType, routeTarget } = this.survey;
    if (signalType === 'background') {
      return 'backgroundLog';
    }
    return this.state.daylightPeriod === 'daylight' &&
      isStreetClass(routeTarget)
      ? 'daylight'
      : null;
  }
}
