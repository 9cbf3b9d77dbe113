// Changes the point measurements and rooms of an indoor survey, live or saved.
// A point measurement always belongs to the room that its position lies in.
import { UserFacingError } from '../../helpers/errors';
import { createSerialQueue } from '../../helpers/serialQueue';
import {
  containsPosition,
  findRoom,
  getPlanRectangle,
  type FloorPlan,
  type Room,
} from '../../models/floorPlan';
import { isSameRoom } from '../../models/room';
import {
  isIndoorSurvey,
  type IndoorSurvey,
  type PointMeasurement,
} from '../../models/survey';
import type { Target } from '../../models/target';
import { replaceRoomTarget } from '../../signals/evaluation/surveyTargets';
import {
  createPlanHistoryStore,
  findLastChange,
  type PlanChange,
} from '../../stores/planHistoryStore';
import {
  deletePointMeasurement,
  listPointMeasurements,
  upsertPointMeasurements,
} from '../database/pointMeasurements';
import { findSurvey, updateSurvey } from '../database/surveys';
import type { Transaction } from '../database/transaction';
import type { ServiceContext } from '../ServiceContext';
import { MAX_ROOM_COUNT } from '../surveyFile/floorPlanFormat';

const MAX_HISTORY_LENGTH = 100;

export interface RoomEdit {
  /** The name of the room to replace. Null adds a room. */
  previousName: string | null;
  /** Null deletes the room, and keeps its point measurements. */
  room: Room | null;
  /** Without one, the room has the survey's target. */
  target?: Target | null;
}

function assignRoom(
  pointMeasurement: PointMeasurement,
  rooms: Room[]
): PointMeasurement {
  const { planPosition } = pointMeasurement;
  const room = planPosition && findRoom(rooms, planPosition);
  return { ...pointMeasurement, roomName: room?.name ?? null };
}

export class FloorPlanEditor {
  readonly historyStore = createPlanHistoryStore();
  private readonly enqueueTask = createSerialQueue();

  constructor(private readonly context: ServiceContext) {}

  applyChange(change: PlanChange): Promise<void> {
    return this.enqueueTask(async () => {
      await this.storeChange(change);
      this.historyStore.setState(({ changes }) => ({
        changes: [change, ...changes].slice(0, MAX_HISTORY_LENGTH),
      }));
    });
  }

  undoLastChange(surveyId: string): Promise<void> {
    return this.enqueueTask(async () => {
      const change = findLastChange(this.historyStore.getState(), surveyId);
      if (change) {
        const { added, removed } = change;
        await this.storeChange({ surveyId, added: removed, removed: added });
        this.historyStore.setState(({ changes }) => ({
          changes: changes.filter(other => other !== change),
        }));
      }
    });
  }

  editRoom(
    surveyId: string,
    { previousName, room, target }: RoomEdit
  ): Promise<void> {
    const isKept = (name: string | null): boolean =>
      previousName === null || !isSameRoom(name, previousName);
    return this.editSurvey(surveyId, async (transaction, survey) => {
      const otherRooms = survey.floorPlan.rooms.filter(({ name }) =>
        isKept(name)
      );
      if (room && otherRooms.some(({ name }) => isSameRoom(name, room.name))) {
        throw new UserFacingError(
          `This plan already has a room named “${room.name}”. Choose another name.`
        );
      }
      const rooms = room ? [...otherRooms, room] : otherRooms;
      if (rooms.length > MAX_ROOM_COUNT) {
        throw new UserFacingError(
          `A plan holds at most ${MAX_ROOM_COUNT} rooms.`
        );
      }
      const otherTargets = survey.roomTargets.filter(({ roomName }) =>
        isKept(roomName)
      );
      await updateSurvey(transaction, surveyId, {
        floorPlan: { ...survey.floorPlan, rooms },
        roomTargets:
          room && target !== undefined
            ? replaceRoomTarget(otherTargets, { roomName: room.name, target })
            : otherTargets,
      });
      const stored = await listPointMeasurements(transaction, surveyId);
      const reassigned = stored
        .map(pointMeasurement => assignRoom(pointMeasurement, rooms))
        .filter(({ roomName }, index) => roomName !== stored[index].roomName);
      await upsertPointMeasurements(transaction, surveyId, reassigned);
    });
  }

  /** Takes the image, size and name of `imagePlan`. Positions stay as they are. */
  setImage(surveyId: string, imagePlan: FloorPlan): Promise<void> {
    const rectangle = getPlanRectangle(imagePlan);
    return this.editSurvey(
      surveyId,
      async (transaction, { floorPlan: { id, rooms } }) => {
        const stored = await listPointMeasurements(transaction, surveyId);
        if (
          stored.some(
            ({ planPosition }) =>
              planPosition && !containsPosition(rectangle, planPosition)
          )
        ) {
          throw new UserFacingError(
            'At that scale, some spots lie outside the picture. Check the two points and the distance.'
          );
        }
        await updateSurvey(transaction, surveyId, {
          floorPlan: { ...imagePlan, id, rooms },
        });
      }
    );
  }

  private storeChange({ surveyId, removed, added }: PlanChange): Promise<void> {
    return this.editSurvey(surveyId, async (transaction, { floorPlan }) => {
      for (const { id } of removed) {
        await deletePointMeasurement(transaction, surveyId, id);
      }
      await upsertPointMeasurements(
        transaction,
        surveyId,
        added.map(item => assignRoom(item, floorPlan.rooms))
      );
    });
  }

  private async editSurvey(
    surveyId: string,
    operation: (transaction: Transaction, survey: IndoorSurvey) => Promise<void>
  ): Promise<void> {
    const { database, events } = this.context;
    await database.runTransaction(async transaction => {
      const survey = await findSurvey(transaction, surveyId);
      if (!survey || !isIndoorSurvey(survey)) {
        throw new Error(`No indoor survey has the id "${surveyId}".`);
      }
      await operation(transaction, survey);
    });
    events.emit('surveysChanged');
  }
}
