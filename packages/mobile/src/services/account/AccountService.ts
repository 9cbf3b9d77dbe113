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
import { clearAllFleetUploadTimes } from '../upload/queuedUploads';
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
    await this.sessionManager.endSession();
  }

  async changePassword(request: ChangePasswordRequest): Promise<void> {
    const { client } = await this.sessionManager.requireSession();
    await accountApi.changePassword(client, request);
  }

  /** Deletes the account and its cloud data. Local surveys stay. */
  async deleteAccount(): Promise<void> {
    const { client } = await this.sessionManager.requireSession();
    await accountApi.deleteAccount(client);
    await this.sessionManager.endSession();
    await this.context.database.runTransaction(clearAllFleetUploadTimes);
    this.context.events.emit('surveysChanged');
  }

  /** Uses its own client, because endSession closes the session's. */
  private async revokeSession(): Promise<void> {
    const { sessionToken } = await this.sessionManager.requireSession();
    await accountApi.revokeSession(
      new HttpClient(this.context.platform.network, { sessionToken })
    );
  }
}
