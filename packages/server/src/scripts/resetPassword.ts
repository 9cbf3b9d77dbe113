// The operator's command that gives an account a new random password.
import { loginRequestSchema } from '@wavetrail/shared';

import { createLogger } from '../config/logger';
import { loadSettings } from '../config/settings';
import { resetPassword } from '../services/accounts/passwords';
import { createPool } from '../services/database/pool';

const { data: email } = loginRequestSchema.shape.email.safeParse(
  process.argv[2]
);
if (!email) {
  console.error('Usage: npm run reset-password -w packages/server -- EMAIL');
  process.exit(2);
}

try {
  const pool = createPool(loadSettings(), createLogger('silent'));
  console.log(`New password for ${email}: ${await resetPassword(pool, email)}`);
  await pool.end();
} catch (error) {
  console.error(String(error));
  process.exit(1);
}
