// The manifest of a ZIP export, and the survey details that files carry.
import { SIGNAL_TYPES } from '@wavetrail/shared';
import { z } from 'zod';

/** Increase it only for a change that older apps would misread. */
export const FORMAT_VERSION = 1;

export const MANIFEST_FILE_NAME = 'manifest.json';

function ignoreInvalid<Schema extends z.ZodType>(
  schema: Schema
): z.ZodCatch<z.ZodNullable<Schema>> {
  return schema.nullable().catch(null);
}

const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

/** A missing or invalid detail is null, and import derives it from the rows. */
export const surveyDetailsSchema = z.object({
  name: ignoreInvalid(z.string()),
  signalType: ignoreInvalid(z.enum([...SIGNAL_TYPES, 'background'])),
  startedAt: ignoreInvalid(timeSchema.or(z.int())),
  endedAt: ignoreInvalid(timeSchema.or(z.int())),
  intervalSec: ignoreInvalid(z.int().positive()),
  deviceModel: ignoreInvalid(z.string()),
  lightCalibrationFactor: ignoreInvalid(z.number().positive()),
  soundCalibrationOffsetDb: ignoreInvalid(z.number()),
  // What was exported: a manifest counts readings, and a CSV file counts rows.
  readingCount: ignoreInvalid(z.int().nonnegative()),
  rowCount: ignoreInvalid(z.int().nonnegative()),
});

export type SurveyDetails = z.infer<typeof surveyDetailsSchema>;

const manifestSurveySchema = surveyDetailsSchema.extend({
  id: z.string().toLowerCase(),
});

export type ManifestSurvey = z.infer<typeof manifestSurveySchema>;

/** The part of the manifest that import reads. */
export const manifestSchema = z.object({
  formatVersion: z.number().default(FORMAT_VERSION),
  surveys: z.array(manifestSurveySchema).catch([]),
});

export type Manifest = z.infer<typeof manifestSchema>;
