// Selects the part of a layer that a response holds: a viewport or a page.
import {
  GEOHASH_ZOOM_LEVEL,
  getGridCellKey,
  getGridRanges,
  MAX_HEAT_CELL_COUNT,
  selectZoomLevel,
  type BoundingBox,
  type HeatPage,
  type HeatPageRequest,
  type HeatRequest,
  type HeatResult,
} from '@wavetrail/shared';

import type { GridSelection, HeatLayer } from './HeatLayer';

function selectViewport(
  bounds: BoundingBox,
  zoomLevel: number
): GridSelection[] {
  return getGridRanges(bounds, zoomLevel).map(range => ({ zoomLevel, range }));
}

/** Stops counting shortly beyond MAX_HEAT_CELL_COUNT. */
async function countVisibleCells(
  layer: HeatLayer,
  selections: GridSelection[]
): Promise<number> {
  let cellCount = 0;
  for (const selection of selections) {
    cellCount += await layer.countGridCells(selection, MAX_HEAT_CELL_COUNT + 1);
  }
  return cellCount;
}

/**
 * `supersetLayer` has every cell of `layer` and is faster to count. At a level
 * where its cells fit in the response, those of `layer` need no count.
 */
export async function queryViewport(
  layer: HeatLayer,
  { bbox, maxZoomLevel }: HeatRequest,
  supersetLayer: HeatLayer = layer
): Promise<HeatResult> {
  const zoomLevel = await selectZoomLevel(bbox, maxZoomLevel, async level => {
    const selections = selectViewport(bbox, level);
    const maxCellCount = await countVisibleCells(supersetLayer, selections);
    return layer === supersetLayer || maxCellCount <= MAX_HEAT_CELL_COUNT
      ? maxCellCount
      : countVisibleCells(layer, selections);
  });
  return layer.readHeat(selectViewport(bbox, zoomLevel));
}

async function countPages(layer: HeatLayer, pageSize: number): Promise<number> {
  const cellCount = await layer.countGridCells({
    zoomLevel: GEOHASH_ZOOM_LEVEL,
  });
  return Math.max(1, Math.ceil(cellCount / pageSize));
}

/** Pages by position, so an upload between two pages repeats no heat cell. */
export async function queryPage(
  layer: HeatLayer,
  { cursor, pageSize }: HeatPageRequest
): Promise<HeatPage> {
  const selection = { zoomLevel: GEOHASH_ZOOM_LEVEL, previousCell: cursor };
  const gridCells = await layer.listGridCells(selection, pageSize + 1);
  const lastCell =
    gridCells.length > pageSize ? gridCells[pageSize - 1] : undefined;
  return {
    ...(await layer.readHeat([{ ...selection, lastCell }])),
    nextCursor: lastCell ? getGridCellKey(lastCell) : null,
    pageCount: cursor ? undefined : await countPages(layer, pageSize),
  };
}
