import { act, screen } from '@testing-library/react-native';

import { createRawNeighbor } from '../../../dev/fakes/FakeCellSource';
import {
  createServiceReport,
  NORTHLINK,
  setModemReports,
  SKYLARK,
} from '../../../test/modem';
import { advanceSeconds, simulateTravel } from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

installFakeTimers();

const FIRST_SIM = createServiceReport(NORTHLINK, [
  { rsrp: -95, arfcn: 6300 },
  createRawNeighbor({ rsrp: -87, arfcn: 1300, pci: 7 }),
]);
const SECOND_SIM = createServiceReport(SKYLARK, [{ rsrp: -118 }]);

function renderWithSims(...reports) {
  const services = createTestServices();
  setModemReports(services.platform, ...reports);
  return renderApp(services);
}

async function startSurvey(...reports) {
  const services = await renderWithSims(...reports);
  await pressControl('Start Survey');
  await pressControl('Start');
  return services;
}

async function recordWalk(...reports) {
  const { platform } = await startSurvey(...reports);
  await act(() => simulateTravel(platform, 4));
}

function expectCellDetails() {
  for (const text of [
    'B20 · 800 MHz',
    'ARFCN 6300',
    'eNB 10720 · sector 1',
    '4021',
    'LTE · B3 · PCI 7',
    '8 dB stronger than the serving cell',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
}

describe('Live Survey', () => {
  test('shows the serving cell’s identity and its neighbours', async () => {
    await recordWalk(FIRST_SIM);

    expectCellDetails();
  });

  test('has no SIM switch with one SIM', async () => {
    await recordWalk(FIRST_SIM);

    expect(screen.queryByText(/SIM/)).toBeNull();
  });

  test('gives the other SIM’s value, and switches to it', async () => {
    await recordWalk(FIRST_SIM, SECOND_SIM);

    await pressControl(/−118 dBm · LTE/);

    expect(
      screen.getByLabelText('Signal strength (RSRP): −118 dBm')
    ).toBeOnTheScreen();
  });

  test('does not call an out-of-range value no service', async () => {
    await recordWalk(createServiceReport(NORTHLINK, [{ rsrp: -143 }]));

    expect(screen.getByText(/Value outside the valid range/)).toBeOnTheScreen();
    expect(screen.getByText('No value')).toBeOnTheScreen();
  });
});

describe('Survey Detail', () => {
  test('opens the identity and neighbours at the replay position', async () => {
    await recordWalk(FIRST_SIM);
    await pressControl('Stop & Save');

    await pressControl(/^Cell at/);

    expectCellDetails();
  });

  test('switches the statistics and the result to the other SIM', async () => {
    await recordWalk(FIRST_SIM, SECOND_SIM);
    await pressControl('Stop & Save');

    await pressControl(/SIM 2 · Skylark/, 'radio');

    expect(screen.getByLabelText('Mean (dBm): −118')).toBeOnTheScreen();
    expect(screen.getByText(/^Target not met on Skylark: /)).toBeOnTheScreen();
  });

  test('shows one SIM’s spots at a time in a survey without a path', async () => {
    await startSurvey(FIRST_SIM, SECOND_SIM);
    await pressControl('Mark spot');
    await act(() => advanceSeconds(4));
    await pressControl('Stop & Save');

    await pressControl(/SIM 2 · Skylark/, 'radio');

    expect(screen.getByRole('button', { name: /^Spot 1/ })).toHaveTextContent(
      /−118 dBm/
    );
  });
});

test.each([
  [[FIRST_SIM], false],
  [[FIRST_SIM, SECOND_SIM], true],
])(
  'Settings offers to record both SIMs only with two (case %#)',
  async (reports, expected) => {
    await renderWithSims(...reports);

    await pressControl(/Settings/);

    expect(screen.queryByLabelText('Record both SIMs') !== null).toBe(expected);
  }
);
