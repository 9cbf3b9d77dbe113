// The running result of a route. It always equals the result that saving now
// would give, and its cost does not grow with the survey.
import { bisector } from 'd3-array';

import type { RouteEvaluation } from '../../../models/evaluation';
import type { RouteSample } from '../../../models/series';
import { SeriesBuilder } from '../SeriesBuilder';
import { RouteEvaluator, type RoutePlan } from './RouteEvaluator';

/** A modem report or scan can predate this many stale readings saved before it. */
const REORDER_BUFFER_SIZE = 30;

const findInsertionIndex = bisector((sample: RouteSample) => sample.t).right;

export class LiveRouteEvaluator {
  private readonly evaluator: RouteEvaluator;
  private readonly builder: SeriesBuilder<RouteSample>;
  /** The newest samples, in time order. `builder` has not seen them. */
  private readonly reorderBuffer: RouteSample[] = [];

  constructor(survey: RoutePlan) {
    this.evaluator = new RouteEvaluator(survey);
    this.builder = new SeriesBuilder(survey, point =>
      this.evaluator.addPoint(point)
    );
  }

  addSample(sample: RouteSample): void {
    const buffer = this.reorderBuffer;
    // A copy, because SeriesBuilder writes its derived fields to the sample.
    buffer.splice(findInsertionIndex(buffer, sample.t), 0, { ...sample });
    for (const oldest of buffer.splice(
      0,
      buffer.length - REORDER_BUFFER_SIZE
    )) {
      this.builder.addSample(oldest);
    }
  }

  /** Ends a copy of the series, so that this one can continue. */
  getResult(): RouteEvaluation | null {
    const evaluator = this.evaluator.clone();
    const builder = this.builder.fork(point => evaluator.addPoint(point));
    this.reorderBuffer.forEach(sample => builder.addSample(sample));
    builder.flushPoints();
    return evaluator.getResult();
  }
}
