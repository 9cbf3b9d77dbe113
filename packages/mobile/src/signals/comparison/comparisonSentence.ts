// Words the outcome of a comparison, for the screen and for reports.
import { range, sort, sum } from 'd3-array';

import { formatCount, formatNumber } from '../../helpers/formatNumber';
import type {
  NoOverlapReason,
  PairComparison,
  SurveyComparison,
} from '../../models/comparison';
import {
  describeChangeCounts,
  formatDifference,
  getChangeLabels,
  LOCATION_NOUNS,
} from './changeLabels';
import { listSeriesLabels } from './seriesLabels';

/** A winner needs this many times the runner-up's locations. */
const MIN_WINNER_RATIO = 2;
/** A winner also needs a lead of this share of all locations. */
const MIN_WINNER_LEAD_SHARE = 0.1;

const NO_OVERLAP_TITLE = 'Nothing in common';

const NO_OVERLAP_STATEMENTS: Record<NoOverlapReason, string> = {
  locations:
    'These surveys were not measured in the same places. Measure the same route or spots again to compare them',
  daylightPeriods:
    'Daylight is never compared with light after dark. Measure the route again at the same time of day',
  floorPlans:
    'These surveys are on different floor plans. Open one and choose Measure again to visit the same spots',
  indoorAndOutdoor:
    'An indoor survey can be compared only with another on its floor plan',
  values:
    'Where these surveys overlap, a level or network type is missing or beyond the sensor’s range',
};

const SUPERLATIVES: Record<string, string> = {
  Better: 'best',
  Brighter: 'brightest',
  Quieter: 'quietest',
  Louder: 'loudest',
};

/** `statement` starts with a capital or a name, and has no final full stop. */
export interface ComparisonSentence {
  title: string;
  statement: string;
}

/** `winCounts` is in descending order. Returns null if the first has won. */
function describeDraw(
  winCounts: number[],
  locationCount: number
): string | null {
  const [firstCount, secondCount] = winCounts;
  if (
    firstCount >= secondCount * MIN_WINNER_RATIO &&
    (firstCount - secondCount) / locationCount >= MIN_WINNER_LEAD_SHARE
  ) {
    return null;
  }
  return sum(winCounts) * 2 < locationCount
    ? 'About the same'
    : 'No clear winner';
}

/** The statement is about the candidate. */
export function describePair(
  pair: PairComparison,
  comparison: SurveyComparison
): ComparisonSentence {
  const { changeCounts, locationCount, medianDifference } = pair;
  if (locationCount === 0) {
    return { title: NO_OVERLAP_TITLE, statement: NO_OVERLAP_TITLE };
  }
  const labels = listSeriesLabels(comparison.series);
  const { better, worse } = changeCounts;
  const changeLabel =
    getChangeLabels(comparison)[better >= worse ? 'better' : 'worse'];
  const counts = describeChangeCounts(pair, comparison);
  return {
    title:
      describeDraw(
        [Math.max(better, worse), Math.min(better, worse)],
        locationCount
      ) ??
      `${labels[pair.candidateIndex].shortName} is ${changeLabel.toLowerCase()} than ${labels[pair.baselineIndex].shortName}`,
    statement:
      medianDifference === null
        ? counts
        : `${counts}; median ${formatDifference(medianDifference, comparison.metric)}`,
  };
}

function describeRanking(comparison: SurveyComparison): ComparisonSentence {
  const { series, locations, basis } = comparison;
  const labels = listSeriesLabels(series);
  const ranking = sort(
    range(series.length).map(index => ({
      name: labels[index].shortName,
      winCount: series[index].bestLocationCount,
    })),
    ({ winCount }) => -winCount
  );
  const [first, ...others] = ranking;
  const superlative = SUPERLATIVES[getChangeLabels(comparison).better];
  const preposition = basis === 'heatCells' ? 'in' : 'at';
  const total = formatCount(locations.length, LOCATION_NOUNS[basis]);
  const parts = [
    `${first.name} is ${superlative} ${preposition} ${formatNumber(first.winCount)} of ${total}`,
    ...others.map(
      ({ name, winCount }) =>
        `${name} ${preposition} ${winCount > 0 ? formatNumber(winCount) : 'none'}`
    ),
  ];
  const winCounts = ranking.map(({ winCount }) => winCount);
  return {
    // Two equal leaders leave no best series, however far behind the third is.
    title: describeDraw(winCounts, locations.length)
      ? 'No clear winner'
      : `${first.name} is ${superlative}`,
    statement:
      first.winCount > 0
        ? parts.join(', ')
        : `None is ahead of all the others ${preposition} the ${total} in common`,
  };
}

export function describeComparison(
  comparison: SurveyComparison
): ComparisonSentence {
  const { noOverlapReason, pairs } = comparison;
  if (noOverlapReason) {
    return {
      title: NO_OVERLAP_TITLE,
      statement: pairs.some(({ locationCount }) => locationCount > 0)
        ? 'No place was measured by all of these surveys, but some of them can be compared in pairs'
        : NO_OVERLAP_STATEMENTS[noOverlapReason],
    };
  }
  return pairs.length === 1
    ? describePair(pairs[0], comparison)
    : describeRanking(comparison);
}
