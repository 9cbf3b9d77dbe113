// A read-only survey that the fleet holds. The phone stores nothing of it, so it
// is in neither Archive nor the personal heatmap.
import {
  getBoundsCenter,
  getDaylightPeriod,
  type DaylightPeriod,
  type FleetSurvey,
} from '@wavetrail/shared';

export interface FleetUpload extends FleetSurvey {
  source: 'fleet';
}

/** Two members can upload the same survey, so its id alone is not unique. */
export function getUploadKey({ id, uploadedBy }: FleetSurvey): string {
  return `${id}/${uploadedBy.uid}`;
}

/** Returns null for an upload without readings. */
export function getStartDaylightPeriod({
  startedAt,
  bounds,
}: FleetUpload): DaylightPeriod | null {
  return (
    bounds && getDaylightPeriod(Date.parse(startedAt), getBoundsCenter(bounds))
  );
}
