import { MAX_SURVEY_NAME_LENGTH } from '@wavetrail/shared';

import { simulateTravel } from '../../../../../test/movement';
import { installFakeTimers, launchSurvey } from '../../../../../test/recording';

installFakeTimers();

describe('snapshots', () => {
  it('archives a copy while the survey continues', async () => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 10);
    const id = await app.surveyRecorder.saveSnapshot();
    await simulateTravel(app.platform, 10);

    expect(await app.surveyArchive.listSurveys()).toMatchObject([
      {
        id,
        readingCount: 5,
        name: expect.stringMatching(/09:00 \(snapshot 1\)$/),
      },
    ]);
    expect(app.getLiveState()).toMatchObject({
      status: 'recording',
      readingCount: 10,
    });
  });

  it('numbers snapshots within the length limit of a name', async () => {
    const app = await launchSurvey();
    await app.surveyRecorder.discardSurvey();
    await app.surveyRecorder.startSurvey('cellular', 2, {
      name: 'x'.repeat(MAX_SURVEY_NAME_LENGTH),
    });
    for (let index = 0; index < 2; index += 1) {
      await simulateTravel(app.platform, 10);
      await app.surveyRecorder.saveSnapshot();
    }

    const [{ name }] = await app.surveyArchive.listSurveys();

    expect(name).toBe(' (snapshot 2)'.padStart(MAX_SURVEY_NAME_LENGTH, 'x'));
  });

  it('keeps its readings and point measurements when the survey is discarded', async () => {
    const app = await launchSurvey();
    app.surveyRecorder.measurePoint();
    await simulateTravel(app.platform, 10);
    const id = await app.surveyRecorder.saveSnapshot();
    await app.surveyRecorder.discardSurvey();

    expect(await app.listReadings(id)).toHaveLength(5);
    expect(await app.surveyArchive.listPointMeasurements(id)).toHaveLength(1);
  });

  it('refuses a survey that has no data', async () => {
    const app = await launchSurvey();

    await expect(app.surveyRecorder.saveSnapshot()).rejects.toThrow(
      'nothing to save yet'
    );
  });
});
