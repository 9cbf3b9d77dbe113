// Generates surveys of every type, with every field varied.
import {
  getSignalStrengthRange,
  METRIC_DEFINITIONS,
  NETWORK_TYPES,
  SIGNAL_TYPES,
  surveyNameSchema,
} from '@wavetrail/shared';
import fc from 'fast-check';

import {
  RADIO_NETWORK_TYPES,
  selectNeighborCells,
} from '../../../models/neighborCell';
import { isScanType } from '../../../models/reading';
import { getRecordedSignalType } from '../../../models/survey';
import { applyValueRange } from '../../../models/validRange';

const SPECIAL_FRAGMENTS = [
  ...'\'"=+-@,; \t\r\n\0\ufeff0',
  '_x0000_',
  '_x005F',
  'NA',
  '1e5',
  '📶',
];

export const anyText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_FRAGMENTS),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })
  ),
  maxLength: 8,
});

const name = anyText
  .map(text => text.trim())
  .filter(text => surveyNameSchema.safeParse(text).success);
const time = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2040, 0) });
const radioStatus = fc.constantFrom('fresh', 'stale');

function createRecord(fields) {
  return fc.record(fields, { noNullPrototype: true });
}

/** Adding 0 turns -0 into 0, as SQLite does. */
function createDouble(range) {
  return fc.double({ ...range, noNaN: true }).map(value => value + 0);
}

const neighborCell = createRecord({
  networkType: fc.constantFrom(...RADIO_NETWORK_TYPES),
  arfcn: fc.option(fc.nat(3_279_165)),
  pci: fc.option(fc.nat(1007)),
  strengthDbm: fc.integer({ min: -1200, max: -440 }).map(tenths => tenths / 10),
  rsrq: fc.option(fc.integer(METRIC_DEFINITIONS.rsrq.range)),
});

/** Gives one in four of `fields` a value outside the range of `type`. */
function addOutOfRangeValues(type, fields) {
  const outOfRange = fields.map(sample =>
    applyValueRange({ ...sample, type, value: null })
  );
  return fc.oneof({ arbitrary: fields, weight: 3 }, outOfRange);
}

function createCellularFields(networkType) {
  const hasService = networkType !== 'none';
  const createMetric = metric =>
    hasService
      ? fc.option(fc.integer(METRIC_DEFINITIONS[metric].range))
      : fc.constant(null);
  return createRecord({
    readingStatus: radioStatus,
    value: hasService
      ? fc.integer(getSignalStrengthRange(networkType))
      : fc.constant(null),
    unit: fc.constant('dBm'),
    cellDetail: createRecord({
      carrier: fc.oneof(name, fc.constant('')),
      mcc: fc.stringMatching(/^(\d{3})?$/),
      mnc: fc.stringMatching(/^(\d{2,3})?$/),
      networkType: fc.constant(networkType),
      cellId: fc.stringMatching(/^\d{0,11}$/),
      tac: fc.option(fc.nat(16_777_214)),
      pci: fc.option(fc.nat(1007)),
      arfcn: fc.option(fc.nat(3_279_165)),
      rsrp: createMetric('rsrp'),
      rsrq: createMetric('rsrq'),
      rssi: createMetric('rssi'),
      sinr: createMetric('sinr'),
      nrRsrp: createMetric('rsrp'),
      nrRsrq: createMetric('rsrq'),
      nrSinr: createMetric('sinr'),
      nrPci: fc.option(fc.nat(1007)),
      nrArfcn: fc.option(fc.nat(3_279_165)),
      nrBandHint: fc.option(fc.nat(261)),
      bandHint: fc.option(fc.nat(261)),
      simSlot: fc.constantFrom(null, 1, 2),
      neighborCells: fc.array(neighborCell, { maxLength: 6 }),
    }).map(cell => ({
      ...cell,
      neighborCells: selectNeighborCells(cell.neighborCells, cell),
    })),
  });
}

const radioDetails = fc
  .uniqueArray(
    createRecord({
      transmitterId: fc.oneof(
        fc.uuid(),
        fc.stringMatching(/^[0-9A-F]{2}(:[0-9A-F]{2}){5}$/)
      ),
      name: fc.option(anyText),
      rssi: fc.integer(METRIC_DEFINITIONS.wifi.range),
      frequencyMHz: fc.option(fc.integer({ min: 2400, max: 7125 })),
    }),
    {
      maxLength: 5,
      comparator: (first, second) =>
        first.rssi === second.rssi ||
        first.transmitterId === second.transmitterId,
    }
  )
  .map(details => details.sort((first, second) => second.rssi - first.rssi));

const scanFields = createRecord({
  readingStatus: radioStatus,
  unit: fc.constant('dBm'),
  radioDetails,
}).map(scan => ({ ...scan, value: scan.radioDetails[0]?.rssi ?? null }));

const aboveRangeScanFields = scanFields.map(scan => ({
  ...scan,
  readingStatus: scan.readingStatus === 'fresh' ? 'outOfRange' : 'stale',
  value: null,
  radioDetails: [
    { transmitterId: 'near', name: null, rssi: null, frequencyMHz: null },
    ...scan.radioDetails,
  ],
}));

