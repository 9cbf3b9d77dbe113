// The card that replaces the Map's controls: a tapped heat cell, or a coverage hole.
import {
  getBoundsCenter,
  getGridCell,
  getLongitudeSpan,
  normalizeLongitude,
  type BoundingBox,
  type Coordinate,
  type HeatCell,
} from '@wavetrail/shared';
import { useCallback, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getBoundsSize, offsetCoordinate } from '../../helpers/geometry';
import type { CoverageHole } from '../../services/heatmap/coverageHoles';
import type { Heatmap } from '../../stores/heatmapStore';
import { useBackButton } from '../common/useBackButton';
import type { HeatSelection } from './useHeatSelection';

export interface SelectedHeatCell {
  coordinate: Coordinate;
  heatCell: HeatCell;
  /** The heatmap that holds `heatCell`. */
  heatmap: Heatmap;
}

interface CardState {
  selectedCell?: SelectedHeatCell;
  selectedHole?: CoverageHole;
}

interface MapCard extends CardState {
  /** The heat cell of `selectedCell`, if it is in the current heatmap. */
  outlinedHeatCell?: HeatCell;
  /** Returns false, and closes the card, if no heat cell is at `coordinate`. */
  selectHeatCell(coordinate: Coordinate): boolean;
  selectHole(hole: CoverageHole): void;
  closeCard(): void;
}

const CLOSED_STATE: CardState = {};

function findHeatCell(
  heatmap: Heatmap | null,
  coordinate: Coordinate
): SelectedHeatCell | undefined {
  if (!heatmap) {
    return undefined;
  }
  const { row, column } = getGridCell(coordinate, heatmap.zoomLevel);
  const heatCell = heatmap.heatCells.find(
    cell => cell.row === row && cell.column === column
  );
  return heatCell && { coordinate, heatCell, heatmap };
}

/** `bounds` is the top part of a screen whose height is `aspectRatio` widths. */
function isUnderSheet(
  { lat, lon }: Coordinate,
  bounds: BoundingBox,
  aspectRatio: number
): boolean {
  const top = { lat: bounds.north, lon: getBoundsCenter(bounds).lon };
  const bottom = offsetCoordinate(
    top,
    0,
    -aspectRatio * getBoundsSize(bounds).widthM
  );
  return (
    lat < bounds.south &&
    lat > bottom.lat &&
    Math.abs(normalizeLongitude(lon - top.lon)) < getLongitudeSpan(bounds) / 2
  );
}

export function useMapCard(
  { layer, filter }: HeatSelection,
  heatmap: Heatmap | null
): MapCard {
  const { width, height } = useWindowDimensions();
  const [{ selectedCell, selectedHole }, setState] = useState(CLOSED_STATE);
  const closeCard = useCallback(() => setState(CLOSED_STATE), []);
  useBackButton(Boolean(selectedCell ?? selectedHole), closeCard);
  useEffect(closeCard, [closeCard, layer, filter]);

  // The card closes for good when its heat cell leaves the map. It stays when it
  // merely covers that heat cell itself.
  const currentCell =
    selectedCell && findHeatCell(heatmap, selectedCell.coordinate);
  const hasLeftMap =
    selectedCell &&
    heatmap &&
    !currentCell &&
    !isUnderSheet(
      selectedCell.coordinate,
      heatmap.request.query.bounds,
      height / width
    );
  if (hasLeftMap) {
    closeCard();
  }

  return {
    selectedCell: currentCell ?? selectedCell,
    selectedHole,
    outlinedHeatCell: currentCell?.heatCell,
    selectHeatCell(coordinate) {
      const tappedCell = findHeatCell(heatmap, coordinate);
      setState({ selectedCell: tappedCell });
      return tappedCell !== undefined;
    },
    selectHole: hole => setState({ selectedHole: hole }),
    closeCard,
  };
}
