// Turns pages of heat cells into the text of a GeoJSON (RFC 7946) or CSV file.
import {
  getGridCellBounds,
  getGridCellCenter,
  type HeatCell,
  type HeatResult,
} from '@wavetrail/shared';
import Papa from 'papaparse';

import type { HeatFilter } from '../../models/heatQuery';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import { escapeText } from '../surveyFile/textEscaping';
import { formatCsvRows } from './csvRecords';
import {
  getHeatCellProperties,
  listPropertyNames,
  type Properties,
} from './heatCellProperties';

export type HeatFileFormat = 'geojson' | 'csv';

/** A file is `header`, the pages joined by `pageSeparator`, and `footer`. */
export interface HeatFormatter {
  header: string;
  formatPage(page: HeatResult): string;
  pageSeparator: string;
  footer: string;
}

/** An exterior ring is closed and runs counterclockwise. */
function getRing(heatCell: HeatCell, zoomLevel: number): number[][] {
  const { west, south, east, north } = getGridCellBounds(heatCell, zoomLevel);
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function createGeoJsonFormatter(filter: HeatFilter): HeatFormatter {
  const formatFeature = (heatCell: HeatCell, zoomLevel: number): string =>
    JSON.stringify({
      type: 'Feature',
      geometry: {
        type: 'Polygon',
        coordinates: [getRing(heatCell, zoomLevel)],
      },
      properties: getHeatCellProperties(heatCell, zoomLevel, filter),
    });
  return {
    header: '{"type":"FeatureCollection","features":[\n',
    formatPage: ({ heatCells, zoomLevel }) =>
      heatCells.map(heatCell => formatFeature(heatCell, zoomLevel)).join(',\n'),
    pageSeparator: ',\n',
    footer: '\n]}\n',
  };
}

function createCsvRecord(
  heatCell: HeatCell,
  zoomLevel: number,
  filter: HeatFilter
): Properties {
  const properties = getHeatCellProperties(heatCell, zoomLevel, filter);
  const vertices = getRing(heatCell, zoomLevel).map(vertex => vertex.join(' '));
  return {
    ...properties,
    ...getGridCellCenter(heatCell, zoomLevel),
    top_carrier:
      properties.top_carrier && escapeText(String(properties.top_carrier)),
    wkt: `POLYGON((${vertices.join()}))`,
  };
}

/** The header is written before the later pages are known. */
function listCsvCarriers(filter: HeatFilter, firstPage: HeatResult): string[] {
  if (!getDefinitionOfMetric(filter.metric).hasCarriers) {
    return [];
  }
  // `filter.carrier` can be an alias of the name that the heat cells have.
  const [{ carrier }] = firstPage.heatCells[0].breakdown;
  return filter.carrier !== null && carrier !== null
    ? [carrier]
    : firstPage.carriers;
}

function createCsvFormatter(
  filter: HeatFilter,
  firstPage: HeatResult
): HeatFormatter {
  const columns = [
    'lat',
    'lon',
    ...listPropertyNames(listCsvCarriers(filter, firstPage)),
    'wkt',
  ];
  const headerRecord = Object.fromEntries(columns.map(name => [name, name]));
  return {
    header: Papa.BYTE_ORDER_MARK + formatCsvRows(columns, [headerRecord]),
    formatPage: ({ heatCells, zoomLevel }) =>
      formatCsvRows(
        columns,
        heatCells.map(heatCell => createCsvRecord(heatCell, zoomLevel, filter))
      ),
    pageSeparator: '',
    footer: '',
  };
}

export const HEAT_FORMATTER_FACTORIES: Record<
  HeatFileFormat,
  (filter: HeatFilter, firstPage: HeatResult) => HeatFormatter
> = {
  geojson: createGeoJsonFormatter,
  csv: createCsvFormatter,
};
