// Reads the columns that all Network Survey files have. `missionId` contains the
// device's serial number, so it only groups rows and never enters a record.
import { MAX_ACCURACY_M } from '../../../../models/reading';
import type { CsvRow } from '../../csv/CsvRow';
import { getSurveyNameOfFile } from '../../files/fileNames';
import type { SurveyRecord } from '../../ImportFormat';
import { InvalidRowError } from '../../SkippedRows';
import { getOptionalNumber } from '../common/logFields';
import {
  createFixParser,
  getLoggedTimeMs,
  type LoggedFix,
} from '../common/parseFix';

/** A fix of this age is used at any speed, as it is when recording. */
const FRESH_FIX_AGE_SEC = 10;
/** Network Survey requests one fix a scan, and scans can be 30 s or more apart. */
const MAX_FIX_AGE_SEC = 60;

export const COMMON_FORMAT_FIELDS = {
  appName: 'Network Survey',
  decimalColumns: ['latitude', 'longitude'],
  requiredColumns: ['deviceTime', 'latitude', 'longitude'],
};

const parseLatestFix = createFixParser({
  appName: 'Network Survey',
  timeColumn: 'deviceTime',
  defaultTimeZone: 'local',
  latColumn: 'latitude',
  lonColumn: 'longitude',
  accuracyColumn: 'accuracy',
  speedColumn: 'speed',
});

/** After GPS is lost, rows repeat the last fix with a growing `locationAge`. */
export function parseCurrentFix(row: CsvRow): LoggedFix {
  const fix = parseLatestFix(row);
  const ageSec = (getOptionalNumber(row, 'locationAge') ?? 0) / 1000;
  const travelledM = ageSec * (fix.position.speedMps ?? 0);
  if (
    ageSec > MAX_FIX_AGE_SEC ||
    (ageSec > FRESH_FIX_AGE_SEC && travelledM > MAX_ACCURACY_M)
  ) {
    throw new InvalidRowError('The GPS position is too old');
  }
  return fix;
}

export function getMissionId(row: CsvRow): string {
  return row.getToken('missionId');
}

type MissionSurvey = Omit<SurveyRecord, 'row'>;

/** Gives each mission a survey, whose id is the time of its first reading. */
export class MissionSurveys {
  private readonly surveysByMissionId = new Map<string, MissionSurvey>();

  getSurvey(row: CsvRow, fix: LoggedFix): MissionSurvey {
    const missionId = getMissionId(row);
    const survey = this.surveysByMissionId.get(missionId) ?? {
      surveyId: String(getLoggedTimeMs(fix)),
      // The prefix names one technology, and the survey can hold several.
      surveyName: getSurveyNameOfFile(row.fileName).replace(
        /^craxiom-[a-z]+-/,
        'Network Survey '
      ),
    };
    this.surveysByMissionId.set(missionId, survey);
    return survey;
  }
}
