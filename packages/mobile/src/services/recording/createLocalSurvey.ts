// Builds the record of a survey that this phone starts, with its default name.
import { format, getHours } from 'date-fns';
import { v4 as createUuid } from 'uuid';

import type { Survey, SurveyType } from '../../models/survey';
import {
  getDefinitionOfSurvey,
  SIGNAL_DEFINITIONS,
} from '../../signals/signalDefinitions';
import type { ServiceContext } from '../ServiceContext';
import { getRememberedTargets } from '../archive/targetDefaults';

const DAY_PARTS = [
  { name: 'Morning', startHour: 5, endHour: 12 },
  { name: 'Afternoon', startHour: 12, endHour: 17 },
  { name: 'Evening', startHour: 17, endHour: 22 },
];

function getDefaultName(surveyType: SurveyType, startedAt: number): string {
  if (surveyType === 'background') {
    return `${format(startedAt, 'EEEE')} background log`;
  }
  const hour = getHours(startedAt);
  const dayPart = DAY_PARTS.find(
    ({ startHour, endHour }) => hour >= startHour && hour < endHour
  );
  return `${dayPart?.name ?? 'Night-time'} ${SIGNAL_DEFINITIONS[surveyType].noun} survey`;
}

export function createLocalSurvey(
  { platform, settingsStore, targetStore }: ServiceContext,
  fields: Pick<Survey, 'signalType' | 'startedAt' | 'intervalSec'>
): Survey {
  const settings = settingsStore.getState();
  const { calibration } = getDefinitionOfSurvey(fields);
  return {
    ...fields,
    id: createUuid(),
    name: getDefaultName(fields.signalType, fields.startedAt),
    status: 'recording',
    source: 'local',
    endedAt: null,
    readingCount: 0,
    deviceModel: platform.device.model,
    lightCalibrationFactor: null,
    soundCalibrationOffsetDb: null,
    ...(calibration && { [calibration.field]: settings[calibration.field] }),
    fleetUploadedAt: null,
    routeTarget: getRememberedTargets(targetStore.getState(), fields)
      .routeTarget,
    roomTargets: [],
    pauses: [],
    note: '',
    followedSource: null,
    importNotes: [],
  };
}
