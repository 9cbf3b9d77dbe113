import { range, sum } from 'd3-array';

import { createRawNeighbor } from '../../../../../dev/fakes/FakeCellSource';
import { createNoServiceReport } from '../../../../../dev/simulation/town/cellular';
import {
  createServiceReport,
  NORTHLINK,
  setModemReports,
  SKYLARK,
} from '../../../../../test/modem';
import { simulateTravel } from '../../../../../test/movement';
import { installFakeTimers, launchSurvey } from '../../../../../test/recording';
import { listHeatCells } from '../../../../../test/storage';
import { getBand } from '../../../../signals/cellular/band';
import { listCarriers } from '../../../heatmap/personalCarriers';

installFakeTimers();

const MERIDIAN = { name: 'Meridian', plmn: '00103' };

/** Records one sample of each report. A list holds one report for each SIM. */
async function recordSamples(app, samples) {
  for (const reports of samples) {
    setModemReports(app.platform, ...[reports].flat());
    await simulateTravel(app.platform, 2);
  }
  return app;
}

async function recordSurvey(...samples) {
  return recordSamples(await launchSurvey(), samples);
}

async function recordCellDetails(...samples) {
  const readings = await (await recordSurvey(...samples)).listReadings();
  return readings.map(reading => reading.cellDetail);
}

async function recordCellDetail(cells, overrides = {}, operator = NORTHLINK) {
  const [cellDetail] = await recordCellDetails(
    createServiceReport(operator, cells, overrides)
  );
  return cellDetail;
}

describe('carriers', () => {
  it('files the outages of a reseller’s SIM under its network', async () => {
    const simOperator = { name: 'Budgetfon', plmn: '00101' };
    const app = await recordSurvey(
      createServiceReport(NORTHLINK, [{}], { simOperator }),
      ...Array(15).fill(createNoServiceReport(simOperator))
    );

    expect(await listCarriers(app.database)).toMatchObject([
      { name: 'Northlink', sampleCount: 16, noServiceCount: 15 },
    ]);
  });

  describe('a SIM with a code of its own', () => {
    const simOperator = { name: 'Budgetfon', plmn: '00107' };
    const serviceReport = createServiceReport(MERIDIAN, [{}], { simOperator });
    const outageReport = createNoServiceReport(simOperator);

    it('has its outage on the network on which it last registered', async () => {
      const [, outage] = await recordCellDetails(serviceReport, outageReport);

      expect(outage).toMatchObject({ networkType: 'none', mnc: '03' });
    });

    it('has it there after a relaunch too', async () => {
      const app = await (await recordSurvey(serviceReport)).relaunchProcess();
      await app.surveyRecorder.startSurvey('cellular', 2);
      await recordSamples(app, [outageReport]);

      expect(await app.listReadings()).toMatchObject([
        { cellDetail: { networkType: 'none', mnc: '03' } },
      ]);
    });

    it('has it on its own code until it has registered', async () => {
      expect(await recordCellDetails(outageReport)).toMatchObject([
        { carrier: 'Budgetfon', mnc: '07' },
      ]);
    });
  });

  it('keeps a network that changes its name as one carrier', async () => {
    const app = await recordSurvey(
      createServiceReport(NORTHLINK),
      createServiceReport({ ...NORTHLINK, name: 'NORTHLINK WiFi Calling' })
    );

    expect(await listCarriers(app.database)).toMatchObject([
      { name: 'Northlink', sampleCount: 2 },
    ]);
  });

  it('keeps the outages of two SIMs with one name apart', async () => {
    const operators = ['00101', '00102'].map(plmn => ({
      name: 'Budgetfon',
      plmn,
    }));
    const app = await recordSurvey(
      operators.map(operator => createServiceReport(operator)),
      operators.map(createNoServiceReport)
    );

    expect(await listCarriers(app.database)).toMatchObject([
      { name: 'Budgetfon (001-01)', noServiceCount: 1 },
      { name: 'Budgetfon (001-02)', noServiceCount: 1 },
    ]);
  });

  it('records a shared mast under the registered operator', async () => {
    const operator = { name: 'Levante', plmn: '22250' };

    expect(await recordCellDetail([{ mnc: '88' }], {}, operator)).toMatchObject(
      { mcc: '222', mnc: '50', rsrp: -95 }
    );
  });
});

describe('the subscription’s signal strength', () => {
  const signal = { rsrp: -101, rsrq: -11, sinr: 17 };

  it.each([
    [1, 0, 17],
    [null, 0, 17],
    [9, 60_000, 9],
  ])(
    'with a cell SINR of %s and an age of %d ms gives SINR %d',
    async (sinr, ageMs, expected) => {
      const cellDetail = await recordCellDetail([{ sinr }], {
        lteSignal: signal,
        signalUptimeMs: performance.now() - ageMs,
      });

      expect(cellDetail.sinr).toBe(expected);
    }
  );

  it.each([
    [0, -101],
    [300_000, null],
  ])(
    'with an NR part that is %d ms old gives nrRsrp %s',
    async (ageMs, expected) => {
      const cellDetail = await recordCellDetail([{}], {
        nrSignal: signal,
        signalUptimeMs: performance.now() - ageMs,
      });

      expect(cellDetail).toMatchObject({
        networkType: 'LTE',
        nrRsrp: expected,
      });
    }
  );
});

