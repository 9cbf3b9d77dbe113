// The circle of an exclusion zone on a map. A tap moves its centre.
import type { Coordinate } from '@wavetrail/shared';
import { useMemo, type ReactElement } from 'react';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { getBoundsAround } from '../../helpers/geometry';
import { OVERVIEW_CAMERA } from '../../hooks/map/useResolvedCamera';
import { BaseMap } from '../map/BaseMap';
import { MapFrame } from '../map/MapFrame';

interface ExclusionZoneMapProps {
  center: Coordinate | null;
  radiusM: number;
  onPress(coordinate: Coordinate): void;
}

export function ExclusionZoneMap({
  center,
  radiusM,
  onPress,
}: ExclusionZoneMapProps): ReactElement {
  const { colors } = useDesignTokens();
  const camera = useMemo(
    () =>
      center
        ? { bounds: getBoundsAround(center, 1.8 * radiusM) }
        : OVERVIEW_CAMERA,
    [center, radiusM]
  );
  const circleStyle = {
    fillColor: colors.primaryOverlay,
    strokeColor: colors.primaryText,
    strokeWidth: 2,
  };
  const overlays = center && {
    circles: [{ id: 'zone', center, radiusM, ...circleStyle }],
    markers: [{ id: 'center', coordinate: center, color: colors.primary }],
  };
  return (
    <MapFrame>
      <BaseMap
        camera={camera}
        bottomInsetPt={0}
        onPress={onPress}
        {...overlays}
      />
    </MapFrame>
  );
}
