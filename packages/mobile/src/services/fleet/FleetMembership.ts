// Synchronizes fleetStore with the server, and scopes calls to that fleet.
import type { Fleet } from '@wavetrail/shared';

import { UserFacingError } from '../../helpers/errors';
import { EMPTY_FLEET_STATE, type FleetStore } from '../../stores/fleetStore';
import type { Session, SessionManager } from '../account/SessionManager';
import { hasErrorCode } from '../api/ApiError';
import { findFleet } from '../api/fleetApi';

export interface FleetSession extends Session {
  fleetId: string;
}

export class FleetMembership {
  /** Counts changes of fleet, so that an older response cannot undo one. */
  private revision = 0;

  constructor(
    private readonly sessionManager: SessionManager,
    private readonly fleetStore: FleetStore
  ) {}

  getFleetId(): string | null {
    return this.fleetStore.getState().fleet?.id ?? null;
  }

  setFleet(fleet: Fleet | null): void {
    this.revision += 1;
    this.fleetStore.setState({ ...EMPTY_FLEET_STATE, fleet });
  }

  setJoinLock(joinLockedUntil: number): void {
    this.fleetStore.setState({ joinLockedUntil });
  }

  async refreshFleet(): Promise<void> {
    const { client } = await this.sessionManager.requireSession();
    const revision = this.revision;
    const fleet = await findFleet(client);
    if (revision !== this.revision) {
      return;
    }
    if (fleet) {
      this.fleetStore.setState({ ...EMPTY_FLEET_STATE, fleet });
    } else {
      this.recordRemoval();
    }
  }

  /** Runs `operation` for the current fleet, which `notFleetMember` clears. */
  async runInFleet<Result>(
    operation: (session: FleetSession) => Promise<Result>
  ): Promise<Result> {
    const session = await this.sessionManager.requireSession();
    const fleetId = this.getFleetId();
    if (fleetId === null) {
      throw new UserFacingError('Create or join a fleet first.');
    }
    try {
      return await operation({ ...session, fleetId });
    } catch (error) {
      if (
        hasErrorCode(error, 'notFleetMember') &&
        fleetId === this.getFleetId()
      ) {
        this.recordRemoval();
      }
      throw error;
    }
  }

  private recordRemoval(): void {
    const { fleet } = this.fleetStore.getState();
    if (fleet) {
      this.revision += 1;
      this.fleetStore.setState({
        fleet: null,
        removedFromFleetName: fleet.name,
      });
    }
  }
}
