import { act, screen } from '@testing-library/react-native';

import { ORIGIN } from '../../../test/factories';
import { listFleetReadings } from '../../../test/fakeApi/state';
import {
  createCellularReadings,
  createExclusionZone,
} from '../../../test/fakeApi/testPhone';
import { advanceSeconds, emitFix } from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import {
  flushUpdates,
  getMapProps,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import {
  getLastConfirmation,
  renderOwnerApp,
  renderSignedInApp,
} from '../../../test/renderConnectedApp';
import { storeSurvey } from '../../../test/storage';
import { offsetCoordinate } from '../../helpers/geometry';
import { copyReadingLinks } from '../../services/archive/readingWrites';

installFakeTimers();

const DISTANT_COORDINATE = offsetCoordinate(ORIGIN, 900, 0);

async function openZoneList() {
  await pressControl(/Settings/);
  await pressControl(/^Private areas/);
}

describe('the editor, 10 minutes after Map had its last fix', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp();
    act(() => emitFix(app.platform));
    await openZoneList();
    await act(() => advanceSeconds(600));
    await pressControl('Add private area');
    await typeText('Name', 'Home');
  });

  test('centres the zone on the next fix', async () => {
    act(() => emitFix(app.platform, DISTANT_COORDINATE));

    await pressControl('Save');

    expect(await app.exclusionZoneService.listZones()).toMatchObject([
      DISTANT_COORDINATE,
    ]);
  });

  test('asks for a centre while there is no fix', async () => {
    await pressControl('Save');

    expect(
      screen.getByText('Tap the map to place the area.')
    ).toBeOnTheScreen();
  });

  test.each([
    ['cached', () => ({ t: Date.now() - 300_000 })],
    ['inaccurate', () => ({ accuracyM: 900 })],
  ])('takes no centre from a fix that is %s', (_description, createFix) => {
    act(() => emitFix(app.platform, createFix()));

    expect(getMapProps().circles).toEqual([]);
  });

  test('draws the position apart from the centre', () => {
    act(() => emitFix(app.platform, DISTANT_COORDINATE));
    act(() => getMapProps().onPress(ORIGIN));

    expect(getMapProps().circles[0].center).toEqual(ORIGIN);
    expect(getMapProps().markers).toMatchObject([
      { id: 'position', coordinate: DISTANT_COORDINATE },
    ]);
  });
});

test('a zone can be deleted after its account', async () => {
  const { exclusionZoneService } = await renderSignedInApp();
  await exclusionZoneService.saveZone(createExclusionZone());
  await pressControl(/Settings/);
  await pressControl('Delete account and cloud data');
  await openZoneList();

  await pressControl('Delete Home');

  expect(screen.getByText('No private areas')).toBeOnTheScreen();
});

test.each(['Sign out', 'Clear local data', 'Delete account and cloud data'])(
  'the dialog of %s says that private areas stay',
  async label => {
    const app = await renderSignedInApp();
    await pressControl(/Settings/);

    await pressControl(label);

    expect(getLastConfirmation(app).message).toMatch(/private areas[^.]* stay/);
  }
);

describe('Upload to fleet, after adding a zone over uploaded readings', () => {
  let app;
  beforeEach(async () => {
    app = await renderOwnerApp();
  });

  async function uploadAgainWithZone(uploadedSurveys) {
    for (const { id } of uploadedSurveys) {
      await act(() => app.uploadQueue.enqueueUpload(id));
    }
    await flushUpdates();
    await app.exclusionZoneService.saveZone(createExclusionZone());
    await pressControl(/Archive/);
    await pressControl(/Harbour walk/);
    await pressControl('Upload to fleet');
  }

  test('also removes them from an uploaded snapshot', async () => {
    const survey = await storeSurvey(app.database, [
      ...createCellularReadings(35),
      ...createCellularReadings(5, DISTANT_COORDINATE),
    ]);
    const snapshot = await storeSurvey(app.database, [], { name: 'Snapshot' });
    await app.database.runTransaction(transaction =>
      copyReadingLinks(transaction, survey.id, snapshot.id)
    );

    await uploadAgainWithZone([survey, snapshot]);

    expect(getLastConfirmation(app).message).toContain(
      'uploads “Snapshot” again'
    );
    expect(listFleetReadings(app.api.state.fleets[0])).toHaveLength(5);
  });

  test('withdraws a survey that lies wholly inside the zone', async () => {
    await uploadAgainWithZone([
      await storeSurvey(app.database, createCellularReadings(3)),
    ]);

    expect(app.api.state.fleets[0].uploads).toEqual([]);
    expect(screen.queryByText(/^Upload(ed| stopped)/)).toBeNull();
  });
});
