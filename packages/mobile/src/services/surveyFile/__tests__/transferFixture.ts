// A phone with its own database that can import and export, and CSV builders.
import { range } from 'd3-array';
import Papa from 'papaparse';

import {
  createCellularReading,
  START_TIME_MS,
} from '../../../../test/factories';
import {
  createTestContext,
  listHeatCells,
  listReadings,
  storeSurvey,
} from '../../../../test/storage';
import { SurveyArchive } from '../../archive/SurveyArchive';
import { SurveyExporter } from '../../export/SurveyExporter';
import { SurveyImporter } from '../../import/SurveyImporter';
import { REQUIRED_COLUMNS } from '../columns';

export const SURVEY_ID = '11111111-2222-4333-8444-555555555555';

const TABLES = [
  'surveys',
  'readings',
  'radioDetails',
  'surveyReadings',
  'pointMeasurements',
  'reportedCarriers',
];

export function createTransferOptions(overrides = {}) {
  return {
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...overrides,
  };
}

export function createCancellingOptions(minFraction) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: fraction => fraction >= minFraction && controller.abort(),
  };
}

export function createPhone() {
  const context = createTestContext();
  const {
    database,
    platform: { fileStorage },
  } = context;
  const archive = new SurveyArchive(context);
  const exporter = new SurveyExporter(context);
  const importer = new SurveyImporter(context, archive);
  async function importFiles(contentsByName, options = {}) {
    fileStorage.setPickedFiles(contentsByName);
    return importer.importFiles(
      await fileStorage.pickFiles(),
      createTransferOptions(options)
    );
  }
  return {
    context,
    fileStorage,
    archive,
    exporter,
    importer,
    storeSurvey: (readings, overrides = {}) =>
      storeSurvey(database, readings, overrides),
    storeDrive: (readingCount, overrides = {}) =>
      storeSurvey(
        database,
        range(readingCount).map(index =>
          createCellularReading({ t: START_TIME_MS + index * 1000 })
        ),
        overrides
      ),
    listReadings: survey => listReadings(database, survey.id),
    dumpTables: () =>
      Promise.all([
        ...TABLES.map(table => database.execute(`SELECT * FROM ${table}`)),
        listHeatCells(database),
      ]),
    async exportContent(surveys, format = 'csv', options = {}) {
      await exporter.exportSurveys(
        surveys.map(survey => survey.id),
        format,
        createTransferOptions(options)
      );
      return fileStorage.sharedFiles.at(-1).content;
    },
    importFiles,
    importContent: (content, options = {}) =>
      importFiles({ 'drive.csv': content }, options),
  };
}

/** Imports `content` on a new phone and returns its first survey's readings. */
export async function importReadings(content) {
  const phone = createPhone();
  const { surveys } = await phone.importContent(content);
  return phone.listReadings(surveys[0]);
}

export function createCellularRecord(overrides = {}) {
  return {
    survey_id: SURVEY_ID,
    t: new Date(START_TIME_MS).toISOString(),
    lat: 52.3701,
    lon: 4.8952,
    accuracy_m: 5.5,
    type: 'cellular',
    value: -95,
    unit: 'dBm',
    carrier: 'Northlink',
    network_type: 'LTE',
    cell_id: '2744321',
    rsrp: -95,
    ...overrides,
  };
}

/** Returns records that are 2 s apart. */
export function createCellularRecords(count, overrides = {}) {
  return range(count).map(index =>
    createCellularRecord({
      t: new Date(START_TIME_MS + index * 2000).toISOString(),
      ...overrides,
    })
  );
}

export function createWifiRecord(overrides = {}) {
  return createCellularRecord({
    type: 'wifi',
    value: -60,
    carrier: '',
    network_type: '',
    cell_id: '',
    rsrp: '',
    rssi: -60,
    ap_id: '02:00:00:00:00:01',
    ap_name: 'Office',
    ...overrides,
  });
}

/** Writes the required columns, then any others that `records` have. */
export function formatCsv(records, config = {}) {
  const columns = [
    ...new Set([...REQUIRED_COLUMNS, ...records.flatMap(Object.keys)]),
  ];
  return `${Papa.unparse(records, { columns, newline: '\n', ...config })}\n`;
}

export function parseCsv(content) {
  return Papa.parse(Buffer.from(content).toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
}
