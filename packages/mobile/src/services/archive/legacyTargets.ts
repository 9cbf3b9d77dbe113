// Copies the lighting targets of version 1.0 from the settings into its surveys.
import { groupByRoom } from '../../models/room';
import type { Survey } from '../../models/survey';
import type { SurveyTargets } from '../../models/target';
import type { SqlConnection } from '../../platform/Storage';
import { DEFAULT_ROOM_TARGET } from '../../signals/light/lightTargets';
import { readLegacyLightTargets } from '../../stores/targetStore';
import { listPointMeasurements } from '../database/pointMeasurements';
import { listSurveysWithoutTargets, updateSurvey } from '../database/surveys';
import type { ServiceContext } from '../ServiceContext';
import { getSavedDefaultTargets } from './targetDefaults';

async function getLegacyTargets(
  connection: SqlConnection,
  survey: Survey,
  lightTargets: SurveyTargets
): Promise<SurveyTargets> {
  const { routeTarget } = getSavedDefaultTargets(
    { light: lightTargets },
    survey
  );
  const pointMeasurements =
    routeTarget?.kind === 'lighting'
      ? await listPointMeasurements(connection, survey.id)
      : [];
  const roomTargets = groupByRoom(pointMeasurements).map(([roomName]) => ({
    roomName,
    // Version 1.0 matched a room's name exactly.
    target:
      lightTargets.roomTargets.find(entry => entry.roomName === roomName)
        ?.target ?? DEFAULT_ROOM_TARGET,
  }));
  return { routeTarget, roomTargets };
}

/**
 * Stores in each survey of version 1.0 the targets that it showed there. No SQL
 * migration can, because those are in the key-value store. Call it at launch.
 */
export async function migrateLegacyTargets({
  database,
  platform,
}: ServiceContext): Promise<void> {
  const surveys = await listSurveysWithoutTargets(database);
  if (surveys.length === 0) {
    return;
  }
  const lightTargets = readLegacyLightTargets(platform.keyValueStore);
  await database.runTransaction(async transaction => {
    for (const survey of surveys) {
      const targets = await getLegacyTargets(transaction, survey, lightTargets);
      await updateSurvey(transaction, survey.id, targets);
    }
  });
}
