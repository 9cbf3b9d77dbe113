// The tables and the chart of a comparison's report.
import { GEOHASH_ZOOM_LEVEL, getGridCellCenter } from '@wavetrail/shared';

import { formatCoordinate } from '../../../helpers/formatNumber';
import { joinSentences } from '../../../helpers/formatText';
import type {
  LocationChange,
  PairComparison,
} from '../../../models/comparison';
import {
  formatChange,
  formatLevel,
  getChangeLabels,
} from '../../../signals/comparison/changeLabels';
import { describePair } from '../../../signals/comparison/comparisonSentence';
import {
  listComparisonRows,
  type ComparisonRow,
} from '../../../signals/comparison/comparisonTable';
import {
  describeRoomMethod,
  listRoomRows,
} from '../../../signals/comparison/roomRows';
import {
  listSeriesLabels,
  type SeriesLabel,
} from '../../../signals/comparison/seriesLabels';
import { getDefinitionOfMetric } from '../../../signals/signalDefinitions';
import { describeDistribution } from '../../comparison/distributionGeometry';
import { renderDistributionChart } from '../charts/distributionChart';
import type { ReportSection } from '../document/layout';
import { html } from '../document/markup';
import {
  describeRowLimit,
  MAX_ROOM_ROW_COUNT,
  renderTable,
  type Column,
} from '../document/tables';
import { createListBadge, renderBadge } from '../drawings/labels';
import {
  describePairing,
  listNumberedChanges,
  MAX_NUMBERED_CHANGE_COUNT,
  type ComparisonReport,
} from './ComparisonReport';

function listLevelColumns(
  labels: SeriesLabel[],
  { comparison, formatter }: ComparisonReport
): Column<LocationChange>[] {
  return labels.map(({ shortName }, index) => ({
    title: shortName,
    kind: 'number',
    getCell: ({ levels }) =>
      formatLevel(levels[index], comparison.metric, formatter),
  }));
}

export function createSideBySideSection({
  comparison,
  formatter,
}: ComparisonReport): ReportSection | null {
  if (comparison.locations.length === 0) {
    return null;
  }
  return {
    title: 'Side by side',
    content: renderTable(listComparisonRows(comparison, formatter), [
      { title: '', getCell: row => row.label },
      ...listSeriesLabels(comparison.series).map(
        ({ shortName }, index): Column<ComparisonRow> => ({
          title: shortName,
          kind: 'number',
          getCell: row => html`<b>${row.values[index]}</b>`,
        })
      ),
    ]),
  };
}

export function createDistributionSection({
  comparison,
  formatter,
}: ComparisonReport): ReportSection | null {
  const content = renderDistributionChart(comparison, formatter);
  return content
    ? { title: 'Distribution', content, note: describeDistribution(comparison) }
    : null;
}

/** Returns null for two series, whose only pair is the result. */
export function createPairSection(
  report: ComparisonReport
): ReportSection | null {
  const { comparison } = report;
  if (comparison.pairs.length === 1) {
    return null;
  }
  return {
    title: 'In pairs',
    content: renderTable(comparison.pairs, [
      { title: 'Pair', getCell: pair => describePairing(report, pair) },
      {
        title: 'Wherever both were measured',
        getCell: pair => describePair(pair, comparison).statement,
      },
    ]),
  };
}

export function createRoomSection({
  comparison,
  formatter,
}: ComparisonReport): ReportSection | null {
  const rows = listRoomRows(comparison, formatter);
  if (rows.length === 0) {
    return null;
  }
  return {
    title: 'Rooms',
    introduction: describeRoomMethod(comparison),
    content: renderTable(rows.slice(0, MAX_ROOM_ROW_COUNT), [
      {
        title: 'Room',
        getCell: ({ title, counts }) =>
          html`<b>${title}</b> <small>${counts}</small>`,
      },
      { title: 'Level', getCell: row => row.levels },
      { title: 'Result', getCell: row => row.verdicts },
      { title: 'Change', kind: 'number', getCell: row => row.changeText },
    ]),
    note: describeRowLimit(MAX_ROOM_ROW_COUNT, rows.length, 'first'),
  };
}

/** Returns a section for the largest losses and one for the largest gains. */
export function listChangeSections(
  report: ComparisonReport,
  pair: PairComparison
): ReportSection[] {
  const { comparison, baseMap, planLayout } = report;
  const labels = listSeriesLabels(comparison.series);
  const [baseline, candidate] = [
    labels[pair.baselineIndex],
    labels[pair.candidateIndex],
  ];
  const numberedChanges = listNumberedChanges(pair);
  return (['worse', 'better'] as const)
    .filter(change => pair.changeCounts[change] > 0)
    .map(change => ({
      title: `Where ${candidate.shortName} is ${getChangeLabels(comparison)[change].toLowerCase()} than ${baseline.shortName}`,
      content: renderTable(
        numberedChanges.filter(location => location.change === change),
        [
          {
            title: 'No.',
            kind: 'badge',
            getCell: location =>
              (baseMap ?? planLayout) &&
              renderBadge(createListBadge(numberedChanges.indexOf(location))),
          },
          {
            title: 'Centre of the square',
            getCell: ({ gridCell }) =>
              gridCell &&
              formatCoordinate(getGridCellCenter(gridCell, GEOHASH_ZOOM_LEVEL)),
          },
          { title: 'Spot', getCell: location => location.label },
          { title: 'Room', getCell: location => location.roomName },
          ...listLevelColumns([baseline, candidate], report),
          {
            title: 'Change',
            kind: 'number',
            getCell: location => formatChange(location, comparison),
          },
        ]
      ),
      note: joinSentences(
        describeRowLimit(
          MAX_NUMBERED_CHANGE_COUNT,
          pair.changeCounts[change],
          'largest'
        ),
        getDefinitionOfMetric(comparison.metric).hasCarriers &&
          'Levels on 2G or 3G are marked, and rank below reliable LTE or 5G.'
      ),
    }));
}
