// WiFi bands and channel numbers, after IEEE 802.11.
import { flatRollup, sort } from 'd3-array';

interface WifiChannel {
  band: string;
  channel: number;
}

/** Channel n is centred on `baseMHz` + 5n. */
const BANDS = [
  { band: '2.4 GHz', minMHz: 2412, maxMHz: 2472, baseMHz: 2407 },
  // Channel 14 lies off the 5 MHz raster.
  { band: '2.4 GHz', minMHz: 2484, maxMHz: 2484, baseMHz: 2414 },
  { band: '5 GHz', minMHz: 5160, maxMHz: 5885, baseMHz: 5000 },
  // Channel 2 lies below channel 1.
  { band: '6 GHz', minMHz: 5935, maxMHz: 5935, baseMHz: 5925 },
  { band: '6 GHz', minMHz: 5955, maxMHz: 7115, baseMHz: 5950 },
];

export function getWifiChannel(
  frequencyMHz: number | null
): WifiChannel | null {
  if (frequencyMHz === null) {
    return null;
  }
  const match = BANDS.find(
    ({ minMHz, maxMHz }) => frequencyMHz >= minMHz && frequencyMHz <= maxMHz
  );
  return match
    ? {
        band: match.band,
        channel: Math.round((frequencyMHz - match.baseMHz) / 5),
      }
    : null;
}

/** Returns the channels in use, in order of band and channel. */
export function countAccessPointsByChannel(
  accessPoints: { frequencyMHz: number | null }[]
): (WifiChannel & { accessPointCount: number })[] {
  const channels = accessPoints.flatMap(
    ({ frequencyMHz }) => getWifiChannel(frequencyMHz) ?? []
  );
  const counts = flatRollup(
    channels,
    group => group.length,
    ({ band }) => band,
    ({ channel }) => channel
  ).map(([band, channel, accessPointCount]) => ({
    band,
    channel,
    accessPointCount,
  }));
  return sort(
    counts,
    ({ band }) => band,
    ({ channel }) => channel
  );
}

/** Returns a text such as "5 GHz ch 36". */
export function describeWifiChannel(
  frequencyMHz: number | null
): string | undefined {
  const wifiChannel = getWifiChannel(frequencyMHz);
  return wifiChannel
    ? `${wifiChannel.band} ch ${wifiChannel.channel}`
    : undefined;
}
