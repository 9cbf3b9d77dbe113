import { act, screen } from '@testing-library/react-native';
import { DAY_DURATION_MS, formatUtcDate } from '@wavetrail/shared';

import {
  createLightReading,
  createNoServiceReading,
  createScanReading,
} from '../../../test/factories';
import { flushTasks, getUserId } from '../../../test/fakeApi/testPhone';
import { installFakeTimers } from '../../../test/recording';
import { flushUpdates, pressControl } from '../../../test/renderApp';
import { renderMemberApp } from '../../../test/renderConnectedApp';
import { listHeatCells } from '../../../test/storage';
import {
  countHeatPolygons,
  createReadings,
  listUploadNames,
  locateReading,
  renderPopulatedFleet,
  selectOption,
  uploadSurvey,
} from './fleetFixture';

installFakeTimers();

describe('Fleet', () => {
  test('the card says what was measured, and what of it is new', async () => {
    await renderPopulatedFleet();

    expect(screen.getByText('3')).toBeOnTheScreen();
    expect(screen.getByText('4 readings')).toBeOnTheScreen();
    expect(screen.getByText(/^2 new squares and 3 readings/)).toBeOnTheScreen();
  });

  test('uploads are listed by when they were measured', async () => {
    await renderPopulatedFleet();

    expect(listUploadNames()).toEqual(['Harbour', 'Ring road']);
  });

  test('uploads are filtered by member', async () => {
    await renderPopulatedFleet();

    await selectOption(/^Member/, /^Owner/);

    expect(listUploadNames()).toEqual(['Ring road']);
  });

  test('uploads are filtered by signal type', async () => {
    const app = await renderPopulatedFleet();
    await uploadSurvey(app, 'Lamps', [createLightReading()]);

    await selectOption(/^Signal type/, 'Light');

    expect(listUploadNames()).toEqual(['Lamps']);
  });

  test('Export squares closes when the user has been removed', async () => {
    const app = await renderPopulatedFleet();
    await pressControl('Export squares');
    await app.owner.fleetOwnerService.removeMember(getUserId(app));

    await pressControl('Export');

    expect(screen.getByText(/^You are no longer a member/)).toBeOnTheScreen();
  });

  test('uploading a renamed survey again renames the upload', async () => {
    const app = await renderMemberApp();
    const { id } = await uploadSurvey(app, 'Harbour');
    await act(() => app.surveyArchive.editSurvey(id, { name: 'Ring road' }));

    await act(() => app.uploadQueue.enqueueUpload(id));
    await pressControl(/Fleet/);

    expect(listUploadNames()).toEqual(['Ring road']);
  });
});

describe('an upload', () => {
  test('shows only its own squares', async () => {
    await renderPopulatedFleet();

    await pressControl(/^Ring road/);

    expect(countHeatPolygons()).toBe(1);
  });

  test('gives its carrier and dead zones', async () => {
    const { owner } = await renderMemberApp();
    await uploadSurvey(owner, 'Ring road', [
      ...createReadings([0, 1, 2]),
      createNoServiceReading(locateReading(3)),
    ]);

    await pressControl(/Fleet/);
    await pressControl(/^Ring road/);

    expect(
      screen.getByText('Northlink covers 75% of 4 squares')
    ).toBeOnTheScreen();
    expect(screen.getByText(/^No service for about/)).toBeOnTheScreen();
  });

  test('of a type without carriers gives its most common class', async () => {
    await uploadSurvey(await renderMemberApp(), 'Campus', [
      createScanReading(),
    ]);

    await pressControl(/Fleet/);
    await pressControl(/^Campus/);

    expect(screen.getByText('Very good in 100% of 1 square')).toBeOnTheScreen();
  });

  test('of a teammate stays out of Archive', async () => {
    const { database } = await renderPopulatedFleet();

    await pressControl(/^Ring road/);

    expect(await database.execute('SELECT name FROM surveys')).toEqual([
      { name: 'Harbour' },
    ]);
  });

  test('of a teammate stays out of the personal heatmap', async () => {
    const { database } = await renderPopulatedFleet();

    await pressControl(/^Ring road/);

    expect(await listHeatCells(database)).toHaveLength(2);
  });

  test('that is opened offline reports the connection', async () => {
    const { api } = await renderPopulatedFleet();
    api.isOffline = true;

    await pressControl(/^Ring road/);

    expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();
  });

  test('of a teammate has no Withdraw', async () => {
    await renderPopulatedFleet();

    await pressControl(/^Ring road/);

    expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
  });

  test('leaves the list when it is withdrawn', async () => {
    await renderPopulatedFleet();
    await pressControl(/^Harbour/);

    await pressControl('Withdraw');

    expect(listUploadNames()).toEqual(['Ring road']);
  });

  test('closes when the user has been removed', async () => {
    const app = await renderPopulatedFleet();
    await app.owner.fleetOwnerService.removeMember(getUserId(app));

    await pressControl(/^Ring road/);

    expect(screen.getByText(/^You are no longer a member/)).toBeOnTheScreen();
  });
});

describe('the Fleet layer', () => {
  async function renderFleetLayer() {
    const app = await renderPopulatedFleet();
    await pressControl('Show on map');
    return app;
  }

  test('is filtered by member', async () => {
    await renderFleetLayer();

    await selectOption(/^Member/, /^Owner/);

    expect(countHeatPolygons()).toBe(1);
  });

  test('is filtered to recent days', async () => {
    await renderFleetLayer();

    await selectOption(/^Period/, 'Last 30 days');

    expect(countHeatPolygons()).toBe(2);
  });

  test('is filtered to a range of UTC days', async () => {
    const { mapSelectionStore } = await renderFleetLayer();
    const date = formatUtcDate(Date.now() - 40 * DAY_DURATION_MS);

    act(() =>
      mapSelectionStore.setState({
        dateRange: { startDate: date, endDate: date },
      })
    );
    await flushUpdates();

    expect(countHeatPolygons()).toBe(1);
  });

  test("does not show everyone's cached squares as one member's", async () => {
    const { api } = await renderFleetLayer();
    api.isOffline = true;

    await selectOption(/^Member/, /^Owner/);

    expect(countHeatPolygons()).toBe(0);
  });

  test('forgets the member after leaving', async () => {
    const { fleetService, mapSelectionStore } = await renderFleetLayer();
    await selectOption(/^Member/, /^Owner/);

    await act(() => fleetService.leaveFleet().then(flushTasks));

    expect(mapSelectionStore.getState().uploadedBy).toBeNull();
  });

  test('is exported under its filters', async () => {
    const { platform } = await renderFleetLayer();
    await selectOption(/^Member/, /^Ada/);

    await pressControl('Export squares');
    await pressControl('Export');

    const [{ content }] = platform.fileStorage.sharedFiles;
    expect(JSON.parse(content).features).toHaveLength(2);
  });
});
