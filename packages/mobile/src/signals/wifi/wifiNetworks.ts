// Groups access points into networks by their name.
import { groups, sort } from 'd3-array';

import { formatCount, joinDetails } from '../../helpers/formatNumber';
import type { RadioDetail } from '../../models/reading';
import { getWifiChannel } from './wifiChannels';

/**
 * Keeps the order of `accessPoints`, so a list that is strongest first gives the
 * strongest network first. An access point without a name stays on its own.
 */
export function groupByNetwork<AccessPoint extends RadioDetail>(
  accessPoints: AccessPoint[]
): [key: string, accessPoints: AccessPoint[]][] {
  return groups(accessPoints, ({ name, transmitterId }) =>
    name ? `network/${name}` : `hidden/${transmitterId}`
  );
}

/** Returns a text such as "3 access points · 2.4 GHz, 5 GHz". */
export function describeNetwork(accessPoints: RadioDetail[]): string {
  const bands = accessPoints.flatMap(
    ({ frequencyMHz }) => getWifiChannel(frequencyMHz)?.band ?? []
  );
  return joinDetails(
    formatCount(accessPoints.length, 'access point'),
    sort(new Set(bands)).join(', ')
  );
}
