// The manifest of a ZIP export, and the survey details that files carry.
import { SIGNAL_TYPES } from '@wavetrail/shared';
import { sort } from 'd3-array';
import { z } from 'zod';

import { MAX_LABEL_LENGTH } from '../../models/survey';
import { filePlanSchema } from './floorPlanFormat';

/** Increase it only for a change that older apps would misread. */
export const FORMAT_VERSION = 1;

export const MANIFEST_FILE_NAME = 'manifest.json';

function ignoreInvalid<Schema extends z.ZodType>(
  schema: Schema
): z.ZodCatch<z.ZodNullable<Schema>> {
  return schema.nullable().catch(null);
}

const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

const luxSchema = z.number().positive();

const targetSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['minimum', 'maximum']),
    label: z.string().max(MAX_LABEL_LENGTH),
    level: z.number(),
    isLteRequired: z.boolean(),
    requiredShare: z.number().positive().max(1),
  }),
  z.object({
    kind: z.literal('lighting'),
    label: z.string().max(MAX_LABEL_LENGTH),
    meanLux: luxSchema,
    minLux: luxSchema.nullable(),
    minUniformity: z.number().positive().max(1).nullable(),
  }),
]);

const roomTargetSchema = z.object({
  roomName: z.string().nullable(),
  target: targetSchema.nullable(),
});

const pausesSchema = z
  .array(
    z.tuple([timeSchema, timeSchema]).refine(([start, end]) => start <= end)
  )
  .transform(pauses => sort(pauses, ([startMs]) => startMs));

const followedSourceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('transmitter'),
    transmitterId: z.string(),
    name: z.string().nullable(),
  }),
  z.object({ kind: z.literal('network'), name: z.string() }),
]);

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
  note: ignoreInvalid(z.string()),
  routeTarget: ignoreInvalid(targetSchema),
  roomTargets: ignoreInvalid(z.array(roomTargetSchema)),
  pauses: ignoreInvalid(pausesSchema),
  followedSource: ignoreInvalid(followedSourceSchema),
  importNotes: ignoreInvalid(z.array(z.string())),
  floorPlan: ignoreInvalid(filePlanSchema),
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
