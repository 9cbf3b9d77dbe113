// Decides exactly what a fleet receives of a survey and its readings.
import {
  encodeGeohash7,
  getDaylightPeriod,
  MAX_CARRIER_LENGTH,
  MAX_SURVEY_NAME_LENGTH,
  METRICS,
  type UploadedReading,
  type UploadRequest,
} from '@wavetrail/shared';

import {
  isInExclusionZone,
  type ExclusionZone,
} from '../../models/exclusionZone';
import { getMetricValue, isUsable, type Reading } from '../../models/reading';
import { sanitizeText } from '../import/sanitizeText';
import type { QueuedUpload } from './queuedUploads';

/** Every cellular reading is a sample of the no-service share, so all go. */
export function isUploadable(reading: Reading): boolean {
  return (
    reading.type === 'cellular' || (isUsable(reading) && reading.value !== null)
  );
}

function getMetricValues(reading: Reading): UploadedReading['values'] {
  const values: UploadedReading['values'] = {};
  for (const metric of METRICS) {
    const value = getMetricValue(reading, metric);
    if (value !== null) {
      values[metric] = value;
    }
  }
  return values;
}

function createUploadedReading(reading: Reading): UploadedReading {
  const uploadedReading: UploadedReading = {
    id: reading.id,
    geohash7: encodeGeohash7(reading),
    t: new Date(reading.t).toISOString(),
    values: isUsable(reading) ? getMetricValues(reading) : {},
  };
  if (reading.type === 'cellular') {
    const { carrier, networkType } = reading.cellDetail;
    uploadedReading.carrier = sanitizeText(carrier, MAX_CARRIER_LENGTH) || null;
    uploadedReading.networkType = networkType;
  }
  if (reading.type === 'light') {
    uploadedReading.daylightPeriod = getDaylightPeriod(reading.t, reading);
  }
  return uploadedReading;
}

export function buildUploadRequest(
  upload: QueuedUpload,
  readings: Reading[],
  zones: ExclusionZone[]
): UploadRequest {
  return {
    survey: {
      id: upload.surveyId,
      name: sanitizeText(upload.name, MAX_SURVEY_NAME_LENGTH) || 'Survey',
      signalType: upload.signalType,
      startedAt: new Date(upload.startedAt).toISOString(),
    },
    readings: readings
      .filter(isUploadable)
      .filter(reading => !isInExclusionZone(reading, zones))
      .map(createUploadedReading),
  };
}
