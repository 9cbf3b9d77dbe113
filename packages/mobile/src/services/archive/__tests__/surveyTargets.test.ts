import {
  createRoom,
  evaluateStoredSurvey,
  NIGHT_TIME_MS,
  storeMeasuredSurvey,
} from '../../../../test/evaluation';
import {
  createLightReading,
  createPointMeasurement,
} from '../../../../test/factories';
import { createTestContext } from '../../../../test/storage';
import { getRoomTarget } from '../../../signals/evaluation/surveyTargets';
import {
  INDOOR_TARGETS,
  STREET_TARGETS,
} from '../../../signals/light/lightTargets';
import { createTargetStore } from '../../../stores/targetStore';
import { openReleasedDatabase } from '../../database/__tests__/releasedDatabase';
import { createLocalSurvey } from '../../recording/createLocalSurvey';
import {
  createPhone,
  formatCsv,
  parseCsv,
} from '../../surveyFile/__tests__/transferFixture';
import { migrateLegacyTargets } from '../legacyTargets';
import { SurveyArchive } from '../SurveyArchive';

const [OFFICE, DRAWING, , , CORRIDOR] = INDOOR_TARGETS;
const [P1, , , P4] = STREET_TARGETS;

function storeHall(phone) {
  const readings = [120, 130, 140].map(value => createLightReading({ value }));
  return storeMeasuredSurvey(phone.context.database, {
    pointMeasurements: createRoom('Hall', readings),
  });
}

describe('a hall that meets "Corridor or stairs"', () => {
  const EXPECTED_RESULTS = [{ target: CORRIDOR, verdict: 'met' }];
  let phone;
  let survey;

  beforeEach(async () => {
    phone = createPhone();
    survey = await storeHall(phone);
    await phone.archive.setRoomTarget(survey, 'Hall', CORRIDOR);
  });

  test.each(['csv', 'zip'])(
    'keeps its target and verdict in a %s',
    async format => {
      const otherPhone = createPhone();

      await otherPhone.importContent(
        await phone.exportContent([survey], format)
      );

      expect(
        await evaluateStoredSurvey(otherPhone.context.database, survey.id)
      ).toMatchObject(EXPECTED_RESULTS);
    }
  );

  test('keeps them when a later hall gets another target', async () => {
    await phone.archive.setRoomTarget(await storeHall(phone), 'Hall', DRAWING);

    expect(
      await evaluateStoredSurvey(phone.context.database, survey.id)
    ).toMatchObject(EXPECTED_RESULTS);
  });

  test('gives its target to the next room of that name', async () => {
    const { id } = await phone.storeSurvey([], { signalType: 'light' });

    await phone.archive.savePointMeasurement(
      id,
      createPointMeasurement({ roomName: 'hall' })
    );

    expect(getRoomTarget(await phone.archive.findSurvey(id), 'hall')).toEqual(
      CORRIDOR
    );
  });

  test('keeps its spelling when a point joins it as "hall"', async () => {
    await phone.archive.savePointMeasurement(
      survey.id,
      createPointMeasurement({ roomName: 'hall' })
    );

    const pointMeasurements = await phone.archive.listPointMeasurements(
      survey.id
    );
    expect(new Set(pointMeasurements.map(item => item.roomName))).toEqual(
      new Set(['Hall'])
    );
  });
});

test.each([
  ['the street class at 7 lx', 7, P4],
  ['the remembered room target at 300 lx', 300, CORRIDOR],
])(
  'after dark, a point measurement without a room gets %s',
  async (_name, value, expectedTarget) => {
    const phone = createPhone();
    await phone.archive.setRoomTarget(await storeHall(phone), null, CORRIDOR);
    const { id } = await phone.storeSurvey([], { signalType: 'light' });
    const [point] = createRoom(null, [
      createLightReading({ value, t: NIGHT_TIME_MS }),
    ]);

    await phone.archive.savePointMeasurement(id, point);

    expect(
      await evaluateStoredSurvey(phone.context.database, id)
    ).toMatchObject([{ target: expectedTarget }]);
  }
);

describe('another target for a later route', () => {
  async function changeLaterTarget() {
    const phone = createPhone();
    const earlierSurvey = await storeHall(phone);
    await phone.archive.setRouteTarget(await storeHall(phone), P1);
    return { phone, earlierSurvey };
  }

  test('leaves an earlier survey as it was', async () => {
    const { phone, earlierSurvey } = await changeLaterTarget();

    expect(
      (await phone.archive.findSurvey(earlierSurvey.id)).routeTarget
    ).toEqual(P4);
  });

  test('is the default of the next survey', async () => {
    const { phone } = await changeLaterTarget();

    expect(
      createLocalSurvey(phone.context, { signalType: 'light', startedAt: 0 })
        .routeTarget
    ).toEqual(P1);
  });
});

test.each([
  '{"kind":',
  JSON.stringify({
    kind: 'minimum',
    label: 'Other',
    level: -70,
    isLteRequired: false,
    requiredShare: 1,
  }),
])(
  'a light survey whose file has the target %s gets the default',
  async text => {
    const phone = createPhone();
    const [firstRecord, ...records] = parseCsv(
      await phone.exportContent([await storeHall(phone)])
    );

    const { surveys } = await createPhone().importContent(
      formatCsv([{ ...firstRecord, survey_target: text }, ...records])
    );

    expect(surveys[0].routeTarget).toEqual(P4);
  }
);

describe('the surveys of version 1.0', () => {
  const LEGACY_STATE = {
    routeTarget: {
      label: 'Street class P1',
      meanLux: 15,
      minLux: 3,
      minUniformity: null,
    },
    roomTargets: [
      {
        roomName: 'Hall',
        target: {
          label: 'Corridor or stairs',
          meanLux: 100,
          minLux: null,
          minUniformity: 0.4,
        },
      },
    ],
  };

  async function upgradePhone(state) {
    const context = createTestContext({ openDatabase: openReleasedDatabase });
    context.platform.keyValueStore.setItem(
      'lightTargets',
      JSON.stringify({ state, version: 0 })
    );
    await migrateLegacyTargets(context);
    const archive = new SurveyArchive(context);
    const findSurvey = async signalType =>
      (await archive.listSurveys()).find(
        survey => survey.signalType === signalType
      );
    return { context, archive, findSurvey };
  }

  test('take over the lighting targets that they showed', async () => {
    const survey = await (await upgradePhone(LEGACY_STATE)).findSurvey('light');

    expect([survey.routeTarget, getRoomTarget(survey, 'Hall')]).toEqual([
      P1,
      CORRIDOR,
    ]);
  });

  test('keep the office default for a room, whatever the route had', async () => {
    const survey = await (
      await upgradePhone({ routeTarget: CORRIDOR })
    ).findSurvey('light');

    expect(getRoomTarget(survey, 'Hall')).toEqual(OFFICE);
  });

  test('have the default cellular target and no record of their pauses', async () => {
    expect(await (await upgradePhone({})).findSurvey('cellular')).toMatchObject(
      { routeTarget: { label: 'Reliable data' }, pauses: null }
    );
  });

  test('keep a later choice at the next launch', async () => {
    const { context, archive, findSurvey } = await upgradePhone(LEGACY_STATE);
    await archive.setRouteTarget(await findSurvey('light'), P4);

    await migrateLegacyTargets(context);

    expect((await findSurvey('light')).routeTarget).toEqual(P4);
  });

  test('leave their lighting targets as the defaults', async () => {
    const { context } = await upgradePhone(LEGACY_STATE);

    expect(
      createTargetStore(context.platform.keyValueStore).getState().light
        .routeTarget
    ).toEqual(P1);
  });
});
