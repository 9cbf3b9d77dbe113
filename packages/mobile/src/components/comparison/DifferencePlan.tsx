// The floor plan of two surveys, with the change at each point that they share.
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';

import {
  findNearestWithin,
  type FloorPlan,
  type PlanPosition,
} from '../../models/floorPlan';
import {
  createDifferenceHeatmap,
  listDifferenceMarkers,
} from '../../services/comparison/differencePlan';
import { PlanCanvas } from '../floorPlan/PlanCanvas';
import type { DifferenceViewProps } from './DifferenceViewProps';

export function DifferencePlan({
  comparison,
  floorPlan,
  selectedKeys,
  onSelect,
  ...canvasProps
}: DifferenceViewProps & { floorPlan: FloorPlan }): ReactElement {
  const [{ locations }] = comparison.pairs;
  const markers = useMemo(
    () => listDifferenceMarkers(locations, comparison),
    [locations, comparison]
  );
  const { data: heatmap } = useQuery({
    queryKey: ['differenceHeatmap', markers],
    queryFn: () => createDifferenceHeatmap(floorPlan, locations, comparison),
  });

  function selectMarker(position: PlanPosition, toleranceM: number): void {
    const tapped = findNearestWithin(locations, position, toleranceM);
    onSelect(new Set(tapped ? [tapped.key] : []));
  }

  return (
    <PlanCanvas
      {...canvasProps}
      floorPlan={floorPlan}
      heatmap={heatmap}
      markers={markers}
      cursors={markers.filter(({ id }) => selectedKeys.has(id))}
      hasScaleBar
      onTap={selectMarker}
    />
  );
}
