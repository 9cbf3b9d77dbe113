// Decides an imported survey's floor plan from the plan that its file states and
// from the positions of its point measurements.
import { sanitizeText } from '../../helpers/sanitizeText';
import {
  clampToPlan,
  containsPosition,
  getBoundingRectangle,
  getOppositeCorners,
  getPlanRectangle,
  PLAN_SIDE_RANGE_M,
  type FloorPlan,
  type PlanPosition,
  type PlanSize,
  type Room,
} from '../../models/floorPlan';
import { groupByRoom } from '../../models/room';
import {
  MAX_LABEL_LENGTH,
  type PointMeasurement,
  type Survey,
} from '../../models/survey';
import { getRoomTarget } from '../../signals/evaluation/surveyTargets';
import { DEFAULT_PLAN_NAME } from '../floorPlan/createFloorPlan';
import { MAX_ROOM_COUNT, type FilePlan } from '../surveyFile/floorPlanFormat';
import type { PlanImageImporter } from './PlanImageImporter';

const MIN_MARGIN_M = 0.5;
const MAX_MARGIN_M = 2;

/** Files without a plan share this id, so their positions can be compared. */
const UNSTATED_PLAN_ID = '00000000-0000-0000-0000-000000000000';

const MISSING_IMAGE_NOTE =
  'The file had no usable picture of the plan. Only a ZIP export carries one.';

type ResolvedPlan = Omit<FloorPlan, 'imageId'> &
  Pick<FilePlan, 'imageFileName'>;

function listPositions(pointMeasurements: PointMeasurement[]): PlanPosition[] {
  return pointMeasurements.flatMap(({ planPosition }) => planPosition ?? []);
}

/** Leaves about the same margin after the positions as there is before them. */
function fitSize(positions: PlanPosition[]): PlanSize {
  const [start, end] = getOppositeCorners(getBoundingRectangle(positions));
  const getSideM = (startM: number, endM: number): number =>
    Math.min(
      endM + Math.max(MIN_MARGIN_M, Math.min(startM, MAX_MARGIN_M)),
      PLAN_SIDE_RANGE_M.max
    );
  return {
    widthM: getSideM(start.xM, end.xM),
    heightM: getSideM(start.yM, end.yM),
  };
}

/** A room that only the rows name gets a rectangle around its positions. */
function resolveRooms(
  statedRooms: Room[],
  pointMeasurements: PointMeasurement[],
  size: PlanSize
): Room[] {
  const derivedRooms = groupByRoom(pointMeasurements).map(([name, members]) => {
    const padded = getBoundingRectangle(listPositions(members), MIN_MARGIN_M);
    const corners = getOppositeCorners(padded).map(corner =>
      clampToPlan(size, corner)
    );
    return { ...getBoundingRectangle(corners), name };
  });
  const candidates = [...statedRooms, ...derivedRooms].map(room => ({
    room,
    roomName: sanitizeText(room.name, MAX_LABEL_LENGTH),
  }));
  return groupByRoom(candidates)
    .flatMap(([name, [{ room }]]) => (name ? { ...room, name } : []))
    .slice(0, MAX_ROOM_COUNT);
}

/** A stated plan that is too small for its positions grows, and loses its image. */
function resolveFloorPlan(
  stated: FilePlan | null,
  pointMeasurements: PointMeasurement[]
): ResolvedPlan {
  const positions = listPositions(pointMeasurements);
  const statedRooms = stated?.rooms ?? [];
  const isStatedUsable =
    stated !== null &&
    positions.every(position =>
      containsPosition(getPlanRectangle(stated), position)
    );
  const { widthM, heightM } = isStatedUsable
    ? stated
    : fitSize([...positions, ...statedRooms.flatMap(getOppositeCorners)]);
  return {
    id: stated?.id ?? UNSTATED_PLAN_ID,
    name:
      sanitizeText(stated?.name ?? null, MAX_LABEL_LENGTH) || DEFAULT_PLAN_NAME,
    widthM,
    heightM,
    imageFileName: isStatedUsable ? stated.imageFileName : null,
    rooms: resolveRooms(statedRooms, pointMeasurements, { widthM, heightM }),
  };
}

/** Returns what makes `survey` an indoor one, or nothing if it is not. */
export async function resolveIndoorFields(
  survey: Survey,
  stated: FilePlan | null,
  pointMeasurements: PointMeasurement[],
  imageImporter: PlanImageImporter
): Promise<Partial<Survey>> {
  const isEmpty = pointMeasurements.length + survey.readingCount === 0;
  const isIndoor = isEmpty
    ? stated !== null
    : listPositions(pointMeasurements).length > 0;
  if (!isIndoor) {
    return {};
  }
  const { imageFileName, ...plan } = resolveFloorPlan(
    stated,
    pointMeasurements
  );
  const imageId = await imageImporter.importImage(imageFileName);
  const isImageMissing = stated?.imageFileName && imageId === null;
  return {
    floorPlan: { ...plan, imageId },
    importNotes: survey.importNotes.concat(
      isImageMissing ? MISSING_IMAGE_NOTE : []
    ),
    // Without a stated plan, the target can be the default for a street.
    ...(!stated && { routeTarget: getRoomTarget(survey, null) }),
  };
}
