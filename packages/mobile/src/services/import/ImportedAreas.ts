// Tracks where an import's readings are, so that its result can open Map on them.
import {
  getDaylightPeriod,
  SIGNAL_TYPES,
  type BoundingBox,
  type DaylightPeriod,
  type SignalType,
  normalizeBounds,
  normalizeLongitude,
} from '@wavetrail/shared';
import { least } from 'd3-array';

import type { Reading } from '../../models/reading';

export interface ImportedArea {
  signalType: SignalType;
  area: BoundingBox;
  /** The daylight period of the first reading. */
  daylightPeriod: DaylightPeriod;
}

/** Longitudes are continuous around `origin`, so they can pass ±180. */
interface Extent extends BoundingBox {
  origin: Reading;
}

export class ImportedAreas {
  private readonly extentsByType = new Map<SignalType, Extent>();

  addReading(reading: Reading): void {
    const { type, lat, lon } = reading;
    const extent = this.extentsByType.get(type);
    if (!extent) {
      this.extentsByType.set(type, {
        origin: reading,
        west: lon,
        south: lat,
        east: lon,
        north: lat,
      });
      return;
    }
    const continuousLon =
      extent.origin.lon + normalizeLongitude(lon - extent.origin.lon);
    extent.west = Math.min(extent.west, continuousLon);
    extent.east = Math.max(extent.east, continuousLon);
    extent.south = Math.min(extent.south, lat);
    extent.north = Math.max(extent.north, lat);
  }

  /** Map shows one signal type, so this takes the first in SIGNAL_TYPES. */
  getMainArea(): ImportedArea | null {
    const extent = least(this.extentsByType.values(), ({ origin }) =>
      SIGNAL_TYPES.indexOf(origin.type)
    );
    if (!extent) {
      return null;
    }
    const { origin, ...bounds } = extent;
    return {
      signalType: origin.type,
      area: normalizeBounds(bounds),
      daylightPeriod: getDaylightPeriod(origin.t, origin),
    };
  }
}
