// The server's settings, validated from environment variables.
import dotenv from 'dotenv';
import { z } from 'zod';

import { ENV_FILE_PATH } from '../paths';

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string('Expected a PostgreSQL connection URL.')
      .regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL.'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
    HOST: z.string().min(1).default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    /** Without it, only a proxy that connects over loopback is trusted. */
    TRUST_PROXY_HOP_COUNT: z.coerce.number().int().min(0).optional(),
    LOG_LEVEL: z
      .enum(['fatal', 'error', 'warn', 'info', 'debug', 'silent'])
      .default('info'),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    trustProxyHopCount: variables.TRUST_PROXY_HOP_COUNT,
    logLevel: variables.LOG_LEVEL,
  }));

export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(variables: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(variables);
  if (!result.success) {
    throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** The environment overrides the files, and an earlier file a later one. */
export function loadSettings(
  envFilePaths: string[] = [ENV_FILE_PATH]
): Settings {
  dotenv.config({ path: envFilePaths, quiet: true });
  return parseSettings(process.env);
}
