// Words the outcome of a comparison, for the screen and for reports.
import { descending, range, sort } from 'd3-array';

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
const MIN_WINNER_RATIO = 1.5;
/** A winner also needs a lead of this share of all locations. */
const MIN_WINNER_LEAD_SHARE = 0.1;

const NO_WINNER_TITLE = 'No clear winner';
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

function hasWinner(winCounts: number[], locationCount: number): boolean {
  const [firstCount, secondCount] = sort(winCounts, descending);
  return (
    firstCount >= secondCount * MIN_WINNER_RATIO &&
    (firstCount - secondCount) / locationCount >= MIN_WINNER_LEAD_SHARE
  );
}

function getPairTitle(
  {
    changeCounts,
    locationCount,
    baselineIndex,
    candidateIndex,
  }: PairComparison,
  comparison: SurveyComparison
): string {
  const labels = listSeriesLabels(comparison.series);
  const baseline = labels[baselineIndex].shortName;
  const candidate = labels[candidateIndex].shortName;
  const { better, same, worse } = changeCounts;
  if (hasWinner([better, worse], locationCount)) {
    const label =
      getChangeLabels(comparison)[better > worse ? 'better' : 'worse'];
    return `${candidate} is ${label.toLowerCase()} than ${baseline}`;
  }
  return same * 2 > locationCount
    ? `${candidate} is about the same as ${baseline}`
    : `${candidate} against ${baseline}: no clear winner`;
}

/** The statement is about the candidate. */
export function describePair(
  pair: PairComparison,
  comparison: SurveyComparison
): ComparisonSentence {
  const { locationCount, medianDifference } = pair;
  if (locationCount === 0) {
    return { title: NO_OVERLAP_TITLE, statement: NO_OVERLAP_TITLE };
  }
  const counts = describeChangeCounts(pair, comparison);
  return {
    title: getPairTitle(pair, comparison),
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
  if (first.winCount === 0) {
    return {
      title: NO_WINNER_TITLE,
      statement: `None is ahead of all the others ${preposition} the ${total} in common`,
    };
  }
  const firstResult = `${preposition} ${formatNumber(first.winCount)} of ${total}`;
  const otherResults = others
    .map(
      ({ name, winCount }) =>
        `${name} ${preposition} ${winCount > 0 ? formatNumber(winCount) : 'none'}`
    )
    .join(', ');
  const winCounts = ranking.map(({ winCount }) => winCount);
  const leadership = `${first.name} is ${superlative}`;
  return hasWinner(winCounts, locations.length)
    ? {
        title: leadership,
        statement: `It leads ${firstResult}, ${otherResults}`,
      }
    : {
        title: NO_WINNER_TITLE,
        statement: `${leadership} ${firstResult}, ${otherResults}`,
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
