import { range } from 'd3-array';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { sv } from 'date-fns/locale/sv';
import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { strFromU8, unzipSync } from 'fflate';

import {
  createLightReading,
  createNoServiceReading,
  createRadioDetail,
  createScanReading,
  START_TIME_MS,
} from '../../../../test/factories';
import {
  createCancellingOptions,
  createPhone,
  parseCsv,
} from '../../surveyFile/__tests__/transferFixture';
import { TransferCancelledError } from '../../surveyFile/transfer';

let phone;

beforeEach(() => {
  phone = createPhone();
});

afterEach(() => {
  jest.restoreAllMocks();
  setDefaultOptions({ locale: undefined });
});

/** Node fixes its default locale at start-up, so each formatter is redirected. */
function setDefaultLocale(locale) {
  const { NumberFormat, DateTimeFormat } = Intl;
  setDefaultOptions({ locale });
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (code = locale.code, options) => new NumberFormat(code, options)
    );
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (code = locale.code, options) => new DateTimeFormat(code, options)
    );
  for (const { prototype } of [Number, Date]) {
    const { toLocaleString } = prototype;
    jest.spyOn(prototype, 'toLocaleString').mockImplementation(function (
      code = locale.code,
      options
    ) {
      return toLocaleString.call(this, code, options);
    });
  }
}

describe('CSV', () => {
  test('starts with the 16 required columns in order', async () => {
    const [record] = parseCsv(
      await phone.exportContent([await phone.storeDrive(1)])
    );

    expect(Object.keys(record).slice(0, 16).join()).toBe(
      'survey_id,t,lat,lon,accuracy_m,type,value,unit,carrier,network_type,cell_id,rsrp,rsrq,rssi,ap_id,ap_name'
    );
  });

  test('keeps the order of the other columns of release 1.1.0', async () => {
    const [record] = parseCsv(
      await phone.exportContent([await phone.storeDrive(1)])
    );

    expect(Object.keys(record).slice(16, 57).join()).toBe(
      'reading_id,reading_status,speed_mps,mcc,mnc,plmn,tac,pci,arfcn,sinr,nr_rsrp,nr_rsrq,nr_sinr,frequency_mhz,spot_label,spot_room,survey_name,survey_type,survey_started_at,survey_ended_at,interval_sec,device_model,light_calibration_factor,sound_calibration_offset_db,format_version,survey_row_count,sim_slot,band_hint,nr_pci,nr_arfcn,nr_band_hint,neighbor_cells,survey_note,survey_target,survey_room_targets,survey_pauses,survey_followed_source,survey_import_notes,plan_x_m,plan_y_m,survey_floor_plan'
    );
  });

  test('has 31,409 distinct rows for 4,487 scans of 7 access points', async () => {
    const radioDetails = range(7).map(index =>
      createRadioDetail({ transmitterId: `02:00:00:00:00:0${index}` })
    );
    const survey = await phone.storeSurvey(
      range(4487).map(index =>
        createScanReading({ t: START_TIME_MS + index * 1000, radioDetails })
      )
    );

    const records = parseCsv(await phone.exportContent([survey]));

    expect(records.length).toBe(31_409);
    expect(new Set(records.map(record => record.t + record.ap_id)).size).toBe(
      31_409
    );
  });

  test('leaves the value of a no-service reading empty', async () => {
    const survey = await phone.storeSurvey([createNoServiceReading()]);

    expect(parseCsv(await phone.exportContent([survey]))).toMatchObject([
      { value: '', network_type: 'none' },
    ]);
  });

  test.each([
    ['a formula as text', { name: '=1+1' }, { ap_name: "'=1+1" }],
    ['a NUL as an escape', { name: 'Tag\0' }, { ap_name: 'Tag_x0000_' }],
    ['a negative RSSI as a number', { rssi: -95 }, { rssi: '-95' }],
  ])('writes %s', async (_, overrides, expected) => {
    const survey = await phone.storeSurvey([
      createScanReading({ radioDetails: [createRadioDetail(overrides)] }),
    ]);

    expect(parseCsv(await phone.exportContent([survey]))).toMatchObject([
      expected,
    ]);
  });

  test('pads three decimals, so that they do not look like thousands', async () => {
    const survey = await phone.storeSurvey([
      createLightReading({ value: 1.234 }),
    ]);

    expect(parseCsv(await phone.exportContent([survey]))).toMatchObject([
      { value: '1.2340' },
    ]);
  });

  test.each([de, sv, ar])(
    'has the same bytes in locale $code',
    async locale => {
      const survey = await phone.storeDrive(3);
      const expected = await phone.exportContent([survey]);

      setDefaultLocale(locale);

      expect(await phone.exportContent([survey])).toEqual(expected);
    }
  );
});

