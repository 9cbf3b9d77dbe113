// Builds small logs in other apps' formats. Each row overrides a valid default.
import Papa from 'papaparse';

import { createPhone } from '../../../surveyFile/__tests__/transferFixture';

export const START_TIME_MS = Date.UTC(2026, 5, 15, 10);

export function formatIsoTime(second) {
  return new Date(START_TIME_MS + second * 1000).toISOString();
}

function formatTable(rows, config = {}) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return `${Papa.unparse(rows, { columns, ...config })}\r\n`;
}

/** Imports on a new phone, and adds the first survey's readings to the result. */
export async function importLogs(contentsByName) {
  const phone = createPhone();
  const result = await phone.importFiles(contentsByName);
  return {
    ...result,
    phone,
    readings: await phone.listReadings(result.surveys[0]),
  };
}

export function importLog(content) {
  return importLogs({ 'drive.txt': content });
}

/** Rows are 1 s apart unless they have a `second`. */
export function formatGNetTrackLog(rows, delimiter = '\t') {
  return formatTable(
    rows.map(({ second, ...overrides }, index) => ({
      Timestamp: formatIsoTime(second ?? index)
        .slice(0, 19)
        .replace('T', '_')
        .replace(/[-:]/g, '.'),
      Longitude: 4.8952,
      Latitude: 52.3701,
      Operatorname: 'Northlink',
      Operator: '00101',
      Node: 1000,
      CellID: 7,
      LAC: 410,
      NetworkTech: '4G',
      Level: -95,
      Qual: -11,
      SNR: '12.0',
      LTERSSI: -67,
      ARFCN: 1300,
      PSC: 88,
      ...overrides,
    })),
    { delimiter }
  );
}

const NETWORK_SURVEY_CELL = {
  groupNumber: 1,
  mcc: 1,
  mnc: 1,
  servingCell: true,
  provider: 'Northlink',
  slot: 3,
  plmn: '001-01',
};

const NETWORK_SURVEY_DEFAULTS = {
  lte: {
    ...NETWORK_SURVEY_CELL,
    tac: 410,
    eci: 256007,
    earfcn: 1300,
    pci: 88,
    rsrp: '-95.0',
    rsrq: '-11.0',
    snr: '12.0',
    signalStrength: '-67.0',
  },
  nr: {
    ...NETWORK_SURVEY_CELL,
    tac: 411,
    nci: 60000000001,
    narfcn: 632000,
    pci: 500,
    ssRsrp: '-88.0',
    ssRsrq: '-10.0',
    ssSinr: '20.0',
  },
  umts: {
    ...NETWORK_SURVEY_CELL,
    lac: 30,
    cid: 140000,
    uarfcn: 10637,
    psc: 145,
    rscp: '-85.0',
    signalStrength: '-71.0',
  },
  gsm: {
    ...NETWORK_SURVEY_CELL,
    lac: 20,
    ci: 4321,
    arfcn: 60,
    bsic: 33,
    signalStrength: '-75.0',
  },
  wifi: {
    sourceAddress: '',
    bssid: '02:00:00:00:00:01',
    ssid: 'Office',
    encryptionType: 'WPA2',
    frequencyMhz: 5180,
    signalStrength: '-60.0',
    nodeType: '',
  },
  bluetooth: {
    sourceAddress: '02:00:00:00:00:AA',
    signalStrength: '-70.0',
    otaDeviceName: 'Beacon',
  },
};

/** A row's time is `groupNumber` seconds after the start. */
export function formatNetworkSurveyLog(technology, rows) {
  const table = formatTable(
    rows.map((overrides, index) => ({
      deviceTime: formatIsoTime(overrides.groupNumber ?? 1),
      latitude: '52.370100',
      longitude: '4.895200',
      speed: 2,
      accuracy: 6,
      missionId: 'NS 0123456789abcdef 20260615-120000',
      recordNumber: index + 1,
      ...NETWORK_SURVEY_DEFAULTS[technology],
      deviceSerialNumber: '0123456789abcdef',
      locationAge: 400,
      ...overrides,
    }))
  );
  return `# Created by Network Survey version=1.0\r\n# CSV Version=0.4.0\r\n${table}`;
}

/** Returns one file for each key of `rowsByTechnology`. */
export function createNetworkSurveyFiles(rowsByTechnology) {
  return Object.fromEntries(
    Object.entries(rowsByTechnology).map(([technology, rows]) => [
      `craxiom-${technology}-20260615-120000.csv`,
      formatNetworkSurveyLog(technology, rows),
    ])
  );
}

/** Rows are one measurement unless they have a `second`. */
export function formatTowerCollectorLog(rows) {
  return formatTable(
    rows.map(({ second = 0, ...overrides }) => ({
      mcc: 999,
      mnc: 10,
      lac: 410,
      cell_id: 256007,
      psc: 88,
      dbm: -95,
      lat: 52.3701,
      lon: 4.8952,
      accuracy: 6,
      speed: 2,
      measured_at: formatIsoTime(second),
      net_type: 'LTE',
      neighboring: false,
      device: 'Acme Phone',
      rsrp: -95,
      rsrq: -11,
      rssi: -67,
      rssnr: 12,
      rscp: '',
      ss_rsrp: '',
      arfcn: 1300,
      ...overrides,
    }))
  );
}

/** Rows have one time and different addresses, unless they say otherwise. */
export function formatWigleLog(rows) {
  const table = formatTable(
    rows.map((overrides, index) => ({
      MAC: `02:00:00:00:00:${(index % 256).toString(16).padStart(2, '0')}`,
      SSID: 'Office',
      AuthMode: '[ESS]',
      FirstSeen: '2026-06-15 10:00:00',
      Channel: 6,
      RSSI: -60,
      CurrentLatitude: 52.3701,
      CurrentLongitude: 4.8952,
      AccuracyMeters: 6,
      Type: 'WIFI',
      ...overrides,
    }))
  );
  return `WigleWifi-1.4,appRelease=2.0,model=Acme Phone\r\n${table}`;
}
