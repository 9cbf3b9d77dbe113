// The coverage holes in view, of the carrier that the map is filtered to.
import { getBoundsCenter } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { formatCount } from '../../helpers/formatNumber';
import { getDistanceM } from '../../helpers/geometry';
import { usePosition } from '../../hooks/map/usePosition';
import type { HeatFilter } from '../../models/heatQuery';
import type { CoverageHole } from '../../services/heatmap/coverageHoles';
import type { ViewSummary } from '../../services/heatmap/HeatAnalyzer';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import { Section } from '../common/Section';
import { CoverageHoleList } from './CoverageHoleList';

interface CoverageHoleSectionProps {
  summary: ViewSummary;
  filter: HeatFilter;
  personalFilter: HeatFilter | undefined;
  onHolePress(hole: CoverageHole): void;
}

/** From further away, every hole would have the same distance and direction. */
const MAX_USER_DISTANCE_M = 30_000;

export function CoverageHoleSection({
  summary,
  filter: { metric, carrier },
  ...listProps
}: CoverageHoleSectionProps): ReactElement | null {
  const position = usePosition();
  const center = getBoundsCenter(summary.heatmap.request.query.bounds);
  const origin =
    position && getDistanceM(position, center) <= MAX_USER_DISTANCE_M
      ? position
      : center;
  const holes = summary.holes.filter(
    hole => carrier === null || hole.carrier === carrier
  );
  if (holes.length === 0) {
    return null;
  }
  const title = formatCount(
    holes.length,
    getDefinitionOfMetric(metric).coverageHoleNoun
  );
  return (
    <Section
      title={title}
      note={`Distances are from ${origin === position ? 'your position' : 'the centre of the map'}.`}
    >
      <CoverageHoleList
        title={title}
        holes={holes}
        origin={origin}
        {...listProps}
      />
    </Section>
  );
}
