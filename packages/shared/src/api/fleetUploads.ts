// Requests and responses for the surveys that members upload to a fleet.
import { z } from 'zod';

import { DAYLIGHT_PERIODS } from '../daylightPeriod';
import { METRICS } from '../metrics';
import { NETWORK_TYPES, SIGNAL_TYPES } from '../signalTypes';
import { boundingBoxSchema, geohash7Schema } from './heat';
import { createTextSchema } from './text';

/** One request holds a 24 h survey at 1 s (86,400 readings). */
export const MAX_UPLOAD_READING_COUNT = 100_000;
export const MAX_SURVEY_NAME_LENGTH = 120;
export const MAX_CARRIER_LENGTH = 100;

export const surveyNameSchema = createTextSchema(
  MAX_SURVEY_NAME_LENGTH,
  'Enter a name.'
);

const uploadedSurveySchema = z.object({
  id: z.guid(),
  name: surveyNameSchema,
  signalType: z.enum([...SIGNAL_TYPES, 'background']),
  startedAt: z.iso.datetime({ offset: true }),
});

const uploadedReadingSchema = z.object({
  id: z.guid(),
  geohash7: geohash7Schema,
  t: z.iso.datetime({ offset: true }),
  carrier: createTextSchema(MAX_CARRIER_LENGTH).nullish(),
  networkType: z.enum(NETWORK_TYPES).nullish(),
  /** Light only. The server derives it from `t` and `geohash7` if absent. */
  daylightPeriod: z.enum(DAYLIGHT_PERIODS).nullish(),
  /** Empty for a cellular sample that was stale or had no service. */
  values: z.partialRecord(z.enum(METRICS), z.number()),
});

export const uploadRequestSchema = z.object({
  survey: uploadedSurveySchema,
  readings: z.array(uploadedReadingSchema).max(MAX_UPLOAD_READING_COUNT),
});

export const uploadResponseSchema = z.object({
  addedReadingCount: z.number(),
});

const fleetSurveySchema = uploadedSurveySchema.extend({
  readingCount: z.number(),
  uploadedAt: z.iso.datetime(),
  uploadedBy: z.object({ uid: z.string(), displayName: z.string() }),
  bounds: boundingBoxSchema.nullable(),
});

export const fleetSurveyListResponseSchema = z.object({
  surveys: z.array(fleetSurveySchema),
});

export type UploadedReading = z.infer<typeof uploadedReadingSchema>;
export type UploadRequest = z.infer<typeof uploadRequestSchema>;
export type FleetSurvey = z.infer<typeof fleetSurveySchema>;
