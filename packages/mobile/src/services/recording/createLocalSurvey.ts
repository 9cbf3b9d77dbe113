// Builds the record of a survey that this phone starts, with its default name.
import type { SignalType } from '@wavetrail/shared';
import { format, getHours } from 'date-fns';
import { v4 as createUuid } from 'uuid';

import type { Survey, SurveyType } from '../../models/survey';
import type { ServiceContext } from '../ServiceContext';

const SIGNAL_NOUNS: Record<SignalType, string> = {
  cellular: 'cellular',
  wifi: 'WiFi',
  ble: 'Bluetooth',
  sound: 'sound',
  light: 'light',
};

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
  return `${dayPart?.name ?? 'Night-time'} ${SIGNAL_NOUNS[surveyType]} survey`;
}

export function createLocalSurvey(
  { platform, settingsStore }: ServiceContext,
  fields: Pick<Survey, 'signalType' | 'startedAt' | 'intervalSec'>
): Survey {
  const settings = settingsStore.getState();
  return {
    ...fields,
    id: createUuid(),
    name: getDefaultName(fields.signalType, fields.startedAt),
    status: 'recording',
    source: 'local',
    endedAt: null,
    readingCount: 0,
    deviceModel: platform.device.model,
    lightCalibrationFactor:
      fields.signalType === 'light' ? settings.lightCalibrationFactor : null,
    soundCalibrationOffsetDb:
      fields.signalType === 'sound' ? settings.soundCalibrationOffsetDb : null,
    fleetUploadedAt: null,
  };
}
