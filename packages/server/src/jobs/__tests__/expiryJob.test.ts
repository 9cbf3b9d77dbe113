import { expect, vi } from 'vitest';

import { dumpTables, test } from '../../../test/fixtures';
import { createLogger } from '../../config/logger';
import { startExpiryJob } from '../expiryJob';

test('the job deletes expired rows and keeps current ones', async ({
  api,
  server: { pool },
}) => {
  await api.signUp();
  await pool.query('UPDATE sessions SET last_used_on = current_date - 91');
  const { user } = await api.signUp();
  await pool.query('UPDATE rate_limits SET expire = 1');

  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const stopJob = startExpiryJob(pool, createLogger('silent'));
  vi.runOnlyPendingTimers();
  stopJob();
  vi.useRealTimers();

  await expect
    .poll(() => dumpTables(pool), { timeout: 30_000 })
    .not.toHaveProperty('rate_limits');
  expect((await dumpTables(pool)).sessions).toMatchObject([
    { user_id: user.id },
  ]);
});
