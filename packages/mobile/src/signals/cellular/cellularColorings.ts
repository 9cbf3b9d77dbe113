// Colours a cellular survey's path by serving cell, band or network type.
import { least } from 'd3-array';

import type { RoutePoint } from '../../models/series';
import { CATEGORY_COLORS } from '../categoryColors';
import type { PathColoring } from '../pathColoring';
import {
  getNetworkClass,
  NETWORK_TYPE_CLASSES,
  NO_SERVICE_CLASS,
  READING_NETWORK_CLASSES,
  type ValueClass,
} from '../valueClasses';
import { getBand } from './band';
import type { CellularSummary, ServingCellSummary } from './CellularSummarizer';
import { createServingCellKeyGetter } from './servingCellKey';
import { getServingCellTitle } from './servingCellLabels';

/** With more serving cells, their names would cover the map. */
const MAX_LEGEND_CELL_COUNT = 4;

type ServingCells = Pick<CellularSummary, 'servingCells' | 'handovers'>;

/**
 * Maps each serving cell's key to its class. Colours repeat, but two cells with
 * a handover between them share one only if no other is free.
 */
export function assignServingCellClasses({
  servingCells,
  handovers,
}: ServingCells): Map<string, ValueClass> {
  const adjacentCells = new Map(
    servingCells.map(servingCell => [
      servingCell,
      new Set<ServingCellSummary>(),
    ])
  );
  for (const { fromCell, toCell } of handovers) {
    adjacentCells.get(fromCell)?.add(toCell);
    adjacentCells.get(toCell)?.add(fromCell);
  }
  const classesByKey = new Map<string, ValueClass>();
  const palette = CATEGORY_COLORS.map(color => ({ color, useCount: 0 }));
  for (const [servingCell, neighbors] of adjacentCells) {
    const takenColors = Array.from(
      neighbors,
      ({ key }) => classesByKey.get(key)?.color
    );
    const freeEntries = palette.filter(
      ({ color }) => !takenColors.includes(color)
    );
    const entry = least(freeEntries, ({ useCount }) => useCount) ?? palette[0];
    entry.useCount += 1;
    classesByKey.set(servingCell.key, {
      label: getServingCellTitle(servingCell),
      color: entry.color,
      shape: 'square',
    });
  }
  return classesByKey;
}

function createCategoryColoring(
  getCategory: (point: RoutePoint) => ValueClass | undefined,
  classes: ValueClass[]
): PathColoring {
  return {
    getClass: point =>
      point.hasNoSignal
        ? NO_SERVICE_CLASS
        : (getCategory(point) ?? NETWORK_TYPE_CLASSES.unknown),
    priorityClasses: [NO_SERVICE_CLASS],
    legendClasses: [
      ...new Set([...classes, NETWORK_TYPE_CLASSES.unknown, NO_SERVICE_CLASS]),
    ],
  };
}

/** `classesByKey` maps a serving cell's key to its class. */
function createCellColoring(
  classesByKey: Map<string, ValueClass>,
  legendClasses: ValueClass[]
): PathColoring {
  const getServingCellKey = createServingCellKeyGetter();
  return createCategoryColoring(
    point => classesByKey.get(getServingCellKey(point)),
    legendClasses
  );
}

export function createServingCellColoring(summary: ServingCells): PathColoring {
  const classesByKey = assignServingCellClasses(summary);
  return classesByKey.size <= MAX_LEGEND_CELL_COUNT
    ? createCellColoring(classesByKey, [...classesByKey.values()])
    : {
        ...createCellColoring(classesByKey, []),
        legendNote: 'A new colour is a handover',
      };
}

/** A point has the band of its serving cell, which never changes channel. */
export function createBandColoring({
  servingCells,
}: ServingCells): PathColoring {
  const classesByBand = new Map<string, ValueClass>();
  const classesByKey = new Map<string, ValueClass>();
  for (const servingCell of servingCells) {
    const label = getBand(servingCell)?.name;
    if (label !== undefined) {
      const color =
        CATEGORY_COLORS[classesByBand.size % CATEGORY_COLORS.length];
      const bandClass = classesByBand.get(label) ?? {
        label,
        color,
        shape: 'square',
      };
      classesByBand.set(label, bandClass);
      classesByKey.set(servingCell.key, bandClass);
    }
  }
  return createCellColoring(classesByKey, [...classesByBand.values()]);
}

export const NETWORK_COLORING = createCategoryColoring(
  getNetworkClass,
  READING_NETWORK_CLASSES
);
