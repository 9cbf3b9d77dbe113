// Recording and editing an indoor survey.
import { createCellularReading } from '../../../../test/factories';
import {
  createFloorPlan,
  createPlanMeasurements,
  HALL,
} from '../../../../test/indoor';
import { installFakeTimers, launchRecording } from '../../../../test/recording';
import { listHeatCells } from '../../../../test/storage';
import { createMinimumTarget } from '../../../models/target';
import { getRepeatOptions, listRemainingPoints } from '../plannedPoints';

installFakeTimers();

async function launchIndoorSurvey(signalType = 'cellular') {
  const app = await launchRecording();
  const floorPlan = createFloorPlan({ rooms: [HALL] });
  await app.surveyRecorder.startSurvey(signalType, 2, { floorPlan });
  const surveyId = app.getLiveState().survey.id;
  return {
    ...app,
    surveyId,
    findSurvey: (id = surveyId) => app.surveyArchive.findSurvey(id),
    listPoints: (id = surveyId) => app.surveyArchive.listPointMeasurements(id),
    editRoom: edit => app.floorPlanEditor.editRoom(surveyId, edit),
    async measureAt(xM, yM, placement = {}) {
      const result = app.surveyRecorder.measurePoint({
        planPosition: { xM, yM },
        ...placement,
      });
      await jest.advanceTimersByTimeAsync(3100);
      return result;
    },
  };
}

describe('recording', () => {
  test('a spot is saved at once, in the room around its position', async () => {
    const app = await launchIndoorSurvey();

    await app.measureAt(2, 3);
    await app.measureAt(12, 3);

    expect(await app.listPoints()).toMatchObject([
      {
        label: 'Spot 1',
        roomName: 'Hall',
        planPosition: { xM: 2, yM: 3 },
        position: null,
      },
      { label: 'Spot 2', roomName: null },
    ]);
  });

  test('no GPS fix is asked for', async () => {
    const app = await launchIndoorSurvey();

    app.surveyRecorder.measurePoint({ planPosition: { xM: 1, yM: 1 } });
    await jest.advanceTimersByTimeAsync(2000);

    expect(app.platform.locationSource.watch).toBeNull();
    expect(app.getLiveState().blockReason).toBeNull();
  });

  test('the live value never enters the outdoor heatmap', async () => {
    const app = await launchIndoorSurvey();

    await app.measureAt(2, 3);

    expect(app.getLiveState().currentValue).not.toBeNull();
    expect(await listHeatCells(app.database)).toEqual([]);
  });

  test('denied location still blocks the survey', async () => {
    const app = await launchRecording();
    app.platform.permissions.checkPermission = async () => 'denied';

    expect(
      await app.surveyRecorder.startSurvey('light', 2, {
        floorPlan: createFloorPlan(),
      })
    ).toBe('locationDenied');
  });

  test.each([
    ['light', null],
    ['wifi', 'locationOff'],
  ])(
    'with location switched off, %s gives the reason %s',
    async (signalType, expected) => {
      const app = await launchRecording();
      app.platform.locationSource.isSwitchedOn = false;

      expect(
        await app.surveyRecorder.startSurvey(signalType, 2, {
          floorPlan: createFloorPlan(),
        })
      ).toBe(expected);
    }
  );

  test('a throttled WiFi scan is kept for the next spot', async () => {
    const app = await launchIndoorSurvey('wifi');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(app.platform.wifiSource.scanRequestCount).toBe(0);

    app.surveyRecorder.measurePoint({ planPosition: { xM: 1, yM: 1 } });
    await jest.advanceTimersByTimeAsync(1000);

    expect(app.platform.wifiSource.scanRequestCount).toBe(1);
  });

  test('a snapshot has the plan and its spots', async () => {
    const app = await launchIndoorSurvey();
    await app.measureAt(2, 3);
    await app.editRoom({
      previousName: 'Hall',
      room: { ...HALL, name: 'Foyer' },
    });

    const snapshotId = await app.surveyRecorder.saveSnapshot();

    expect((await app.findSurvey(snapshotId)).floorPlan.rooms).toMatchObject([
      { name: 'Foyer' },
    ]);
    expect(await app.listPoints(snapshotId)).toEqual(await app.listPoints());
  });

  test('an interrupted survey is recovered with its plan', async () => {
    const app = await launchIndoorSurvey();
    await app.measureAt(2, 3);

    const relaunched = await app.relaunchProcess();
    await relaunched.surveyRecovery.recoverSurvey(app.surveyId);

    expect(await relaunched.surveyArchive.listSurveys()).toMatchObject([
      { floorPlan: { rooms: [HALL] } },
    ]);
  });
});