const MEASUREMENT_FIELDS = {
  cellular: addOutOfRangeValues(
    'cellular',
    fc.constantFrom(...NETWORK_TYPES).chain(createCellularFields)
  ),
  wifi: fc.oneof(scanFields, aboveRangeScanFields),
  ble: fc.oneof(scanFields, aboveRangeScanFields),
  sound: addOutOfRangeValues(
    'sound',
    createRecord({
      readingStatus: fc.constant('fresh'),
      value: createDouble(METRIC_DEFINITIONS.sound.range),
      unit: fc.constantFrom('dB', 'dBA'),
    })
  ),
  light: addOutOfRangeValues(
    'light',
    createRecord({
      readingStatus: fc.constantFrom('fresh', 'stale', 'occluded', 'saturated'),
      value: createDouble(METRIC_DEFINITIONS.light.range),
      unit: fc.constant('lux'),
    })
  ),
};

const position = createRecord({
  lat: createDouble({ min: -90, max: 90 }),
  lon: createDouble({ min: -180, max: 180 }),
  accuracyM: createDouble({ min: 0, max: 50 }),
  speedMps: fc.option(createDouble({ min: 0, max: 100 })),
}).filter(({ lat, lon }) => lat !== 0 || lon !== 0);

/** Each variation leaves a reading's time, position and value as they are. */
function createVariationArbitrary(reading) {
  const variations = [{}, { accuracyM: 1 }, { readingStatus: 'stale' }];
  if (reading.cellDetail) {
    variations.push({ cellDetail: { ...reading.cellDetail, cellId: '222' } });
  }
  if (reading.radioDetails) {
    variations.push({ radioDetails: reading.radioDetails.slice(0, 1) });
  }
  return fc
    .tuple(fc.noBias(fc.uuid()), fc.constantFrom(...variations))
    .map(([id, variation]) => ({ ...reading, ...variation, id }));
}

/** Generates groups of up to four readings that share time, position and value. */
function createReadingsArbitrary(type) {
  const readingGroup = fc
    .tuple(time, MEASUREMENT_FIELDS[type], position)
    .chain(([t, fields, located]) =>
      fc.array(createVariationArbitrary({ type, t, ...fields, ...located }), {
        minLength: 1,
        maxLength: 4,
      })
    );
  return fc.array(readingGroup, { maxLength: 5 }).map(groups => groups.flat());
}

function createTargetArbitrary(type) {
  if (type === 'light') {
    return createRecord({
      kind: fc.constant('lighting'),
      label: name,
      meanLux: createDouble({ min: 1, max: 1000 }),
      minLux: fc.option(createDouble({ min: 0.1, max: 1 })),
      minUniformity: fc.option(createDouble({ min: 0.1, max: 1 })),
    });
  }
  const target = createRecord({
    kind: fc.constant(type === 'sound' ? 'maximum' : 'minimum'),
    label: name,
    level: createDouble({ min: -120, max: 120 }),
    isLteRequired: fc.boolean(),
    requiredShare: createDouble({ min: 0.1, max: 1 }),
  });
  return ['ble', 'sound'].includes(type) ? fc.option(target) : target;
}

const followedSource = fc.oneof(
  createRecord({ kind: fc.constant('network'), name: anyText }),
  createRecord({
    kind: fc.constant('transmitter'),
    transmitterId: fc.uuid(),
    name: fc.option(anyText),
  })
);

const pauses = fc
  .array(time, { maxLength: 3 })
  .map(times => times.sort().map(startMs => [startMs, startMs + 5000]));

export const SURVEY_TYPES = [...SIGNAL_TYPES, 'background'];

export function createSurveyArbitrary(surveyType) {
  const type = getRecordedSignalType(surveyType);
  const measurement = fc
    .tuple(time, MEASUREMENT_FIELDS[type])
    .map(([t, fields]) => ({ type, t, ...fields }));
  return createRecord({
    details: createRecord({
      name,
      signalType: fc.constant(surveyType),
      startedAt: time,
      intervalSec: fc.integer({ min: 1, max: 300 }),
      deviceModel: fc.option(name),
      lightCalibrationFactor: fc.option(createDouble({ min: 0.1, max: 10 })),
      soundCalibrationOffsetDb: fc.option(createDouble({ min: 0, max: 130 })),
      routeTarget: createTargetArbitrary(type),
      roomTargets: fc.array(
        createRecord({
          roomName: fc.option(name),
          target: createTargetArbitrary(type),
        }),
        { maxLength: 2 }
      ),
      pauses: fc.option(pauses),
      note: fc.array(name, { maxLength: 3 }).map(lines => lines.join('\n')),
      followedSource: isScanType(type)
        ? fc.option(followedSource)
        : fc.constant(null),
      importNotes: fc.array(name, { maxLength: 2 }),
    }).chain(details =>
      fc.nat(86_400_000).map(durationMs => ({
        ...details,
        endedAt: details.startedAt + durationMs,
      }))
    ),
    readings: createReadingsArbitrary(type),
    pointMeasurements: fc.uniqueArray(
      createRecord({
        id: fc.uuid(),
        label: name,
        roomName: fc.option(name),
        position: fc.option(position),
        planPosition: fc.constant(null),
        measurement,
      }),
      { maxLength: 3, selector: ({ id }) => id }
    ),
  });
}
