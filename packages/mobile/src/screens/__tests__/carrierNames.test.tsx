import { act, screen } from '@testing-library/react-native';

import { createModemReport } from '../../../dev/fakes/FakeCellSource';
import { createCellularReading, START_TIME_MS } from '../../../test/factories';
import { simulateTravel } from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  openSurveyDetail,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { storeSurvey } from '../../../test/storage';

installFakeTimers();

test('Live Survey names an outage after the network, not the SIM', async () => {
  const { platform } = await renderApp();
  await pressControl('Start Survey');
  await pressControl('Start');
  await act(() => simulateTravel(platform, 4));

  platform.cellSource.createReport = () =>
    createModemReport({
      serviceState: 'outOfService',
      simOperator: { name: 'Budgetfon', plmn: '00101' },
    });
  await act(() => simulateTravel(platform, 4));

  expect(screen.getByText(/^Northlink.+No service/)).toBeOnTheScreen();
});

test('Survey Detail shows one name and one serving cell for a network with two names', async () => {
  const services = createTestServices();
  await storeSurvey(services.database, [
    createCellularReading({
      cellDetail: { carrier: 'NORTHLINK WiFi Calling' },
    }),
    createCellularReading({ t: START_TIME_MS + 2000 }),
  ]);

  await openSurveyDetail(services);

  expect(screen.getAllByText(/^Northlink LTE/)).toHaveLength(1);
  expect(screen.queryByText(/WiFi Calling/)).toBeNull();
});
