// The saved surveys: listing, editing and deleting them.
import { isSameRoom } from '../../models/room';
import type { PointMeasurement, Survey } from '../../models/survey';
import type { ListedSurvey } from '../../models/surveyPreview';
import type { Target } from '../../models/target';
import type { TimeRange } from '../../models/timeRange';
import { replaceRoomTarget } from '../../signals/evaluation/surveyTargets';
import { runInBackground } from '../api/backgroundTask';
import { requestCompaction } from '../database/erasure';
import {
  deletePointMeasurement,
  listOtherRoomNames,
  listPointMeasurements,
  relabelPointMeasurement,
  upsertPointMeasurements,
} from '../database/pointMeasurements';
import {
  deleteEmptySurvey,
  findSurvey,
  listSurveys,
  modifySurvey,
  updateSurvey,
} from '../database/surveys';
import type { Transaction } from '../database/transaction';
import { deleteUnusedImages, listUsedImageIds } from '../floorPlan/planImages';
import type { ServiceContext } from '../ServiceContext';
import { queryListedSurveys } from './listedSurveys';
import { unlinkReadings } from './readingWrites';
import {
  addDefaultRoomTarget,
  saveDefaultTargets,
  type TargetEdit,
} from './targetDefaults';
import { detachCutReadings } from './trimming';

/** Keeps each transaction short, so that a running survey is not blocked. */
const DELETE_BATCH_SIZE = 2000;

type SurveyEdit = Partial<Pick<Survey, 'name' | 'note' | 'followedSource'>>;

export class SurveyArchive {
  constructor(private readonly context: ServiceContext) {}

  /** Returns the surveys that Archive shows, newest first. */
  listSurveys(): Promise<Survey[]> {
    return listSurveys(this.context.database, ['saved', 'imported']);
  }

  /** Like listSurveys, but with only the fields of a row. */
  loadList(): Promise<ListedSurvey[]> {
    return queryListedSurveys(this.context.database);
  }

  findSurvey(surveyId: string): Promise<Survey | null> {
    return findSurvey(this.context.database, surveyId);
  }

  editSurvey(surveyId: string, changes: SurveyEdit): Promise<void> {
    return this.commitChange(transaction =>
      updateSurvey(transaction, surveyId, changes)
    );
  }

  /** Also makes `routeTarget` the next survey's default. */
  setRouteTarget(survey: Survey, routeTarget: Target | null): Promise<void> {
    return this.editTargets(survey, () => ({ routeTarget }));
  }

  /** Also makes `target` the default for the next room of that name. */
  setRoomTarget(
    survey: Survey,
    roomName: string | null,
    target: Target | null
  ): Promise<void> {
    return this.editTargets(survey, ({ roomTargets }) => ({
      roomTargets: replaceRoomTarget(roomTargets, { roomName, target }),
    }));
  }

  listPointMeasurements(surveyId: string): Promise<PointMeasurement[]> {
    return listPointMeasurements(this.context.database, surveyId);
  }

  /**
   * Adds a point measurement, or updates its label and room. A room keeps its
   * first spelling, and a new one gets the target remembered for its name.
   */
  savePointMeasurement(
    surveyId: string,
    pointMeasurement: PointMeasurement
  ): Promise<void> {
    return this.commitChange(async transaction => {
      const { id, roomName } = pointMeasurement;
      const roomNames = await listOtherRoomNames(transaction, surveyId, id);
      const existingName = roomNames.find(name => isSameRoom(name, roomName));
      const saved = { ...pointMeasurement, roomName: existingName ?? roomName };
      await upsertPointMeasurements(transaction, surveyId, [saved]);
      await relabelPointMeasurement(transaction, surveyId, saved);
      if (existingName === undefined) {
        const savedDefaults = this.context.targetStore.getState();
        await modifySurvey(transaction, surveyId, survey => ({
          roomTargets: addDefaultRoomTarget(savedDefaults, survey, saved),
        }));
      }
    });
  }

  async deletePointMeasurement(
    surveyId: string,
    pointMeasurementId: string
  ): Promise<void> {
    await this.commitChange(transaction =>
      deletePointMeasurement(transaction, surveyId, pointMeasurementId)
    );
    await this.context.database.eraseDeletedRows();
  }

  /** Removes the readings and point measurements outside `keptRange`. */
  async trimSurvey(surveyId: string, keptRange: TimeRange): Promise<void> {
    const hiddenSurveyId = await this.context.database.runTransaction(
      async transaction => {
        const survey = await findSurvey(transaction, surveyId);
        return survey && detachCutReadings(transaction, survey, keptRange);
      }
    );
    if (hiddenSurveyId !== null) {
      await this.deleteSurveys([hiddenSurveyId]);
    }
  }

  /** Hides the surveys at once, then removes their readings in batches. */
  async deleteSurveys(surveyIds: string[]): Promise<void> {
    await this.commitChange(async transaction => {
      for (const surveyId of surveyIds) {
        await updateSurvey(transaction, surveyId, { status: 'deleting' });
      }
    });
    try {
      const imageIds = await listUsedImageIds(this.context.database);
      for (const surveyId of surveyIds) {
        await this.purgeSurvey(surveyId);
      }
      await deleteUnusedImages(this.context, imageIds);
      await this.context.database.eraseDeletedRows();
    } finally {
      this.context.events.emit('heatChanged');
    }
  }

  /** Also deletes the queues and caches in the database. */
  async deleteAllSurveys(): Promise<void> {
    const { database, events, platform } = this.context;
    await platform.storageReserve.releaseSpace();
    try {
      await database.clearTables();
    } finally {
      // The tables may be empty although their compaction failed.
      events.emit('surveysChanged');
      events.emit('heatChanged');
    }
    runInBackground(platform.storageReserve.reserveSpace());
  }

  /** Deletes what a killed import or delete left behind. Call it at launch. */
  async deleteHiddenSurveys(): Promise<void> {
    const surveys = await listSurveys(this.context.database, [
      'importing',
      'deleting',
    ]);
    if (surveys.length > 0) {
      await this.deleteSurveys(surveys.map(survey => survey.id));
    }
  }

  private async editTargets(survey: Survey, edit: TargetEdit): Promise<void> {
    await this.commitChange(transaction =>
      modifySurvey(transaction, survey.id, edit)
    );
    saveDefaultTargets(this.context.targetStore, survey, edit);
  }

  private async purgeSurvey(surveyId: string): Promise<void> {
    let unlinkedCount: number;
    do {
      unlinkedCount = await this.context.database.runTransaction(transaction =>
        unlinkReadings(transaction, surveyId, DELETE_BATCH_SIZE)
      );
    } while (unlinkedCount === DELETE_BATCH_SIZE);
    await this.context.database.runTransaction(async transaction => {
      await deleteEmptySurvey(transaction, surveyId);
      await requestCompaction(transaction);
    });
  }

  private async commitChange(
    operation: (transaction: Transaction) => Promise<void>
  ): Promise<void> {
    await this.context.database.runTransaction(operation);
    this.context.events.emit('surveysChanged');
  }
}
