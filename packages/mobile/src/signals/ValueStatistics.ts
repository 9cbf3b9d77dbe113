// The distribution of the usable values of a series.
import { Distribution } from '../helpers/Distribution';
import { hasUsableValue, type SeriesValue } from '../models/series';

export class ValueStatistics extends Distribution {
  /** If true, `mean` and `max` are lower limits. */
  isSaturated = false;

  addPoint(point: SeriesValue, weight: number = 1): void {
    if (hasUsableValue(point)) {
      this.addValue(point.value, weight);
      this.isSaturated ||= point.readingStatus === 'saturated';
    }
  }
}
