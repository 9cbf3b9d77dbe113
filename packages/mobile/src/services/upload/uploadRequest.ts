// Decides exactly what a fleet receives of a survey and its readings.
import {
  encodeGeohash7,
  getCarrierCode,
  getDaylightPeriod,
  MAX_CARRIER_LENGTH,
  MAX_SURVEY_NAME_LENGTH,
  MCC_MNC_PATTERN,
  type UploadedReading,
  type UploadRequest,
} from '@wavetrail/shared';

import { sanitizeText } from '../../helpers/sanitizeText';
import {
  isInExclusionZone,
  type ExclusionCircle,
} from '../../models/exclusionZone';
import { getHeatSample, type Reading } from '../../models/reading';
import type { QueuedUpload } from './queuedUploads';

/** The fleet gets only the readings that contribute to its heatmap. */
export function isUploadable(reading: Reading): boolean {
  return getHeatSample(reading) !== null;
}

function createUploadedReading(reading: Reading): UploadedReading {
  const uploadedReading: UploadedReading = {
    id: reading.id,
    geohash7: encodeGeohash7(reading),
    t: new Date(reading.t).toISOString(),
    values: getHeatSample(reading)?.values ?? {},
  };
  if (reading.type === 'cellular') {
    const { carrier, networkType } = reading.cellDetail;
    const carrierCode = getCarrierCode(reading.cellDetail);
    uploadedReading.carrierCode = MCC_MNC_PATTERN.test(carrierCode)
      ? carrierCode
      : null;
    uploadedReading.carrier = sanitizeText(carrier, MAX_CARRIER_LENGTH) || null;
    uploadedReading.networkType = networkType;
    if (reading.readingStatus === 'outOfRange') {
      uploadedReading.readingStatus = reading.readingStatus;
    }
  }
  if (reading.type === 'light') {
    uploadedReading.daylightPeriod = getDaylightPeriod(reading.t, reading);
  }
  return uploadedReading;
}

export function buildUploadRequest(
  upload: QueuedUpload,
  readings: Reading[],
  zones: ExclusionCircle[]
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
