// Remembers, across launches, where and when each SIM last had service.
import type { ModemReport, Operator, Sim } from '../../../platform/CellSource';
import type { Platform } from '../../../platform/Platform';
import type { SimRegistrationStore } from '../../../stores/simRegistrationStore';

const DORMANCY_TIMEOUT_MS = 24 * 60 * 60 * 1000;
/** Limits the writes while a SIM stays on one network. */
const UPDATE_INTERVAL_MS = 60_000;

export class SimRegistrations {
  constructor(
    private readonly platform: Platform,
    private readonly store: SimRegistrationStore
  ) {}

  addReport(sim: Sim, { serviceState, networkOperator }: ModemReport): void {
    if (serviceState !== 'inService' || networkOperator.plmn === '') {
      return;
    }
    const isUpToDate =
      this.findLastOperator(sim)?.plmn === networkOperator.plmn &&
      this.getRegistrationAgeMs(sim) < UPDATE_INTERVAL_MS;
    if (!isUpToDate) {
      const registeredAt = this.platform.clock.getTimeMs();
      this.store.setState({
        [sim.subscriptionId]: { operator: networkOperator, registeredAt },
      });
    }
  }

  findLastOperator({ subscriptionId }: Sim): Operator | null {
    return this.store.getState()[subscriptionId]?.operator ?? null;
  }

  /** An unused travel SIM has no service anywhere, which is not an outage. */
  isDormant(sim: Sim): boolean {
    return (
      !sim.isDataSim && this.getRegistrationAgeMs(sim) >= DORMANCY_TIMEOUT_MS
    );
  }

  /** The difference is absolute, because the system clock can be set back. */
  private getRegistrationAgeMs({ subscriptionId }: Sim): number {
    const registration = this.store.getState()[subscriptionId];
    return registration
      ? Math.abs(this.platform.clock.getTimeMs() - registration.registeredAt)
      : Infinity;
  }
}