it.each([
  [
    [124, 86, 95, 28, 12, -18],
    [12.4, 8.6, 9.5, 2.8, 1.2, -1.8],
  ],
  [
    [2_147_483_647, 28, 12],
    [null, 28, 12],
  ],
])('reads the LTE SINR values %j as %j', async (rawValues, expected) => {
  const cellDetails = await recordCellDetails(
    ...rawValues.map(sinr => createServiceReport(NORTHLINK, [{ sinr }]))
  );

  expect(cellDetails.map(({ sinr }) => sinr)).toEqual(expected);
});

it.each([
  [5220, 25_620],
  [4021, 4021],
])(
  'reads TAC %d as %d when the registration has 25620',
  async (tac, expected) => {
    const registeredCell = { cellId: '2744321', tac: 25_620 };

    expect(await recordCellDetail([{ tac }], { registeredCell })).toMatchObject(
      { tac: expected }
    );
  }
);

describe.each([
  { networkType: 'NR', rsrp: -143 },
  { networkType: '3G', dbm: -24 },
  { networkType: 'LTE', rsrp: null },
])('a serving cell with %j', cell => {
  const report = createServiceReport(NORTHLINK, [cell]);

  it('is a sample without a value', async () => {
    expect(await (await recordSurvey(report)).listReadings()).toMatchObject([
      { value: null, readingStatus: 'outOfRange', cellDetail: { rsrp: null } },
    ]);
  });

  it('counts in the network shares of its heat cell', async () => {
    const app = await recordSurvey(report, createServiceReport(NORTHLINK));

    const [{ count, breakdown }] = await listHeatCells(app.database);
    expect([count, sum(breakdown, entry => entry.sampleCount)]).toEqual([1, 2]);
  });
});

it.each([
  [{ arfcn: 1300 }, '00101', 'B3'],
  [{ arfcn: 6300 }, '00101', 'B20'],
  [{ arfcn: 9610 }, '00101', 'B28'],
  [{ arfcn: 66_811 }, '00101', 'B66'],
  [{ arfcn: 1275 }, '302720', 'B66'],
  [{ networkType: 'NR', arfcn: 632_000, bands: [78] }, '00101', 'n78'],
  [{ networkType: 'NR', arfcn: 632_000 }, '00101', 'n77/n78'],
])('a reading of %j on %s has the band %s', async (cell, plmn, expected) => {
  const cellDetail = await recordCellDetail([cell], {}, { ...NORTHLINK, plmn });

  expect(getBand(cellDetail).name).toBe(expected);
});

describe('neighbours', () => {
  const listPcis = ({ neighborCells }) => neighborCells.map(cell => cell.pci);

  it('are the six strongest', async () => {
    const neighbors = range(8).map(pci =>
      createRawNeighbor({ pci, rsrp: -110 + pci })
    );

    expect(listPcis(await recordCellDetail([{}, ...neighbors]))).toEqual([
      7, 6, 5, 4, 3, 2,
    ]);
  });

  it('exclude the serving cell, but not its PCI on another channel', async () => {
    const cellDetail = await recordCellDetail([
      { arfcn: 1300, pci: 118 },
      createRawNeighbor({ arfcn: 1300, pci: 118 }),
      createRawNeighbor({ arfcn: 6300, pci: 118, rsrp: -101, rsrq: -14 }),
    ]);

    expect(cellDetail.neighborCells).toEqual([
      {
        networkType: 'LTE',
        arfcn: 6300,
        pci: 118,
        strengthDbm: -101,
        rsrq: -14,
      },
    ]);
  });
});

describe('when both SIMs list the same cells', () => {
  it('each has the serving cell and neighbours of its own network', async () => {
    const cells = [
      { mnc: '01', cellId: '100', arfcn: 1300 },
      createRawNeighbor({ arfcn: 1300, pci: 11 }),
      { mnc: '02', cellId: '200', arfcn: 6300 },
      createRawNeighbor({ arfcn: 6300, pci: 22 }),
    ];

    expect(
      await recordCellDetails(
        [NORTHLINK, SKYLARK].map(operator =>
          createServiceReport(operator, cells)
        )
      )
    ).toMatchObject([
      { simSlot: 1, cellId: '100', neighborCells: [{ pci: 11 }] },
      { simSlot: 2, cellId: '200', neighborCells: [{ pci: 22 }] },
    ]);
  });

  it('on one network, each has the cell of its registration', async () => {
    const cells = [
      { cellId: '100', pci: 1 },
      { cellId: '200', pci: 2 },
    ];
    const reports = ['200', '100'].map(cellId =>
      createServiceReport(NORTHLINK, cells, {
        registeredCell: { cellId, tac: 4021 },
      })
    );

    expect(await recordCellDetails(reports)).toMatchObject([
      { cellId: '200' },
      { cellId: '100' },
    ]);
  });

  it('only the SIM whose signal strength has an NR part is on 5G', async () => {
    const nrSignal = { rsrp: -101, rsrq: -11, sinr: 9 };
    const cells = [
      { mnc: '01', cellId: '100' },
      { mnc: '02', cellId: '200' },
      createRawNeighbor({
        ...nrSignal,
        networkType: 'NR',
        connectionStatus: 'secondary',
      }),
    ];

    expect(
      await recordCellDetails([
        createServiceReport(NORTHLINK, cells, { nrSignal }),
        createServiceReport(SKYLARK, cells),
      ])
    ).toMatchObject([{ nrRsrp: -101 }, { nrRsrp: null }]);
  });
});
