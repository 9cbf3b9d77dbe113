// Requests and responses for the surveys that members upload to a fleet.
import { z } from 'zod';

import { DAYLIGHT_PERIODS } from '../daylightPeriod';
import {
  isInRange,
  METRIC_DEFINITIONS,
  METRICS,
  type Metric,
} from '../metrics';
import { NETWORK_TYPES, SIGNAL_TYPES, type SignalType } from '../signalTypes';
import {
  boundingBoxSchema,
  carrierCodeSchema,
  geohash7Schema,
  MAX_CARRIER_LENGTH,
} from './heat';
import { createListSchema, idParameterSchema, timestampSchema } from './limits';
import { createTextSchema } from './text';

/** About as many of the shortest readings as fit in the body limit of 2 MB. */
const MAX_UPLOAD_READING_COUNT = 20_000;
export const MAX_SURVEY_NAME_LENGTH = 120;

export const surveyNameSchema = createTextSchema(
  MAX_SURVEY_NAME_LENGTH,
  'Enter a name.'
);

const uploadedSurveySchema = z.object({
  id: z.guid(),
  name: surveyNameSchema,
  signalType: z.enum([...SIGNAL_TYPES, 'background']),
  startedAt: timestampSchema,
});

const uploadedReadingSchema = z.object({
  id: z.guid(),
  geohash7: geohash7Schema,
  t: timestampSchema,
  carrier: createTextSchema(MAX_CARRIER_LENGTH).nullish(),
  /** Without it, the reading joins the carrier that has the name `carrier`. */
  carrierCode: carrierCodeSchema.nullish(),
  networkType: z.enum(NETWORK_TYPES).nullish(),
  /** Marks a cellular sample that lacks its main value but was not stale. */
  readingStatus: z.literal('outOfRange').nullish(),
  /** Light only. The server derives it from `t` and `geohash7` if absent. */
  daylightPeriod: z.enum(DAYLIGHT_PERIODS).nullish(),
  /** Empty for a cellular sample that was stale or had no service. */
  values: z.partialRecord(z.enum(METRICS), z.number()),
});

/** A background survey holds cellular readings. */
export function getUploadSignalType(
  survey: z.infer<typeof uploadedSurveySchema>
): SignalType {
  return survey.signalType === 'background' ? 'cellular' : survey.signalType;
}

function getValueRejectionReason(
  { values, networkType }: UploadedReading,
  metric: Metric,
  surveySignalType: SignalType
): string | null {
  const value = values[metric];
  if (value === undefined) {
    return null;
  }
  if (networkType === 'none') {
    return 'Expected no value for networkType none.';
  }
  const { signalType, range } = METRIC_DEFINITIONS[metric];
  if (signalType !== surveySignalType) {
    return `Not a metric of a ${surveySignalType} survey.`;
  }
  return isInRange(value, range)
    ? null
    : `Expected a value from ${range.min} to ${range.max}.`;
}

export const uploadRequestSchema = z
  .object({
    survey: uploadedSurveySchema,
    readings: createListSchema(uploadedReadingSchema, MAX_UPLOAD_READING_COUNT),
  })
  .superRefine(({ survey, readings }, context) => {
    const signalType = getUploadSignalType(survey);
    for (const [index, reading] of readings.entries()) {
      for (const metric of METRICS) {
        const message = getValueRejectionReason(reading, metric, signalType);
        if (message !== null) {
          const path = ['readings', index, 'values', metric];
          context.addIssue({ code: 'custom', path, message });
          return;
        }
      }
    }
  });

/** The query of DELETE /fleets/{id}/surveys/{surveyId}. */
export const withdrawalRequestSchema = z.object({
  /** The member whose upload is withdrawn. The default is the caller. */
  uploadedBy: idParameterSchema.optional(),
});

/** The last group of a UUID. */
export const READING_ID_SUFFIX_LENGTH = 12;

/** Identifies a reading without the timestamp that starts a UUIDv7. */
export function getReadingIdSuffix({ id }: { id: string }): string {
  return id.slice(-READING_ID_SUFFIX_LENGTH).toLowerCase();
}

/** The body of POST /fleets/{id}/surveys/{surveyId}/withdrawals. */
export const readingWithdrawalRequestSchema = z.object({
  readingIdSuffixes: createListSchema(
    z.hex().length(READING_ID_SUFFIX_LENGTH).toLowerCase(),
    MAX_UPLOAD_READING_COUNT
  ),
});

/** The query of GET /fleets/{id}/surveys. */
export const fleetSurveyListRequestSchema = z.object({
  /** Lists the uploads of this member only. */
  uploadedBy: idParameterSchema.optional(),
  /** `cellular` includes `background`. */
  signalType: uploadedSurveySchema.shape.signalType.optional(),
});

export const uploadResponseSchema = z.object({
  addedReadingCount: z.number(),
});

const fleetSurveySchema = uploadedSurveySchema.extend({
  readingCount: z.number(),
  /** The start of the UTC day, since the time would reveal the survey's end. */
  uploadedAt: z.iso.datetime(),
  uploadedBy: z.object({ uid: z.string(), displayName: z.string() }),
  bounds: boundingBoxSchema.nullable(),
});

export const fleetSurveyListResponseSchema = z.object({
  surveys: z.array(fleetSurveySchema),
});

const accountUploadSchema = fleetSurveySchema.extend({
  fleet: z.object({ id: z.string(), name: z.string() }),
});

/** The caller's uploads in their present and former fleets. */
export const accountUploadListResponseSchema = z.object({
  uploads: z.array(accountUploadSchema),
});

export type UploadedReading = z.infer<typeof uploadedReadingSchema>;
export type UploadRequest = z.infer<typeof uploadRequestSchema>;
export type ReadingWithdrawalRequest = z.infer<
  typeof readingWithdrawalRequestSchema
>;
export type FleetSurvey = z.infer<typeof fleetSurveySchema>;
export type FleetSurveyListRequest = z.infer<
  typeof fleetSurveyListRequestSchema
>;
export type AccountUpload = z.infer<typeof accountUploadSchema>;
