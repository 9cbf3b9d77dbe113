// The circle of an exclusion zone and the phone's position on a map. A tap moves
// the centre.
import type { Coordinate } from '@wavetrail/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState, type ReactElement } from 'react';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useServices } from '../../context/ServicesContext';
import { getBoundsAround } from '../../helpers/geometry';
import { OVERVIEW_CAMERA } from '../../hooks/map/useResolvedCamera';
import { RoundButton } from '../common/RoundButton';
import { BaseMap } from '../map/BaseMap';
import { MapButtons } from '../map/MapButtons';
import { MapFrame } from '../map/MapFrame';

/** Until the zone has a centre, the map shows this far around the last fix. */
const INITIAL_VIEW_RADIUS_M = 800;
/** The radius of the view, as a multiple of the zone's radius. */
const VIEW_RADIUS_RATIO = 1.8;
/** The dot at the centre, as a share of the radius. */
const CENTER_DOT_RADIUS_SHARE = 0.04;

interface ExclusionZoneMapProps {
  center: Coordinate | null;
  radiusM: number;
  position: Coordinate | null;
  onCenterChange(center: Coordinate): void;
}

export function ExclusionZoneMap({
  center,
  radiusM,
  position,
  onCenterChange,
}: ExclusionZoneMapProps): ReactElement {
  const { colors } = useDesignTokens();
  const { positionStore } = useServices();
  const [initialCamera] = useState(() => {
    const lastPosition = positionStore.getState().position;
    return lastPosition
      ? { bounds: getBoundsAround(lastPosition, INITIAL_VIEW_RADIUS_M) }
      : OVERVIEW_CAMERA;
  });
  const camera = useMemo(
    () =>
      center
        ? { bounds: getBoundsAround(center, VIEW_RADIUS_RATIO * radiusM) }
        : initialCamera,
    [center, radiusM, initialCamera]
  );
  const circleStyle = {
    fillColor: colors.primaryOverlay,
    strokeColor: colors.primaryText,
    strokeWidth: 2,
  };
  const circles = center && [
    { ...circleStyle, id: 'zone', center, radiusM },
    {
      ...circleStyle,
      id: 'center',
      center,
      radiusM: CENTER_DOT_RADIUS_SHARE * radiusM,
    },
  ];
  const markers = position && [
    { id: 'position', coordinate: position, color: colors.primary },
  ];
  return (
    <MapFrame>
      <BaseMap
        camera={camera}
        bottomInsetPt={0}
        circles={circles ?? []}
        markers={markers ?? []}
        onPress={onCenterChange}
      />
      {position && (
        <MapButtons bottomInsetPt={0}>
          <RoundButton
            icon={LocateFixed}
            label="Centre the area on my position"
            isFloating
            onPress={() => onCenterChange(position)}
          />
        </MapButtons>
      )}
    </MapFrame>
  );
}
