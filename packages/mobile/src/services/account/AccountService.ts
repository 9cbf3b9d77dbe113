// Sign-up, sign-in, sign-out and changes to the account.
import type {
  ChangePasswordRequest,
  LoginRequest,
  SignupRequest,
} from '@wavetrail/shared';

import * as accountApi from '../api/accountApi';
import { runInBackground } from '../api/backgroundTask';
import { HttpClient } from '../api/HttpClient';
import type { ServiceContext } from '../ServiceContext';
import type { SessionManager } from './SessionManager';

export class AccountService {
  constructor(
    private readonly context: ServiceContext,
    private readonly sessionManager: SessionManager
  ) {}

  async signUp(request: SignupRequest): Promise<void> {
    const client = new HttpClient(this.context.platform.network);
    await this.sessionManager.startSession(
      await accountApi.createAccount(client, request)
    );
  }

  async signIn(request: LoginRequest): Promise<void> {
    const client = new HttpClient(this.context.platform.network);
    await this.sessionManager.startSession(
      await accountApi.createSession(client, request)
    );
  }

  /** Does not wait for the server, where an unrevoked session expires. */
  async signOut(): Promise<void> {
    runInBackground(this.revokeSession());
    await this.sessionManager.endSession('signedOut');
  }

  async changePassword(request: ChangePasswordRequest): Promise<void> {
    const { client } = await this.sessionManager.requireSession();
    await accountApi.changePassword(client, request);
  }

  /** Deletes the account and its cloud data. Local surveys stay. */
  async deleteAccount(): Promise<void> {
    try {
      const { client } = await this.sessionManager.requireSession();
      await accountApi.deleteAccount(client);
    } catch (error) {
      // The server may have applied a request whose response was lost.
      if (!(await this.isAccountDeleted().catch(() => false))) {
        throw error;
      }
    }
    await this.sessionManager.endSession('signedOut');
  }

  /** A session also expires when its account is deleted, from any phone. */
  async detectAccountDeletion(): Promise<void> {
    if (!this.sessionManager.isSignedIn() && (await this.isAccountDeleted())) {
      await this.sessionManager.endSession('deleted');
    }
  }

  dismissDeletionNotice(): Promise<void> {
    return this.sessionManager.endSession('signedOut');
  }

  private async isAccountDeleted(): Promise<boolean> {
    const client = new HttpClient(this.context.platform.network);
    const userId = this.sessionManager.getUserId();
    if (userId === null) {
      return false;
    }
    const isDeleted = await accountApi.isAccountDeleted(client, userId);
    // The response does not apply to an account that signed in meanwhile.
    const currentUserId = this.sessionManager.getUserId();
    return isDeleted && (currentUserId === null || currentUserId === userId);
  }

  /** Uses its own client, because endSession closes the session's. */
  private async revokeSession(): Promise<void> {
    const { sessionToken } = await this.sessionManager.requireSession();
    await accountApi.revokeSession(
      new HttpClient(this.context.platform.network, { sessionToken })
    );
  }
}
