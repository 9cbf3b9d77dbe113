// The user's words for where a survey comes from.
import type { FleetUpload } from '../models/fleetUpload';
import type { Survey } from '../models/survey';

export const SURVEY_SOURCE_LABELS: Record<
  (Survey | FleetUpload)['source'],
  string
> = {
  local: 'This phone',
  import: 'Imported',
  fleet: 'Fleet',
};
