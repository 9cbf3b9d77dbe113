// A survey's path, highlighted between the readings that a trim would keep.
import type { BoundingBox } from '@wavetrail/shared';
import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { SurveyPoint } from '../../models/series';
import {
  buildPathSections,
  createPathPolylines,
} from '../../services/analysis/pathSections';
import { createHighlightColoring } from '../../signals/pathColoring';
import { BaseMap } from '../map/BaseMap';
import { MapFrame } from '../map/MapFrame';

interface TrimMapProps {
  points: SurveyPoint[];
  bounds: BoundingBox;
  startIndex: number;
  endIndex: number;
}

export function TrimMap({
  points,
  bounds,
  startIndex,
  endIndex,
}: TrimMapProps): ReactElement {
  const color = useDesignTokens().colors.primary;
  const camera = useMemo(() => ({ bounds }), [bounds]);
  // The markers follow a drag at once, and the path when there is time.
  const startMs = useDeferredValue(points[startIndex].t);
  const endMs = useDeferredValue(points[endIndex].t);
  const polylines = useMemo(() => {
    const coloring = createHighlightColoring(
      ({ t }) => t >= startMs && t <= endMs
    );
    return createPathPolylines(buildPathSections(points, coloring), 'path');
  }, [points, startMs, endMs]);
  return (
    <MapFrame>
      <BaseMap
        camera={camera}
        bottomInsetPt={0}
        polylines={polylines}
        markers={[
          { id: 'start', coordinate: points[startIndex], color },
          { id: 'end', coordinate: points[endIndex], color },
        ]}
      />
    </MapFrame>
  );
}
