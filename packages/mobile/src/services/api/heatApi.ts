// Calls for the fleet and community heatmaps.
import {
  formatBboxParameter,
  formatUtcDate,
  getCenterBounds,
  getGridRanges,
  heatPageResponseSchema,
  heatResponseSchema,
  type BoundingBox,
  type HeatPage,
  type HeatResult,
} from '@wavetrail/shared';

import type { HeatFilter, HeatQuery } from '../../models/heatQuery';
import type { HttpClient } from './HttpClient';

/** About 400 kB of JSON with two carriers in each cell, or 40 kB after gzip. */
const HEAT_PAGE_SIZE = 1000;

/**
 * Moves each edge to the centre of its grid cell. The same cells are selected,
 * but a map centred on the user does not reveal their exact position.
 */
function snapBoundsToGrid({ bounds, maxZoomLevel }: HeatQuery): BoundingBox {
  return getCenterBounds(getGridRanges(bounds, maxZoomLevel), maxZoomLevel);
}

function formatOptionalDate(timeMs: number | null): string | null {
  return timeMs === null ? null : formatUtcDate(timeMs);
}

/** Omits the parameters that are null. */
function formatQueryString(
  filter: HeatFilter,
  otherParameters: Record<string, string | null>
): string {
  const entries = Object.entries({
    ...otherParameters,
    metric: filter.metric,
    carrier: filter.carrier,
    networkType: filter.networkType,
    daylightPeriod: filter.daylightPeriod,
    uploadedBy: filter.uploadedBy,
    surveyId: filter.surveyId,
    startDate: formatOptionalDate(filter.startTimeMs),
    endDate: formatOptionalDate(filter.endTimeMs),
    includeOutages: 'true',
  });
  const parameters = new URLSearchParams();
  for (const [name, value] of entries) {
    if (value !== null) {
      parameters.append(name, value);
    }
  }
  return parameters.toString();
}

function fetchHeat(
  client: HttpClient,
  path: string,
  query: HeatQuery,
  signal: AbortSignal
): Promise<HeatResult> {
  const parameters = formatQueryString(query, {
    bbox: formatBboxParameter(snapBoundsToGrid(query)),
    maxZoomLevel: String(query.maxZoomLevel),
  });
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

/** Returns a page of geohash-7 cells. `cursor` is null for the first. */
export function fetchFleetHeatPage(
  client: HttpClient,
  fleetId: string,
  filter: HeatFilter,
  cursor: string | null,
  signal: AbortSignal
): Promise<HeatPage> {
  const parameters = formatQueryString(filter, {
    cursor,
    pageSize: String(HEAT_PAGE_SIZE),
  });
  return client.fetchJson(
    { method: 'GET', path: `/fleets/${fleetId}/cells?${parameters}`, signal },
    heatPageResponseSchema
  );
}

export function fetchCommunityHeat(
  client: HttpClient,
  query: HeatQuery,
  signal: AbortSignal
): Promise<HeatResult> {
  return fetchHeat(client, '/community/heat', query, signal);
}
