// Builds the record of a survey that this phone starts, with its default name.
import { v4 as createUuid } from 'uuid';

import type { Survey } from '../../models/survey';
import { getDefinitionOfSurvey } from '../../signals/signalDefinitions';
import { getDefaultName } from '../archive/surveyNames';
import { getSavedDefaultTargets } from '../archive/targetDefaults';
import type { ServiceContext } from '../ServiceContext';

export function createLocalSurvey(
  { platform, settingsStore, targetStore }: ServiceContext,
  fields: Pick<Survey, 'signalType' | 'startedAt' | 'intervalSec'>
): Survey {
  const settings = settingsStore.getState();
  const { calibration } = getDefinitionOfSurvey(fields);
  return {
    ...fields,
    id: createUuid(),
    name: getDefaultName(fields),
    status: 'recording',
    source: 'local',
    endedAt: null,
    readingCount: 0,
    deviceModel: platform.device.model,
    lightCalibrationFactor: null,
    soundCalibrationOffsetDb: null,
    ...(calibration && { [calibration.field]: settings[calibration.field] }),
    fleetUploadedAt: null,
    routeTarget: getSavedDefaultTargets(targetStore.getState(), fields)
      .routeTarget,
    roomTargets: [],
    pauses: [],
    note: '',
    followedSource: null,
    importNotes: [],
    floorPlan: null,
  };
}
