// Reads Archive's list. Whole surveys, with their JSON fields, take twice as long.
import {
  LISTED_SURVEY_FIELDS,
  type ListedSurvey,
} from '../../models/surveyPreview';
import type { SqlConnection } from '../../platform/Storage';

/** Returns the saved and imported surveys, newest first. */
export function queryListedSurveys(
  connection: SqlConnection
): Promise<ListedSurvey[]> {
  return connection.execute<ListedSurvey>(
    `SELECT ${LISTED_SURVEY_FIELDS.join(',')}, coalesce(
       followedSource ->> 'name', followedSource ->> 'transmitterId'
     ) AS followedName, floorPlan ->> 'name' AS floorPlanName
     FROM surveys WHERE status IN ('saved', 'imported')
     ORDER BY startedAt DESC, surveyKey DESC`
  );
}
