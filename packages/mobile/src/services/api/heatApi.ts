// Calls for the fleet and community heatmaps.
import {
  formatBboxParameter,
  getGridCellCenter,
  getGridRanges,
  heatResponseSchema,
  type BoundingBox,
  type HeatResult,
} from '@wavetrail/shared';

import type { HeatQuery } from '../../models/heatQuery';
import type { HttpClient } from './HttpClient';

/**
 * Moves each edge to the centre of its grid cell. The same cells are selected,
 * but a map centred on the user does not reveal their exact position.
 */
function snapBoundsToGrid({ bounds, maxZoomLevel }: HeatQuery): BoundingBox {
  const [first, last = first] = getGridRanges(bounds, maxZoomLevel);
  const { lat: south, lon: west } = getGridCellCenter(
    { row: first.minRow, column: first.minColumn },
    maxZoomLevel
  );
  const { lat: north, lon: east } = getGridCellCenter(
    { row: last.maxRow, column: last.maxColumn },
    maxZoomLevel
  );
  return { west, south, east, north };
}

function fetchHeat(
  client: HttpClient,
  path: string,
  query: HeatQuery,
  signal: AbortSignal
): Promise<HeatResult> {
  const parameters = new URLSearchParams({
    bbox: formatBboxParameter(snapBoundsToGrid(query)),
    metric: query.metric,
    maxZoomLevel: String(query.maxZoomLevel),
    includeOutages: 'true',
  });
  for (const name of ['carrier', 'networkType', 'daylightPeriod'] as const) {
    const value = query[name];
    if (value !== null) {
      parameters.append(name, value);
    }
  }
  return client.fetchJson(
    { method: 'GET', path: `${path}?${parameters}`, signal },
    heatResponseSchema
  );
}

export function fetchFleetHeat(
  client: HttpClient,
  fleetId: string,
  query: HeatQuery,
  signal: AbortSignal
): Promise<HeatResult> {
  return fetchHeat(client, `/fleets/${fleetId}/heat`, query, signal);
}

export function fetchCommunityHeat(
  client: HttpClient,
  query: HeatQuery,
  signal: AbortSignal
): Promise<HeatResult> {
  return fetchHeat(client, '/community/heat', query, signal);
}
