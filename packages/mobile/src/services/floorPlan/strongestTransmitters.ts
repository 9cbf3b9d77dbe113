// Which access point is the strongest where on a plan.
import { groups, sort } from 'd3-array';
import { schemeTableau10 } from 'd3-scale-chromatic';

import type { PlanSize } from '../../models/floorPlan';
import { isFollowed, type FollowedSource } from '../../models/followedSource';
import {
  isScan,
  type Measurement,
  type RadioDetail,
} from '../../models/reading';
import type { PointMeasurement } from '../../models/survey';
import { getTransmitterName } from '../../signals/measurementLabels';
import {
  NO_VALUE_CLASS,
  SCAN_SCALE,
  type ValueClass,
} from '../../signals/valueClasses';
import { createDominanceBands, type PlanHeatmap } from './classBands';
import type { PlanPoint } from './planPoints';
import { interpolatePlan, type PlanSurface } from './planSurface';

/** The scheme's last two colours are too close to the grey of the others. */
const TRANSMITTER_COLORS = schemeTableau10.slice(0, 8);
const OTHER_TRANSMITTERS_CLASS = { ...NO_VALUE_CLASS, label: 'Others' };
/** The last two octets of a BSSID, as printed on most access points. */
const ID_SUFFIX_LENGTH = 5;

/** Returns each transmitter at its strongest, the strongest first. */
export function listTransmitters(measurements: Measurement[]): RadioDetail[] {
  const details = sort(
    measurements.filter(isScan).flatMap(scan => scan.radioDetails),
    // A null level is above the valid range.
    ({ rssi }) => -(rssi ?? 0)
  );
  return groups(details, detail => detail.transmitterId).map(
    ([, [strongest]]) => strongest
  );
}

function findStrongest(
  { measurement }: PointMeasurement,
  followedSource: FollowedSource | null
): RadioDetail | undefined {
  return (isScan(measurement) ? measurement.radioDetails : []).find(
    detail => !followedSource || isFollowed(detail, followedSource)
  );
}

/**
 * Gives each point the class of its strongest followed transmitter. Colours go
 * in order of appearance, so a new point changes none.
 */
export function classifyByTransmitter(
  points: PlanPoint[],
  followedSource: FollowedSource | null
): PlanPoint[] {
  const classesById = new Map<string, ValueClass>();

  function getClass({ transmitterId, name }: RadioDetail): ValueClass {
    const color = TRANSMITTER_COLORS.at(classesById.size);
    if (color && !classesById.has(transmitterId)) {
      const label = `${getTransmitterName('wifi', name)} …${transmitterId.slice(-ID_SUFFIX_LENGTH)}`;
      classesById.set(transmitterId, { label, color, shape: 'square' });
    }
    return classesById.get(transmitterId) ?? OTHER_TRANSMITTERS_CLASS;
  }

  return points.map(point => {
    const strongest = findStrongest(point.pointMeasurement, followedSource);
    return {
      ...point,
      valueClass: strongest ? getClass(strongest) : SCAN_SCALE.noSignalClass,
    };
  });
}

export function listPointClasses(points: PlanPoint[]): ValueClass[] {
  return [...new Set(points.map(({ valueClass }) => valueClass))];
}

/** Indicator kriging: each position gets the class that is most probable there. */
export async function createCategoryHeatmap(
  planSize: PlanSize,
  points: PlanPoint[]
): Promise<PlanHeatmap | null> {
  const classes = listPointClasses(points);
  const surfaces: PlanSurface[] = [];
  for (const category of classes) {
    const samples = points.map(({ xM, yM, valueClass }) => ({
      xM,
      yM,
      value: Number(valueClass === category),
    }));
    const surface = await interpolatePlan(planSize, samples);
    if (surface) {
      surfaces.push(surface);
    }
  }
  return surfaces.length > 0 ? createDominanceBands(surfaces, classes) : null;
}
