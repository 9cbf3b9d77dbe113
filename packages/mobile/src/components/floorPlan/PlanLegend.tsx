// Explains the colours of a plan, and the mark of a point that falls short.
import type { ReactElement } from 'react';

import type { PlanView } from '../../hooks/floorPlan/usePlanView';
import { listPointClasses } from '../../services/floorPlan/strongestTransmitters';
import { getIndoorScale } from '../../signals/indoorScale';
import type { ValueClass } from '../../signals/valueClasses';
import { PLAN_COLORS } from '../../theme/colors';
import { HeatLegend } from '../heatmap/HeatLegend';

const FAILING_CLASS: ValueClass = {
  label: 'Falls short',
  color: PLAN_COLORS.failure,
  shape: 'triangle',
};

interface PlanLegendProps {
  view: PlanView;
}

export function PlanLegend({
  view: { coloring, metric, points, markers },
}: PlanLegendProps): ReactElement {
  return coloring === 'transmitter' ? (
    <HeatLegend
      metric={metric}
      classifier={{ scale: null, classes: listPointClasses(points) }}
    />
  ) : (
    <HeatLegend
      metric={metric}
      classifier={{ scale: getIndoorScale(metric), classes: [] }}
      symbolClasses={
        markers.some(marker => marker.isFailing) ? [FAILING_CLASS] : []
      }
    />
  );
}
