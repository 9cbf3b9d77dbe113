// Pictures of the base map, on which a report draws a route.
import type { ComponentType } from 'react';

import type { MapExtent } from '../helpers/mercator';

export interface MapSnapshot {
  /** In the light style, at any pixel density. */
  jpegBase64: string;
  /** The credit that must be printed with the image. */
  attribution: string;
}

export interface MapSnapshotter {
  /**
   * Resolves to null if there is no image of exactly `extent`, as when offline,
   * and as soon as `signal` is aborted.
   */
  takeSnapshot(
    extent: MapExtent,
    signal: AbortSignal
  ): Promise<MapSnapshot | null>;
  /** The app mounts it behind its screens, because a map renders only in a view. */
  HiddenMap: ComponentType;
}
