// The cellular part of a report: network types, carriers, bands and serving cells.
import { groups, sort, sum } from 'd3-array';

import { formatNumber, formatShare } from '../../../helpers/formatNumber';
import { describeBand, getBand } from '../../../signals/cellular/band';
import type { ServingCellSummary } from '../../../signals/cellular/CellularSummarizer';
import {
  describePingPongs,
  describeRadio,
  getServingCellTitle,
  listNetworkStatistics,
} from '../../../signals/cellular/servingCellLabels';
import { describeSite, getSite } from '../../../signals/cellular/site';
import { NETWORK_TYPE_LABELS } from '../../../signals/labels';
import { METRIC_DISPLAYS } from '../../../signals/signalDefinitions';
import { getMean } from '../../heatmap/heatClassifier';
import { renderStatistics, type ReportSection } from '../document/layout';
import {
  describeRowLimit,
  renderBar,
  renderTable,
  type Column,
} from '../document/tables';
import type { SimReport } from '../survey/SimReport';
import { summarizeSurveyValues } from '../survey/valueSections';
import { summarizeNetwork, type NetworkSummary } from './networkSummary';
import type { SignalReport } from './SignalReport';

const MAX_BAND_ROW_COUNT = 12;
const MAX_SERVING_CELL_ROW_COUNT = 12;
const MAX_NAMED_CARRIER_COUNT = 3;

function describeCarriers(report: SimReport): string {
  const { servingCells } = summarizeNetwork(report);
  // Without any service there is no serving cell, but a reading has its carrier.
  const sources = [
    ...servingCells,
    ...report.analysis.displayPoints.slice(0, 1),
  ];
  const names = new Set(sources.map(report.getCarrierName));
  return [...names].slice(0, MAX_NAMED_CARRIER_COUNT).join(', ');
}

/** A row is one serving cell, or several that share a band. */
function listTotalColumns(
  { metric, sampleNoun, sampleCount }: NetworkSummary,
  { formatter }: SimReport
): Column<ServingCellSummary[]>[] {
  return [
    {
      title: `Share of ${sampleNoun}`,
      kind: 'number',
      getCell: group =>
        formatShare(
          sum(group, servingCell => servingCell.readingCount) / sampleCount
        ),
    },
    {
      title: `${METRIC_DISPLAYS[metric].label}, mean`,
      kind: 'number',
      getCell: group =>
        formatter.formatQuantity(
          metric,
          getMean({
            sum: sum(group, servingCell => servingCell.sum),
            count: sum(group, servingCell => servingCell.count),
          })
        ),
    },
  ];
}

function createNetworkSection(summary: NetworkSummary): ReportSection {
  const { networkTypeShares, handovers, sampleNoun } = summary;
  const pingPongNote = describePingPongs(handovers);
  return {
    title: 'Network',
    content: [
      sampleNoun === 'readings' &&
        renderStatistics(listNetworkStatistics(summary)),
      renderTable(networkTypeShares, [
        {
          title: 'Network type',
          getCell: ({ valueClass }) => valueClass.label,
        },
        {
          title: `Share of ${sampleNoun}`,
          kind: 'number',
          getCell: ({ share }) => formatShare(share),
        },
        { title: '', kind: 'badge', getCell: ({ share }) => renderBar(share) },
      ]),
    ],
    note: pingPongNote && `Handovers: ${pingPongNote}`,
  };
}

/** Returns null if it would only repeat the network types or the serving cell. */
function createBandSection(
  summary: NetworkSummary,
  report: SimReport
): ReportSection | null {
  const { getCarrierName } = report;
  const { servingCells } = summary;
  const hasBands = servingCells.some(
    servingCell => getBand(servingCell) !== null
  );
  const carrierCount = new Set(servingCells.map(getCarrierName)).size;
  if (servingCells.length < 2 || (!hasBands && carrierCount < 2)) {
    return null;
  }
  const bands = sort(
    groups(
      servingCells,
      servingCell =>
        `${getCarrierName(servingCell)}/${describeRadio(servingCell)}`
    ).map(([, group]) => group),
    group => -sum(group, servingCell => servingCell.readingCount)
  );
  return {
    title: 'Carriers and bands',
    content: renderTable(bands.slice(0, MAX_BAND_ROW_COUNT), [
      {
        title: 'Carrier',
        getCell: ([servingCell]) => getCarrierName(servingCell),
      },
      {
        title: 'Network',
        kind: 'label',
        getCell: ([servingCell]) =>
          NETWORK_TYPE_LABELS[servingCell.networkType],
      },
      {
        title: 'Band',
        kind: 'label',
        getCell: ([servingCell]) => {
          const band = getBand(servingCell);
          return band && describeBand(band);
        },
      },
      {
        title: 'Cells',
        kind: 'number',
        getCell: group => formatNumber(group.length),
      },
      ...listTotalColumns(summary, report),
    ]),
    note: describeRowLimit(MAX_BAND_ROW_COUNT, bands.length, 'most used'),
  };
}

function createServingCellSection(
  summary: NetworkSummary,
  report: SimReport
): ReportSection {
  const { servingCells } = summary;
  const rows = servingCells
    .slice(0, MAX_SERVING_CELL_ROW_COUNT)
    .map(servingCell => [servingCell]);
  return {
    title: 'Serving cells',
    content: renderTable(rows, [
      {
        title: 'Cell',
        getCell: ([servingCell]) => getServingCellTitle(servingCell),
      },
      {
        title: 'Network',
        getCell: ([servingCell]) =>
          `${report.getCarrierName(servingCell)} ${describeRadio(servingCell)}`,
      },
      {
        title: 'Site',
        kind: 'label',
        getCell: ([servingCell]) => {
          const site = getSite(servingCell);
          return site && describeSite(site);
        },
      },
      { title: 'PCI', kind: 'number', getCell: ([{ pci }]) => pci?.toString() },
      ...listTotalColumns(summary, report),
    ]),
    note: describeRowLimit(
      MAX_SERVING_CELL_ROW_COUNT,
      servingCells.length,
      'most used'
    ),
  };
}

export const CELLULAR_REPORT: SignalReport = {
  describeMeasurement: metric =>
    `${METRIC_DISPLAYS[metric].label}. ${METRIC_DISPLAYS[metric].description}`,
  limitations:
    'Data speed and calls were not tested. Another phone can read several dB higher or lower.',
  describeSubject: describeCarriers,
  summarizeValues: summarizeSurveyValues,
  listDetailSections(report) {
    const summary = summarizeNetwork(report);
    const hasService = summary.servingCells.length > 0;
    return [
      summary.sampleCount > 1 ? createNetworkSection(summary) : null,
      createBandSection(summary, report),
      hasService ? createServingCellSection(summary, report) : null,
    ];
  },
};
