// Finds the carriers or the WiFi network that a survey measured.
import { sum } from 'd3-array';

import { DEFAULT_SIM_SLOT } from '../../models/reading';
import type {
  ListedSurvey,
  SurveyCarrier,
  SurveySources,
} from '../../models/surveyPreview';
import type { SqlConnection } from '../../platform/Storage';
import { getDefinitionOfSurvey } from '../../signals/signalDefinitions';
import { SURVEY_KEY } from '../database/surveys';

/** Those with the most readings come first. */
export function listSurveyCarriers(
  connection: SqlConnection,
  surveyId: string
): Promise<SurveyCarrier[]> {
  return connection.execute<SurveyCarrier>(
    `SELECT coalesce(simSlot, ${DEFAULT_SIM_SLOT}) AS simSlot, carrier, mcc, mnc
     FROM (
       SELECT simSlot, carrier, mcc, mnc
       FROM surveyReadings JOIN readings USING (readingKey)
       WHERE surveyKey = ${SURVEY_KEY}
       UNION ALL
       SELECT detail ->> 'simSlot', detail ->> 'carrier', detail ->> 'mcc', detail ->> 'mnc'
       FROM (
         SELECT measurement -> 'cellDetail' AS detail
         FROM pointMeasurements WHERE surveyId = ?
       )
     )
     WHERE carrier <> '' OR mcc <> ''
     GROUP BY 1, 2, 3, 4 ORDER BY count(*) DESC`,
    [surveyId, surveyId]
  );
}

async function findMainNetwork(
  connection: SqlConnection,
  surveyId: string
): Promise<SurveySources['network']> {
  const rows = await connection.execute<{
    name: string | null;
    scanCount: number;
  }>(
    `SELECT name, count(*) AS scanCount
     FROM (
       SELECT (
         SELECT name FROM radioDetails
         WHERE radioDetails.readingKey = readings.readingKey
         ORDER BY radioDetails.rssi DESC LIMIT 1
       ) AS name
       FROM surveyReadings JOIN readings USING (readingKey)
       WHERE surveyKey = ${SURVEY_KEY} AND readingStatus <> 'stale'
       UNION ALL
       SELECT measurement ->> '$.radioDetails[0].name'
       FROM pointMeasurements WHERE surveyId = ?
     )
     GROUP BY name ORDER BY scanCount DESC`,
    [surveyId, surveyId]
  );
  const mainRow = rows.find(({ name }) => name);
  return mainRow?.name
    ? {
        name: mainRow.name,
        share: mainRow.scanCount / sum(rows, row => row.scanCount),
      }
    : null;
}

export async function findSurveySources(
  connection: SqlConnection,
  survey: Pick<ListedSurvey, 'id' | 'signalType'>
): Promise<SurveySources> {
  const { hasCarriers, hasNetworkNames } = getDefinitionOfSurvey(survey);
  return {
    carriers: hasCarriers
      ? await listSurveyCarriers(connection, survey.id)
      : [],
    network: hasNetworkNames
      ? await findMainNetwork(connection, survey.id)
      : null,
  };
}
