// Reads and interprets the report of each SIM that is recorded. All samplers
// share one instance, which holds what earlier reports have shown.
import type { BlockReason } from '../../../models/blockReasons';
import type { CellSource, Sim } from '../../../platform/CellSource';
import {
  interpretModemReport,
  type CellObservation,
} from '../../../signals/cellular/interpretModemReport';
import { SinrScaler } from '../../../signals/cellular/SinrScaler';
import type { ServiceContext } from '../../ServiceContext';
import { SimRegistrations } from './SimRegistrations';

type Observation = CellObservation | { blockReason: BlockReason };

export class Modem {
  private readonly registrations: SimRegistrations;
  private readonly sinrScaler = new SinrScaler();

  constructor(
    private readonly cellSource: CellSource,
    private readonly context: ServiceContext
  ) {
    this.registrations = new SimRegistrations(
      context.platform,
      context.simRegistrationStore
    );
  }

  /** Resolves in slot order. A failure on one SIM does not affect another. */
  async observeSims(): Promise<{ sim: Sim; observation: Observation }[]> {
    const sims = await this.cellSource.listSims();
    const { isDataSimOnly } = this.context.settingsStore.getState();
    return Promise.all(
      sims
        .filter(sim => sim.isDataSim || !isDataSimOnly)
        .map(async sim => ({
          sim,
          observation: await this.observeSim(sim, sims),
        }))
    );
  }

  private async observeSim(sim: Sim, sims: Sim[]): Promise<Observation> {
    const report = await this.cellSource
      .readModemReport(sim.subscriptionId)
      .catch(() => null);
    if (!report) {
      return { blockReason: 'sensorFailed' };
    }
    this.registrations.addReport(sim, report);
    const observation = interpretModemReport(
      this.sinrScaler.scaleReport(report),
      {
        deviceModel: this.context.platform.device.model,
        lastOperator: this.registrations.findLastOperator(sim),
        otherSimPlmns: sims
          .filter(other => other !== sim)
          .map(other => other.networkPlmn),
      }
    );
    const hasNoService =
      !observation.blockReason && observation.cellDetail.networkType === 'none';
    return hasNoService && this.registrations.isDormant(sim)
      ? { blockReason: 'noSim' }
      : observation;
  }
}
