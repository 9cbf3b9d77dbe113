// The Map screen's camera: it opens on the user's data, or else their position.
import type { BoundingBox, DaylightPeriod } from '@wavetrail/shared';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../context/ServicesContext';
import { UserFacingError } from '../../helpers/errors';
import {
  getBoundsAround,
  getCorners,
  getPaddedBounds,
  WORLD_BOUNDS,
} from '../../helpers/geometry';
import { useAction } from '../common/useAction';
import { useFollowCamera, type FollowCamera } from '../map/useFollowCamera';
import { useSystemSettings } from '../recording/useSystemSettings';
import type { HeatSelection } from './useHeatSelection';

/** The map opens on the data within this distance of the newest reading. */
const OPENING_RADIUS_M = 4000;

/** An area that another screen asks the Map to show. */
export interface MapFocus {
  area: BoundingBox;
  daylightPeriod: DaylightPeriod | null;
}

export interface CoverageCamera extends FollowCamera {
  showAllHeatCells(): void;
  locateUser(): void;
}

export function useCoverageCamera(
  { layer, filter, latestReading, setDaylightPeriod }: HeatSelection,
  mapFocus: MapFocus | undefined
): CoverageCamera {
  const { heatmapService, availabilityMonitor } = useServices();
  const { explainBlockReason } = useSystemSettings();
  const followCamera = useFollowCamera(false);
  const { moveCamera, startFollowing } = followCamera;

  const opening = useAction(async () => {
    if (latestReading) {
      const searchBounds = getBoundsAround(latestReading, OPENING_RADIUS_M);
      const dataBounds = await heatmapService.findDataBounds(
        'personal',
        filter,
        searchBounds
      );
      moveCamera({ bounds: dataBounds ?? searchBounds });
    } else {
      startFollowing();
    }
  });
  const openMap = useEffectEvent(opening.run);
  const isLoaded = latestReading !== undefined;
  const hasOpenedRef = useRef(false);
  useEffect(() => {
    if (isLoaded && !hasOpenedRef.current) {
      hasOpenedRef.current = true;
      openMap();
    }
  }, [isLoaded]);

  useEffect(() => {
    if (mapFocus) {
      setDaylightPeriod(mapFocus.daylightPeriod);
      moveCamera({
        bounds: getPaddedBounds(getCorners(mapFocus.area)) ?? mapFocus.area,
      });
    }
  }, [mapFocus, setDaylightPeriod, moveCamera]);

  const fitting = useAction(async () => {
    const bounds = await heatmapService.findDataBounds(
      layer,
      filter,
      WORLD_BOUNDS
    );
    if (!bounds) {
      throw new UserFacingError(
        'No readings anywhere match this layer and these filters.'
      );
    }
    moveCamera({ bounds });
  });

  const locating = useAction(async () => {
    const blockReason = await availabilityMonitor.requestLocationAccess();
    if (blockReason && blockReason !== 'locationApproximate') {
      await explainBlockReason(blockReason);
    } else {
      startFollowing();
    }
  });

  return {
    ...followCamera,
    showAllHeatCells: fitting.run,
    locateUser: locating.run,
  };
}
