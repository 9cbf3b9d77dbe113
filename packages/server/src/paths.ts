// Files read at run time. This module must stay directly in src/, so that its
// relative paths also hold for the bundles in dist/.
import { fileURLToPath } from 'node:url';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url)
);

export const ENV_FILE_PATH = fileURLToPath(
  new URL('../../../.env', import.meta.url)
);
