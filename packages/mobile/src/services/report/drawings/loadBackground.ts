// Loads what lies under a drawing: an image of the map, or a floor plan.
import type { Coordinate } from '@wavetrail/shared';

import { getPaddedBounds } from '../../../helpers/geometry';
import { fitMapExtent } from '../../../helpers/mercator';
import type { FloorPlan } from '../../../models/floorPlan';
import type { ReportContext } from '../ReportContext';
import { MAX_DRAWING_SIZE } from './drawing';
import type { BaseMap } from './mapDrawing';
import { createPlanLayout, type PlanLayout } from './planDrawing';

/** Leaves room for labels and for the map provider's logo. */
const MARGIN_RATIO = 0.09;

/** Resolves to null if `coordinates` is empty. */
export async function loadBaseMap(
  { platform: { mapSnapshotter }, signal }: ReportContext,
  coordinates: Coordinate[],
  heightPx: number = MAX_DRAWING_SIZE.height
): Promise<BaseMap | null> {
  const bounds = getPaddedBounds(coordinates, MARGIN_RATIO);
  if (!bounds) {
    return null;
  }
  const extent = fitMapExtent(bounds, {
    ...MAX_DRAWING_SIZE,
    height: heightPx,
  });
  return {
    extent,
    snapshot:
      mapSnapshotter && (await mapSnapshotter.takeSnapshot(extent, signal)),
  };
}

export async function loadPlanLayout(
  { platform: { imageStorage } }: ReportContext,
  floorPlan: FloorPlan
): Promise<PlanLayout> {
  const { imageId } = floorPlan;
  return createPlanLayout(
    floorPlan,
    imageId && (await imageStorage.readImageBase64(imageId))
  );
}
