// Tells the user what deleting surveys removes. A reading stays while another
// survey holds it, such as a snapshot or a second import of the same file.
import { sum } from 'd3-array';

import { formatCount, formatNumber } from '../../helpers/formatNumber';
import type { SqlConnection } from '../../platform/Storage';
import { JSON_LIST } from '../database/sql';

/** Readings of the deleted surveys, grouped by a survey that keeps them. */
interface ReadingGroup {
  /** Null for the readings that no other survey holds. */
  otherSurveyName: string | null;
  readingCount: number;
}

function listReadingGroups(
  connection: SqlConnection,
  surveyIds: string[]
): Promise<ReadingGroup[]> {
  return connection.execute<ReadingGroup>(
    `WITH
       deletedSurveys AS (SELECT surveyKey FROM surveys WHERE id IN ${JSON_LIST}),
       deletedReadings AS (
         SELECT DISTINCT coalesce(originalId, id) AS id
         FROM surveyReadings JOIN readings USING (readingKey)
         WHERE surveyKey IN deletedSurveys
       ),
       readingGroups AS (
         SELECT count(*) AS readingCount, (
           SELECT surveyKey FROM readings
           CROSS JOIN surveyReadings USING (readingKey)
           CROSS JOIN surveys USING (surveyKey)
           WHERE (readings.id = deleted.id OR originalId = deleted.id)
             AND surveyKey NOT IN deletedSurveys
             AND status NOT IN ('importing', 'deleting')
         ) AS surveyKey
         FROM deletedReadings AS deleted GROUP BY 2
       )
     SELECT name AS otherSurveyName, readingGroups.readingCount
     FROM readingGroups LEFT JOIN surveys USING (surveyKey)`,
    [JSON.stringify(surveyIds)]
  );
}

function describeReadings(groups: ReadingGroup[]): string {
  const keptGroups = groups.filter(group => group.otherSurveyName !== null);
  if (keptGroups.length === 0) {
    return 'The readings leave this phone and your heatmap for good.';
  }
  const otherSurveys =
    keptGroups.length === 1
      ? `“${keptGroups[0].otherSurveyName}”`
      : 'other surveys';
  if (keptGroups.length === groups.length) {
    return `The readings stay on this phone and your heatmap, because they are also in ${otherSurveys}.`;
  }
  const keptCount = sum(keptGroups, group => group.readingCount);
  const totalCount = sum(groups, group => group.readingCount);
  return `This phone and your heatmap keep ${formatNumber(keptCount)} of the ${formatCount(totalCount, 'reading')}, as part of ${otherSurveys}. The rest leave for good.`;
}

export async function describeDeletion(
  connection: SqlConnection,
  surveyIds: string[]
): Promise<string> {
  const groups = await listReadingGroups(connection, surveyIds);
  return `${describeReadings(groups)} Anything you uploaded stays with the fleet.`;
}
