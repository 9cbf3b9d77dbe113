// Exact statistics of a stream of weighted values. Equal values share an entry,
// and entries are sorted in chunks, so that no call sorts a long survey at once.
import { bisectLeft, bisectRight, pairs, sum } from 'd3-array';

const MAX_CHUNK_SIZE = 4096;

interface SortedChunk {
  values: Float64Array;
  /** Element i is the total weight of the first i values. */
  cumulativeWeights: Float64Array;
}

function sortChunk(weightsByValue: Map<number, number>): SortedChunk {
  const values = Float64Array.from(weightsByValue.keys()).sort();
  const cumulativeWeights = new Float64Array(values.length + 1);
  values.forEach((value, index) => {
    cumulativeWeights[index + 1] =
      cumulativeWeights[index] + (weightsByValue.get(value) ?? 0);
  });
  return { values, cumulativeWeights };
}

/** Its statistics are defined once `totalWeight` is positive. */
export class Distribution {
  count = 0;
  totalWeight = 0;
  min = Infinity;
  max = -Infinity;
  private weightedSum = 0;
  private closedChunks: SortedChunk[] = [];
  private openWeights = new Map<number, number>();
  /** Caches `openWeights` in sorted form until the next value is added. */
  private openChunk: SortedChunk | null = null;

  get mean(): number {
    return this.weightedSum / this.totalWeight;
  }

  addValue(value: number, weight: number = 1): void {
    this.count += 1;
    this.totalWeight += weight;
    this.weightedSum += value * weight;
    this.min = Math.min(this.min, value);
    this.max = Math.max(this.max, value);
    this.openWeights.set(value, (this.openWeights.get(value) ?? 0) + weight);
    this.openChunk = null;
    if (this.openWeights.size === MAX_CHUNK_SIZE) {
      this.closedChunks.push(sortChunk(this.openWeights));
      this.openWeights.clear();
    }
  }

  /** Later values of either distribution do not affect the other. */
  copyFrom(source: this): this {
    Object.assign(this, source);
    this.closedChunks = [...source.closedChunks];
    this.openWeights = new Map(source.openWeights);
    return this;
  }

  /**
   * Returns the shares of the weight below, between and above `breaks`. A value
   * that equals a break counts above it.
   */
  getShares(breaks: number[]): number[] {
    const weights = [-Infinity, ...breaks, Infinity].map(limit =>
      this.sumWeights(limit, bisectLeft)
    );
    return pairs(weights, (lower, upper) => (upper - lower) / this.totalWeight);
  }

  /**
   * Interpolates between ranks, as a spreadsheet's PERCENTILE function does.
   * Every weight must be 1.
   */
  getPercentile(percent: number): number {
    const rank = ((this.count - 1) * percent) / 100;
    const lower = this.findValue(weight => weight > Math.floor(rank));
    const upper = this.findValue(weight => weight > Math.ceil(rank));
    return lower + (upper - lower) * (rank % 1);
  }

  /** Equals the ordinary median when all weights are equal. */
  getWeightedMedian(): number {
    return this.getWeightedQuantile(0.5);
  }

  /** Returns the value below which `share` of the weight lies. */
  getWeightedQuantile(share: number): number {
    const limit = this.sumWeights(this.max, bisectRight) * share;
    const lower = this.findValue(weight => weight >= limit);
    const upper =
      this.sumWeights(lower, bisectRight) > limit
        ? lower
        : this.findValue(weight => weight > limit);
    return lower + (upper - lower) / 2;
  }

  /** Sums up to `limit`, which bisectRight includes and bisectLeft excludes. */
  private sumWeights(limit: number, bisect: typeof bisectLeft): number {
    this.openChunk ??= sortChunk(this.openWeights);
    return sum(
      [...this.closedChunks, this.openChunk],
      ({ values, cumulativeWeights }) =>
        cumulativeWeights[bisect(values, limit)]
    );
  }

  /**
   * Returns the lowest value whose cumulative weight satisfies `isReached`. The
   * search ends on two adjacent doubles, so the result is exact.
   */
  private findValue(isReached: (cumulativeWeight: number) => boolean): number {
    let [low, high] = [this.min, this.max];
    if (isReached(this.sumWeights(low, bisectRight))) {
      return low;
    }
    let middle = (low + high) / 2;
    while (low < middle && middle < high) {
      if (isReached(this.sumWeights(middle, bisectRight))) {
        high = middle;
      } else {
        low = middle;
      }
      middle = (low + high) / 2;
    }
    return high;
  }
}
