// Owns the session token and provides the HTTP client that carries it.
import type { SessionResponse } from '@wavetrail/shared';

import { createSerialQueue } from '../../helpers/serialQueue';
import type { Platform } from '../../platform/Platform';
import type { AccountStore } from '../../stores/accountStore';
import { createClientError } from '../api/ApiError';
import { HttpClient } from '../api/HttpClient';

const SESSION_TOKEN_KEY = 'sessionToken';

/** `client` is closed when the session ends, so it never acts for another. */
export interface Session {
  userId: string;
  sessionToken: string;
  client: HttpClient;
}

export class SessionManager {
  /** Keeps the secure store and `accountStore` consistent. */
  private readonly enqueueTask = createSerialQueue();
  private session: Session | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly accountStore: AccountStore
  ) {}

  /** Returns the account's id, also while its session has expired. */
  getUserId(): string | null {
    return this.accountStore.getState().user?.id ?? null;
  }

  isSignedIn(): boolean {
    return this.accountStore.getState().status === 'signedIn';
  }

  /** Rejects with `signInRequired` unless the user is signed in. */
  requireSession(): Promise<Session> {
    return this.enqueueTask(async () => this.session ?? this.restoreSession());
  }

  startSession({ sessionToken, user }: SessionResponse): Promise<void> {
    return this.enqueueTask(async () => {
      // If the process is killed below, the new token is not paired with the
      // previous user.
      this.expireSession();
      await this.platform.secureStore.setSecret(
        SESSION_TOKEN_KEY,
        sessionToken
      );
      this.openSession(user.id, sessionToken);
      this.accountStore.setState({ status: 'signedIn', user });
    });
  }

  endSession(status: 'signedOut' | 'deleted'): Promise<void> {
    return this.enqueueTask(async () => {
      this.closeSession();
      this.accountStore.setState({ status, user: null });
      await this.platform.secureStore.removeSecret(SESSION_TOKEN_KEY);
    });
  }

  /** The iOS keychain outlives a reinstall, but `accountStore` does not. */
  deleteOrphanedToken(): Promise<void> {
    return this.enqueueTask(async () => {
      if (!this.isSignedIn()) {
        await this.platform.secureStore.removeSecret(SESSION_TOKEN_KEY);
      }
    });
  }

  private async restoreSession(): Promise<Session> {
    const { status, user } = this.accountStore.getState();
    if (status === 'signedIn') {
      const token =
        await this.platform.secureStore.getSecret(SESSION_TOKEN_KEY);
      if (token !== null) {
        return this.openSession(user.id, token);
      }
      this.expireSession();
    }
    throw createClientError('signInRequired');
  }

  private openSession(userId: string, sessionToken: string): Session {
    const client = new HttpClient(this.platform.network, {
      sessionToken,
      onSessionRejected: () => this.expireSession(),
    });
    this.session = { userId, sessionToken, client };
    return this.session;
  }

  private closeSession(): void {
    this.session?.client.close();
    this.session = null;
  }

  private expireSession(): void {
    this.closeSession();
    if (this.isSignedIn()) {
      this.accountStore.setState({ status: 'sessionExpired' });
    }
  }
}
