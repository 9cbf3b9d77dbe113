// The call that contributes cellular aggregates to the community layer.
import type { CommunityBatch } from '@wavetrail/shared';

import type { HttpClient } from './HttpClient';

/** Idempotent: the server ignores a `batchId` that it has seen. */
export function sendCommunityBatch(
  client: HttpClient,
  body: CommunityBatch
): Promise<void> {
  return client.sendRequest({ method: 'POST', path: '/community/cells', body });
}
