// The fleet and community heat layers: from the server, or else from the cache.
import {
  GEOHASH_ZOOM_LEVEL,
  type HeatPage,
  type HeatResult,
} from '@wavetrail/shared';

import type {
  HeatFilter,
  HeatQuery,
  RemoteHeatLayer,
} from '../../models/heatQuery';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import type { FetchFailure } from '../../stores/heatmapStore';
import type { SessionManager } from '../account/SessionManager';
import { isNetworkError, isTransientError } from '../api/ApiError';
import { runInBackground } from '../api/backgroundTask';
import {
  fetchCommunityHeat,
  fetchFleetHeat,
  fetchFleetHeatPage,
} from '../api/heatApi';
import type { FleetMembership } from '../fleet/FleetMembership';
import type { ServiceContext } from '../ServiceContext';
import { createEmptyHeatResult, queryCachedHeat } from './remoteHeatQueries';
import { cacheRemoteHeat, deleteRemoteHeatExcept } from './remoteHeatWrites';

type RemoteHeatResult = HeatResult & { fetchFailure: FetchFailure | null };

export class RemoteHeatSource {
  constructor(
    private readonly context: ServiceContext,
    private readonly sessionManager: SessionManager,
    private readonly membership: FleetMembership
  ) {}

  /**
   * Returns no cells for a layer that the user has no account or fleet for.
   * Rejects if `signal` aborts the request or its error is permanent.
   */
  async queryHeat(
    layer: RemoteHeatLayer,
    query: HeatQuery,
    signal: AbortSignal
  ): Promise<RemoteHeatResult> {
    const maxZoomLevel = Math.min(query.maxZoomLevel, GEOHASH_ZOOM_LEVEL);
    const cappedQuery = { ...query, maxZoomLevel };
    const layerId = this.getLayerId(layer);
    if (layerId !== null) {
      const result = await this.loadHeat(layer, layerId, cappedQuery, signal);
      // A result that outlived its fleet or account is neither cached nor shown.
      if (layerId === this.getLayerId(layer)) {
        runInBackground(this.cacheResult(layerId, cappedQuery, result));
        return result;
      }
    }
    return { ...createEmptyHeatResult(cappedQuery), fetchFailure: null };
  }

  /** Pages are never cached. `cursor` is null for the first. */
  fetchFleetPage(
    filter: HeatFilter,
    cursor: string | null,
    signal: AbortSignal
  ): Promise<HeatPage> {
    return this.membership.runInFleet(({ client, fleetId }) =>
      fetchFleetHeatPage(client, fleetId, filter, cursor, signal)
    );
  }

  /** Deletes the cached cells that the user may no longer see. */
  evictInaccessibleLayers(): Promise<void> {
    const layerIds = [this.getLayerId('fleet'), this.getLayerId('community')];
    return this.evictLayersExcept(layerIds.filter(layerId => layerId !== null));
  }

  clearCache(): Promise<void> {
    return this.evictLayersExcept([]);
  }

  /** Returns the cache's id for `layer`, or null if the user has no access. */
  private getLayerId(layer: RemoteHeatLayer): string | null {
    if (this.sessionManager.getUserId() === null) {
      return null;
    }
    return layer === 'fleet' ? this.membership.getFleetId() : layer;
  }

  private async loadHeat(
    layer: RemoteHeatLayer,
    layerId: string,
    query: HeatQuery,
    signal: AbortSignal
  ): Promise<RemoteHeatResult> {
    try {
      const result = await this.fetchHeat(layer, query, signal);
      return { ...result, fetchFailure: null };
    } catch (error) {
      if (!isTransientError(error)) {
        throw error;
      }
      const { database } = this.context;
      const result = await queryCachedHeat(database, layerId, query);
      const fetchFailure = isNetworkError(error) ? 'offline' : 'serverError';
      return { ...result, fetchFailure };
    }
  }

  private async fetchHeat(
    layer: RemoteHeatLayer,
    query: HeatQuery,
    signal: AbortSignal
  ): Promise<HeatResult> {
    if (layer === 'fleet') {
      return this.membership.runInFleet(({ client, fleetId }) =>
        fetchFleetHeat(client, fleetId, query, signal)
      );
    }
    if (!getDefinitionOfMetric(query.metric).hasCommunityLayer) {
      return createEmptyHeatResult(query);
    }
    const { client } = await this.sessionManager.requireSession();
    return fetchCommunityHeat(client, query, signal);
  }

  private async cacheResult(
    layerId: string,
    query: HeatQuery,
    { fetchFailure, ...result }: RemoteHeatResult
  ): Promise<void> {
    if (fetchFailure === null) {
      await this.context.database.runTransaction(transaction =>
        cacheRemoteHeat(transaction, layerId, query, result)
      );
    }
  }

  private async evictLayersExcept(retainedLayerIds: string[]): Promise<void> {
    await this.context.database.runTransaction(transaction =>
      deleteRemoteHeatExcept(transaction, retainedLayerIds)
    );
    this.context.events.emit('heatChanged');
  }
}
