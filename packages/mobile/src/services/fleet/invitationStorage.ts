// The owner's fleet token and PIN. The server holds only their hashes, so the
// secure store has the only readable copy.
import type { SecureStore } from '../../platform/Storage';

const INVITATION_KEY = 'fleetInvitation';

export interface FleetInvitation {
  fleetId: string;
  fleetToken: string;
  pin: string;
  /** True after a failed check, or a PIN change that got no response. */
  mayBeOutdated: boolean;
}

export async function loadInvitation(
  secureStore: SecureStore,
  fleetId: string | null
): Promise<FleetInvitation | null> {
  const secret = await secureStore.getSecret(INVITATION_KEY);
  const invitation: FleetInvitation | null = secret ? JSON.parse(secret) : null;
  return invitation?.fleetId === fleetId ? invitation : null;
}

export function saveInvitation(
  secureStore: SecureStore,
  invitation: FleetInvitation
): Promise<void> {
  return secureStore.setSecret(INVITATION_KEY, JSON.stringify(invitation));
}

export function deleteInvitation(secureStore: SecureStore): Promise<void> {
  return secureStore.removeSecret(INVITATION_KEY);
}