describe('ZIP', () => {
  test('holds one CSV per survey, also when their names are equal', async () => {
    const surveys = [await phone.storeDrive(2), await phone.storeDrive(3)];

    const files = unzipSync(await phone.exportContent(surveys, 'zip'));

    const manifest = JSON.parse(strFromU8(files['manifest.json']));
    expect(Object.keys(files)).toHaveLength(3);
    expect(
      manifest.surveys.map(({ fileName }) => parseCsv(files[fileName]).length)
    ).toEqual([2, 3]);
  });

  test('has a manifest with the version, device and calibration', async () => {
    const survey = await phone.storeSurvey([createLightReading()], {
      lightCalibrationFactor: 1.25,
    });

    const files = unzipSync(await phone.exportContent([survey], 'zip'));

    expect(JSON.parse(strFromU8(files['manifest.json']))).toMatchObject({
      formatVersion: 1,
      deviceModel: phone.context.platform.device.model,
      surveys: [
        {
          id: survey.id,
          startedAt: '2026-06-15T10:00:00.000Z',
          readingCount: 1,
          lightCalibrationFactor: 1.25,
        },
      ],
    });
  });
});

describe('temporary file', () => {
  test.each([
    ['../Floor 2: east/west?', 'Floor-2-east-west'],
    ['Улица 📶', 'Улица'],
    ['***', 'Survey'],
  ])('for the survey %j is named %s', async (name, expectedTitle) => {
    const startedAt = new Date(2026, 5, 15, 23, 30).getTime();

    await phone.exportContent([await phone.storeDrive(1, { name, startedAt })]);

    expect(phone.fileStorage.sharedFiles).toMatchObject([
      {
        path: `/temporary/${expectedTitle}-2026-06-15.csv`,
        mimeType: 'text/csv',
      },
    ]);
  });

  test('stays until the next export', async () => {
    const survey = await phone.storeDrive(1);

    await phone.exportContent([survey], 'csv');
    await phone.exportContent([survey], 'zip');

    expect([...phone.fileStorage.files.keys()]).toEqual([
      expect.stringMatching(/\.zip$/),
    ]);
  });

  test.each(['csv', 'zip'])(
    'of a cancelled %s export is deleted unshared',
    async format => {
      const survey = await phone.storeDrive(2500);

      await expect(
        phone.exportContent([survey], format, createCancellingOptions(0.3))
      ).rejects.toThrow(TransferCancelledError);

      expect(phone.fileStorage.files.size).toBe(0);
      expect(phone.fileStorage.sharedFiles).toEqual([]);
    }
  );

  test('is not shared if the export is cancelled after its last row', async () => {
    await expect(
      phone.exportContent(
        [await phone.storeDrive(1)],
        'csv',
        createCancellingOptions(0.99)
      )
    ).rejects.toThrow(TransferCancelledError);

    expect(phone.fileStorage.sharedFiles).toEqual([]);
  });

  test.each(['appendChunk', 'shareFile'])(
    'is deleted when %s fails',
    async method => {
      jest
        .spyOn(phone.fileStorage, method)
        .mockRejectedValue(new Error('ENOSPC'));

      await expect(
        phone.exportContent([await phone.storeDrive(1)])
      ).rejects.toThrow('ENOSPC');

      expect(phone.fileStorage.files.size).toBe(0);
    }
  );
});

test('progress reaches 1 before the share sheet opens', async () => {
  const reports = [];
  const onProgress = fraction =>
    reports.push({
      fraction,
      sharedCount: phone.fileStorage.sharedFiles.length,
    });

  await phone.exportContent([await phone.storeDrive(1500)], 'csv', {
    onProgress,
  });

  expect(reports.length).toBeGreaterThan(2);
  expect(reports.at(-1)).toEqual({ fraction: 1, sharedCount: 0 });
});

test('rejects a survey that has been deleted', async () => {
  await expect(phone.exportContent([{ id: 'missing' }])).rejects.toThrow(
    'has been deleted'
  );
});
