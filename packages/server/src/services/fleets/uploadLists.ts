// Lists the uploads of a fleet or of an account, the latest survey first.
import {
  getUtcDayStart,
  type AccountUpload,
  type FleetSurvey,
  type FleetSurveyListRequest,
} from '@wavetrail/shared';

import type { Queryable } from '../database/pool';

interface UploadRow extends Omit<FleetSurvey, 'startedAt' | 'uploadedAt'> {
  startedAt: Date;
  uploadedAt: Date;
}

const UPLOAD_COLUMNS = `survey_id AS id, uploads.name,
  signal_type AS "signalType", started_at AS "startedAt",
  uploaded_at AS "uploadedAt", reading_count AS "readingCount", bounds,
  json_build_object('uid', user_id, 'displayName', display_name) AS "uploadedBy"`;
const UPLOAD_TABLES =
  'fleet_uploads AS uploads JOIN users ON users.id = user_id';
const UPLOAD_ORDER = 'started_at DESC, uploads.id DESC';

function convertUploadRow(row: UploadRow): FleetSurvey {
  return {
    ...row,
    startedAt: row.startedAt.toISOString(),
    uploadedAt: getUtcDayStart(row.uploadedAt).toISOString(),
  };
}

export async function listFleetUploads(
  database: Queryable,
  fleetId: string,
  { uploadedBy, signalType }: FleetSurveyListRequest
): Promise<FleetSurvey[]> {
  const { rows } = await database.query<UploadRow>(
    `SELECT ${UPLOAD_COLUMNS} FROM ${UPLOAD_TABLES}
     WHERE fleet_id = $1 AND ($2::uuid IS NULL OR user_id = $2)
       AND ($3::text IS NULL OR signal_type = $3
         OR (signal_type = 'background' AND $3 = 'cellular'))
     ORDER BY ${UPLOAD_ORDER}`,
    [fleetId, uploadedBy, signalType]
  );
  return rows.map(convertUploadRow);
}

/** Includes the uploads in fleets that the user is no longer a member of. */
export async function listAccountUploads(
  database: Queryable,
  userId: string
): Promise<AccountUpload[]> {
  const { rows } = await database.query<
    UploadRow & Pick<AccountUpload, 'fleet'>
  >(
    `SELECT ${UPLOAD_COLUMNS},
       json_build_object('id', fleet_id, 'name', fleets.name) AS fleet
     FROM ${UPLOAD_TABLES} JOIN fleets ON fleets.id = fleet_id
     WHERE user_id = $1 ORDER BY ${UPLOAD_ORDER}`,
    [userId]
  );
  return rows.map(({ fleet, ...row }) => ({ ...convertUploadRow(row), fleet }));
}
