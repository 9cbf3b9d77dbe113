// The data of a comparison's report.
import { GEOHASH_ZOOM_LEVEL, getGridCellBounds } from '@wavetrail/shared';
import { sort } from 'd3-array';

import { getCorners } from '../../../helpers/geometry';
import type {
  LocationChange,
  PairComparison,
  SurveyComparison,
} from '../../../models/comparison';
import { listSeriesLabels } from '../../../signals/comparison/seriesLabels';
import { loadBaseMap, loadPlanLayout } from '../drawings/loadBackground';
import type { BaseMap } from '../drawings/mapDrawing';
import type { PlanLayout } from '../drawings/planDrawing';
import type { ReportContext } from '../ReportContext';

/** The limit applies to losses and to gains separately. */
export const MAX_NUMBERED_CHANGE_COUNT = 6;
/** A map of one of several pairs shares its page with that pair's tables. */
const SECTION_MAP_HEIGHT_PX = 360;

export interface ComparisonReport extends ReportContext {
  comparison: SurveyComparison;
  /** Each series that overlaps the first one, against it. */
  drawnPairs: PairComparison[];
  /** At most one of these two is set. */
  baseMap: BaseMap | null;
  planLayout: PlanLayout | null;
}

export async function loadComparisonReport(
  context: ReportContext,
  comparison: SurveyComparison
): Promise<ComparisonReport> {
  const { pairs, floorPlan } = comparison;
  const drawnPairs = pairs.filter(
    pair => pair.baselineIndex === 0 && pair.locationCount > 0
  );
  const corners = drawnPairs
    .flatMap(pair => pair.locations)
    .flatMap(({ gridCell }) =>
      gridCell
        ? getCorners(getGridCellBounds(gridCell, GEOHASH_ZOOM_LEVEL))
        : []
    );
  return {
    ...context,
    comparison,
    drawnPairs,
    baseMap: await loadBaseMap(
      context,
      corners,
      pairs.length > 1 ? SECTION_MAP_HEIGHT_PX : undefined
    ),
    planLayout: floorPlan && (await loadPlanLayout(context, floorPlan)),
  };
}

/** Returns the largest losses, then the largest gains. A change of service is largest. */
export function listNumberedChanges({
  locations,
}: PairComparison): LocationChange[] {
  const largestFirst = sort(
    locations,
    ({ difference }) => -Math.abs(difference ?? Number.MAX_VALUE)
  );
  return (['worse', 'better'] as const).flatMap(change =>
    largestFirst
      .filter(location => location.change === change)
      .slice(0, MAX_NUMBERED_CHANGE_COUNT)
  );
}

export function describePairing(
  { comparison }: ComparisonReport,
  { candidateIndex, baselineIndex }: PairComparison
): string {
  const labels = listSeriesLabels(comparison.series);
  return `${labels[candidateIndex].shortName} against ${labels[baselineIndex].shortName}`;
}
