// Keeps the carrier store up to date as readings are added and deleted.
import { getCarrierCode } from '@wavetrail/shared';

import type { CellDetail } from '../../models/cellDetail';
import type { CarrierStore } from '../../stores/carrierStore';
import { runInBackground } from '../api/backgroundTask';
import type { ServiceContext } from '../ServiceContext';
import {
  queryPersonalCarriers,
  type PersonalCarriers,
} from './personalCarriers';

export class CarrierTracker {
  private reports: PersonalCarriers['reports'] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly store: CarrierStore
  ) {
    context.events.on('heatChanged', () =>
      runInBackground(this.loadCarriers())
    );
    context.events.on('readingSaved', reading => {
      if (
        reading.type === 'cellular' &&
        this.canChangeName(reading.cellDetail)
      ) {
        runInBackground(this.loadCarriers());
      }
    });
  }

  async loadCarriers(): Promise<void> {
    const { reports, directory } = await queryPersonalCarriers(
      this.context.database
    );
    this.reports = reports;
    this.store.setState({ directory });
  }

  /** False for most readings: they repeat a known report of the current name. */
  private canChangeName(cellDetail: CellDetail): boolean {
    const report = this.reports.find(
      ({ code, name, networkType }) =>
        code === getCarrierCode(cellDetail) &&
        name === cellDetail.carrier &&
        networkType === cellDetail.networkType
    );
    return (
      !report || this.store.getState().directory.getName(report) !== report.name
    );
  }
}
