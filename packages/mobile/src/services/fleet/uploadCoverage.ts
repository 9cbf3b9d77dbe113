// Computes an upload's class shares, carrier ranking and coverage holes.
import {
  GEOHASH_ZOOM_LEVEL,
  NETWORK_TYPES,
  type HeatCell,
  type HeatResult,
} from '@wavetrail/shared';
import { greatest } from 'd3-array';

import { yieldToEventLoop } from '../../helpers/eventLoop';
import { formatCount, formatShare } from '../../helpers/formatNumber';
import type { HeatFilter } from '../../models/heatQuery';
import { getClassShares, type ClassShare } from '../../signals/classShares';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import { rankCarriers, type CarrierRanking } from '../heatmap/carrierRanking';
import { findCoverageHoles, type CoverageHole } from '../heatmap/coverageHoles';
import { createHeatClassifier } from '../heatmap/heatClassifier';
import type { HeatPageReader } from '../heatmap/HeatPageReader';

/** `carriers` and `networkTypes` are the upload's own, not the whole fleet's. */
export interface UploadCoverage extends HeatResult {
  classShares: ClassShare[];
  /** Empty for a signal type without carriers. */
  ranking: CarrierRanking;
  holes: CoverageHole[];
}

function listFilterValues(
  heatCells: HeatCell[]
): Pick<HeatResult, 'carriers' | 'networkTypes'> {
  const entries = heatCells.flatMap(heatCell => heatCell.breakdown);
  return {
    carriers: [
      ...new Set(entries.flatMap(entry => entry.carrier ?? [])),
    ].sort(),
    networkTypes: NETWORK_TYPES.filter(type =>
      entries.some(entry => entry.networkType === type)
    ),
  };
}

/** Reads every geohash-7 cell. `filter` must come from getCoverageFilter. */
export async function loadUploadCoverage(
  reader: HeatPageReader,
  filter: HeatFilter,
  signal: AbortSignal
): Promise<UploadCoverage> {
  const zoomLevel = GEOHASH_ZOOM_LEVEL;
  const heatCells: HeatCell[] = [];
  await reader.readPages(
    { layer: 'fleet', filter, bounds: null, zoomLevel },
    signal,
    page => {
      heatCells.push(...page.heatCells);
    }
  );
  const { classes, getClass } = createHeatClassifier(
    filter.metric,
    filter.daylightPeriod
  );
  const classShares = getClassShares(classes, heatCells, getClass);
  await yieldToEventLoop();
  const ranking = rankCarriers(
    getDefinitionOfMetric(filter.metric).hasCarriers ? heatCells : []
  );
  await yieldToEventLoop();
  const holes = findCoverageHoles({ heatCells, zoomLevel }, filter);
  return {
    heatCells,
    zoomLevel,
    ...listFilterValues(heatCells),
    classShares,
    ranking,
    holes,
  };
}

export function describeUploadCoverage({
  heatCells,
  classShares,
  ranking: { ranked, unranked },
}: UploadCoverage): string {
  const score = ranked[0] ?? unranked[0];
  if (score) {
    const carrier = score.carrier ?? 'The network';
    const noun = ranked.length > 1 ? 'common square' : 'square';
    const sentence = `${carrier} covers ${formatShare(score.shares.covered)} of ${formatCount(score.heatCellCount, noun)}`;
    return ranked.length > 1
      ? `${sentence}, ${ranked[1].carrier} ${formatShare(ranked[1].shares.covered)}`
      : sentence;
  }
  const mainShare = greatest(classShares, ({ share }) => share);
  return mainShare
    ? `${mainShare.valueClass.label} in ${formatShare(mainShare.share)} of ${formatCount(heatCells.length, 'square')}`
    : 'No squares to judge';
}
