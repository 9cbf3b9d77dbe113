// The rules for the name of a point measurement or of a room.
import { z } from 'zod';

import { MAX_LABEL_LENGTH } from '../../models/survey';

export const labelSchema = z
  .string()
  .trim()
  .max(MAX_LABEL_LENGTH, `Use at most ${MAX_LABEL_LENGTH} characters.`);

export const requiredLabelSchema = labelSchema.min(1, 'Enter a name.');
