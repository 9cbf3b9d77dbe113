// Offers the surveys that a killed process left recording or paused.
import { createSerialQueue } from '../../../helpers/serialQueue';
import type { Survey } from '../../../models/survey';
import { createRecoveryStore } from '../../../stores/recoveryStore';
import { listSurveys } from '../../database/surveys';
import type { RecordingContext } from '../RecordingContext';
import { findLastMeasurementTime, markSurveySaved } from './surveyCompletion';

export class SurveyRecovery {
  readonly store = createRecoveryStore();
  private readonly enqueueTask = createSerialQueue();

  constructor(private readonly context: RecordingContext) {}

  /** Call it at launch. It deletes the surveys with nothing to recover. */
  async findInterruptedSurveys(): Promise<void> {
    const { database, surveyArchive } = this.context;
    const interruptedSurveys: Survey[] = [];
    for (const survey of await listSurveys(database, ['recording', 'paused'])) {
      if ((await findLastMeasurementTime(database, survey.id)) === null) {
        // A full disk must not prevent the launch. The next one tries again.
        await surveyArchive.deleteSurveys([survey.id]).catch(() => undefined);
      } else {
        interruptedSurveys.push(survey);
      }
    }
    this.store.setState({ interruptedSurveys });
  }

  /** Saves the survey, ending it at its last measurement. */
  recoverSurvey(surveyId: string): Promise<void> {
    return this.resolveSurvey(surveyId, async ({ startedAt }) => {
      const { database } = this.context;
      const endedAt = await findLastMeasurementTime(database, surveyId);
      await markSurveySaved(this.context, surveyId, {
        endedAt: endedAt ?? startedAt,
      });
    });
  }

  discardSurvey(surveyId: string): Promise<void> {
    return this.resolveSurvey(surveyId, () =>
      this.context.surveyArchive.deleteSurveys([surveyId])
    );
  }

  /** Applies the first choice made for a survey, and ignores later ones. */
  private resolveSurvey(
    surveyId: string,
    applyAction: (survey: Survey) => Promise<void>
  ): Promise<void> {
    return this.enqueueTask(async () => {
      const surveys = this.store.getState().interruptedSurveys;
      const survey = surveys.find(({ id }) => id === surveyId);
      if (survey) {
        await applyAction(survey);
        this.store.setState({
          interruptedSurveys: surveys.filter(({ id }) => id !== surveyId),
        });
      }
    });
  }
}
