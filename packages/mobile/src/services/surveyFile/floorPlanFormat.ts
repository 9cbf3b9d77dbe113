// A floor plan as the manifest and the first row of a CSV file hold it.
import { z } from 'zod';

import { PLAN_SIDE_RANGE_M, type FloorPlan } from '../../models/floorPlan';

/** Keeps the CSV row that holds a plan within MAX_ROW_LENGTH. */
export const MAX_ROOM_COUNT = 500;

const offsetSchema = z.number().min(0).max(PLAN_SIDE_RANGE_M.max);
const sideSchema = offsetSchema.positive();

export const filePlanSchema = z.object({
  id: z.guid().optional(),
  name: z.string().default(''),
  widthM: sideSchema,
  heightM: sideSchema,
  /** The entry of the ZIP that holds the image. */
  imageFileName: z.string().nullable().default(null),
  rooms: z
    .array(
      z.object({
        name: z.string(),
        xM: offsetSchema,
        yM: offsetSchema,
        widthM: sideSchema,
        heightM: sideSchema,
      })
    )
    .max(MAX_ROOM_COUNT)
    .default([]),
});

export type FilePlan = z.infer<typeof filePlanSchema>;

export function getImageFileName(imageId: string): string {
  return `plan-${imageId}.jpg`;
}

export function formatFilePlan({ imageId, ...floorPlan }: FloorPlan): FilePlan {
  return { ...floorPlan, imageFileName: imageId && getImageFileName(imageId) };
}
