// The Map screen's camera: it opens on the user's data, or else their position.
import {
  DAYLIGHT_PERIODS,
  type BoundingBox,
  type DaylightPeriod,
} from '@wavetrail/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { UserFacingError } from '../../helpers/errors';
import {
  getBoundsAround,
  getCorners,
  getPaddedBounds,
  WORLD_BOUNDS,
} from '../../helpers/geometry';
import { createHeatFilter } from '../../models/heatQuery';
import { METRIC_DISPLAYS } from '../../signals/signalDefinitions';
import { EMPTY_MAP_FILTERS } from '../../stores/mapSelectionStore';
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
  /** False until the first view has been chosen. */
  hasOpened: boolean;
  showAllHeatCells(): void;
  locateUser(): void;
}

export function useCoverageCamera(
  {
    layer,
    filter,
    latestReading,
    updateSelection,
    setDaylightPeriod,
  }: HeatSelection,
  mapFocus: MapFocus | undefined
): CoverageCamera {
  const { heatmapService, availabilityMonitor } = useServices();
  const { explainBlockReason } = useSystemSettings();
  const showToast = useToast();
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
  const [hasOpened, setHasOpened] = useState(false);
  const openMap = useEffectEvent(async () => {
    await opening.run();
    setHasOpened(true);
  });
  const isLoaded = latestReading !== undefined;
  const hasStartedRef = useRef(false);
  useEffect(() => {
    if (isLoaded && !hasStartedRef.current) {
      hasStartedRef.current = true;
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

  /** Drops the filters, and changes the daylight period if that is needed too. */
  async function showUnfilteredHeatCells(): Promise<void> {
    const { metric, daylightPeriod: currentPeriod } = filter;
    const periods = currentPeriod
      ? new Set([currentPeriod, ...DAYLIGHT_PERIODS])
      : [null];
    for (const daylightPeriod of periods) {
      const bounds = await heatmapService.findDataBounds(
        layer,
        { ...createHeatFilter(metric), daylightPeriod },
        WORLD_BOUNDS
      );
      if (bounds) {
        updateSelection(EMPTY_MAP_FILTERS);
        setDaylightPeriod(daylightPeriod);
        moveCamera({ bounds });
        showToast({
          tone: 'success',
          text: 'Nothing matched the filters, so they were reset.',
        });
        return;
      }
    }
    throw new UserFacingError(
      `This layer has no ${METRIC_DISPLAYS[metric].label} readings yet.`
    );
  }

  const fitting = useAction(async () => {
    const bounds = await heatmapService.findDataBounds(
      layer,
      filter,
      WORLD_BOUNDS
    );
    if (bounds) {
      moveCamera({ bounds });
    } else {
      await showUnfilteredHeatCells();
    }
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
    hasOpened,
    showAllHeatCells: fitting.run,
    locateUser: locating.run,
  };
}