describe('undo', () => {
  test('removes the last spot', async () => {
    const app = await launchIndoorSurvey();
    await app.measureAt(2, 3);
    await app.measureAt(4, 3);

    await app.floorPlanEditor.undoLastChange(app.surveyId);

    expect(await app.listPoints()).toMatchObject([{ label: 'Spot 1' }]);
  });

  test('restores the value of a spot that was measured again', async () => {
    const app = await launchIndoorSurvey();
    await app.measureAt(2, 3);
    const replaced = await app.listPoints();
    app.setServingCell({ rsrp: -70, dbm: -70 });
    await app.measureAt(2, 3, { label: 'Spot 1', replaced });
    expect(await app.listPoints()).toMatchObject([
      { measurement: { value: -70 } },
    ]);

    await app.floorPlanEditor.undoLastChange(app.surveyId);

    expect(await app.listPoints()).toEqual(replaced);
  });
});

describe('rooms', () => {
  const CLOSET = { name: 'Closet', xM: 1, yM: 1, widthM: 2, heightM: 3 };

  test('a smaller room takes over the spots inside it', async () => {
    const app = await launchIndoorSurvey();
    await app.measureAt(2, 3);
    await app.measureAt(6, 3);

    await app.editRoom({ previousName: null, room: CLOSET });

    expect((await app.listPoints()).map(point => point.roomName)).toEqual([
      'Closet',
      'Hall',
    ]);
  });

  test('a deleted room leaves its spots and takes its target along', async () => {
    const app = await launchIndoorSurvey();
    await app.measureAt(2, 3);
    await app.editRoom({
      previousName: 'Hall',
      room: HALL,
      target: createMinimumTarget('Strict', -80),
    });

    await app.editRoom({ previousName: 'Hall', room: null });

    expect(await app.listPoints()).toMatchObject([{ roomName: null }]);
    expect((await app.findSurvey()).roomTargets).toEqual([]);
  });

  test('a name that is taken in any letter case is refused', async () => {
    const app = await launchIndoorSurvey();

    await expect(
      app.editRoom({ previousName: null, room: { ...CLOSET, name: 'hall' } })
    ).rejects.toThrow('already has a room named');
  });
});

describe('measuring again', () => {
  async function repeatSurvey(signalType) {
    const app = await launchIndoorSurvey();
    await app.editRoom({
      previousName: 'Hall',
      room: HALL,
      target: createMinimumTarget('Strict', -80),
    });
    await app.measureAt(2, 3, { label: 'Desk' });
    await app.measureAt(4, 3);
    await app.surveyRecorder.stopAndSaveSurvey();
    const options = getRepeatOptions(
      await app.findSurvey(),
      await app.listPoints(),
      signalType
    );
    await app.surveyRecorder.startSurvey(signalType, 2, options);
    return app;
  }

  test('leads through the earlier spots under their names', async () => {
    const app = await repeatSurvey('cellular');
    const { plannedPoints, survey } = app.getLiveState();

    await app.measureAt(2, 3, plannedPoints[0]);

    const measured = await app.listPoints(survey.id);
    expect(measured).toMatchObject([{ label: 'Desk', roomName: 'Hall' }]);
    expect(listRemainingPoints(plannedPoints, measured)).toEqual([
      { label: 'Spot 2', planPosition: { xM: 4, yM: 3 } },
    ]);
  });

  test.each([
    ['cellular', 1],
    ['light', 0],
  ])('as %s takes over %d room targets', async (signalType, expectedCount) => {
    const app = await repeatSurvey(signalType);

    expect(app.getLiveState().survey.roomTargets).toHaveLength(expectedCount);
  });

  test('a room that is then deleted stays in the earlier survey', async () => {
    const app = await repeatSurvey('cellular');

    await app.floorPlanEditor.editRoom(app.getLiveState().survey.id, {
      previousName: 'Hall',
      room: null,
    });

    expect((await app.findSurvey()).floorPlan.rooms).toEqual([HALL]);
  });
});

test('deleting a spot leaves another SIM’s spot with the same time elsewhere', async () => {
  const { floorPlanEditor, surveyId, listPoints } = await launchIndoorSurvey();
  const added = createPlanMeasurements(
    [1, 2].map(simSlot => [
      simSlot,
      1,
      createCellularReading({ t: 0, cellDetail: { simSlot } }),
    ])
  );
  await floorPlanEditor.applyChange({ surveyId, removed: [], added });

  await floorPlanEditor.applyChange({
    surveyId,
    removed: [added[0]],
    added: [],
  });

  expect(await listPoints()).toMatchObject([{ id: added[1].id }]);
});
