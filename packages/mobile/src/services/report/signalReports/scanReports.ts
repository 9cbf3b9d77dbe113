// The WiFi and Bluetooth parts of a report: networks, channels and devices.
import { groups, max } from 'd3-array';

import { formatCount, formatNumber } from '../../../helpers/formatNumber';
import type { RadioDetail, ScanType } from '../../../models/reading';
import {
  ABOVE_RANGE_LABEL,
  getTransmitterName,
} from '../../../signals/measurementLabels';
import type { UnitFormatter } from '../../../signals/unitFormatter';
import { countAccessPointsByChannel } from '../../../signals/wifi/wifiChannels';
import { groupByNetwork } from '../../../signals/wifi/wifiNetworks';
import { listTransmitters } from '../../floorPlan/strongestTransmitters';
import { renderHistogram } from '../charts/histogram';
import type { ReportSection } from '../document/layout';
import { html } from '../document/markup';
import { PRINT_COLORS } from '../document/stylesheet';
import { describeRowLimit, renderTable } from '../document/tables';
import type { SimReport } from '../survey/SimReport';
import { summarizeSurveyValues } from '../survey/valueSections';
import type { SignalReport } from './SignalReport';

const MAX_ROW_COUNT = 20;
const CHANNEL_BAR_HEIGHT_PX = 36;

/** `rssi` is the best level. */
type Transmitter = RadioDetail & { meanRssi?: number | null };

/** Uses the point measurements if the route has no scan. Sorted by descending RSSI. */
function listReportedTransmitters({
  transmitters,
  points,
}: SimReport): Transmitter[] {
  if (transmitters.length > 0) {
    return transmitters.map(summary => ({
      ...summary,
      rssi: summary.bestRssi,
    }));
  }
  return listTransmitters(points.map(point => point.measurement));
}

function formatBestLevel(
  scanType: ScanType,
  { rssi }: RadioDetail,
  { formatQuantity }: UnitFormatter
): string {
  return rssi === null ? ABOVE_RANGE_LABEL : formatQuantity(scanType, rssi);
}

/** Returns a text such as "2.4 GHz: 1, 6 · 5 GHz: 36". */
function describeChannels(accessPoints: RadioDetail[]): string {
  return groups(countAccessPointsByChannel(accessPoints), entry => entry.band)
    .map(
      ([band, entries]) =>
        `${band}: ${entries.map(entry => entry.channel).join(', ')}`
    )
    .join(' · ');
}

function createNetworkSection(
  accessPoints: Transmitter[],
  { formatter }: SimReport
): ReportSection {
  const networks = groupByNetwork(accessPoints).map(([, members]) => members);
  return {
    title: 'Networks',
    introduction: `${formatCount(accessPoints.length, 'access point')} seen, by best RSSI.`,
    content: renderTable(networks.slice(0, MAX_ROW_COUNT), [
      {
        title: 'Network',
        getCell: ([{ name, transmitterId }]) =>
          name || `${getTransmitterName('wifi', name)} (${transmitterId})`,
      },
      { title: 'Channels', getCell: describeChannels },
      {
        title: 'Access points',
        kind: 'number',
        getCell: members => formatNumber(members.length),
      },
      {
        title: 'Best RSSI',
        kind: 'number',
        getCell: ([strongest]) => formatBestLevel('wifi', strongest, formatter),
      },
    ]),
    note: describeRowLimit(MAX_ROW_COUNT, networks.length, 'strongest'),
  };
}

function createChannelSection(
  accessPoints: Transmitter[]
): ReportSection | null {
  const channels = countAccessPointsByChannel(accessPoints);
  const maxCount = max(channels, entry => entry.accessPointCount);
  if (maxCount === undefined) {
    return null;
  }
  return {
    title: 'Access points per channel',
    content: groups(channels, entry => entry.band).map(([band, entries]) => [
      html`<p class="overline">${band}</p>`,
      renderHistogram(
        entries.map(({ channel, accessPointCount }) => ({
          size: accessPointCount,
          color: PRINT_COLORS.accent,
          label: String(channel),
        })),
        {
          formatSize: formatNumber,
          maxSize: maxCount,
          maxHeightPx: CHANNEL_BAR_HEIGHT_PX,
        }
      ),
    ]),
  };
}

function createDeviceSection(
  devices: Transmitter[],
  { formatter }: SimReport
): ReportSection {
  return {
    title: 'Devices',
    introduction: `${formatCount(devices.length, 'device')} seen, by best RSSI.`,
    content: renderTable(devices.slice(0, MAX_ROW_COUNT), [
      {
        title: 'Device',
        getCell: ({ name }) => getTransmitterName('ble', name),
      },
      { title: 'Address', getCell: device => device.transmitterId },
      {
        title: 'Best RSSI',
        kind: 'number',
        getCell: device => formatBestLevel('ble', device, formatter),
      },
      {
        title: 'Mean RSSI',
        kind: 'number',
        getCell: ({ meanRssi = null }) =>
          meanRssi !== null && formatter.formatQuantity('ble', meanRssi),
      },
    ]),
    note: describeRowLimit(MAX_ROW_COUNT, devices.length, 'strongest'),
  };
}

export const WIFI_REPORT: SignalReport = {
  describeMeasurement: () =>
    'The received strength (RSSI) of the network or access point that the result names, or else of the strongest in each scan. Closer to zero is stronger.',
  limitations:
    'Data speed, roaming and interference were not tested. Another device can read several dB higher or lower.',
  summarizeValues: summarizeSurveyValues,
  listDetailSections(report) {
    const accessPoints = listReportedTransmitters(report);
    return accessPoints.length > 0
      ? [
          createNetworkSection(accessPoints, report),
          createChannelSection(accessPoints),
        ]
      : [];
  },
};

export const BLE_REPORT: SignalReport = {
  describeMeasurement: () =>
    'The received strength (RSSI) of the Bluetooth device that the result names, or else of the strongest in each reading. Closer to zero is stronger.',
  limitations:
    'Only devices that advertise are heard, and one that changes its address is counted again. Another phone can read several dB higher or lower.',
  summarizeValues: summarizeSurveyValues,
  listDetailSections(report) {
    const devices = listReportedTransmitters(report);
    return devices.length > 0 ? [createDeviceSection(devices, report)] : [];
  },
};
