// Delivers values to the fake sources, altered by the active faults.
import type { Position } from '../../src/models/reading';
import type { Advertisement } from '../../src/platform/BleSource';
import type { ModemReport } from '../../src/platform/CellSource';
import type { Clock } from '../../src/platform/Clock';
import type { RawAccessPoint } from '../../src/platform/WifiSource';
import { FakeBleSource } from '../fakes/FakeBleSource';
import {
  createModemReport,
  createSim,
  FakeCellSource,
} from '../fakes/FakeCellSource';
import { FakeDevice } from '../fakes/FakeDevice';
import { FakeLocationSource } from '../fakes/FakeLocationSource';
import { FakeSoundSource } from '../fakes/FakeSoundSource';
import { FakeWifiSource } from '../fakes/FakeWifiSource';
import { SimulatedLightSensor } from './SimulatedLightSensor';
import { hasFault, type Fault, type SimulationStore } from './simulationStore';

export const POOR_ACCURACY_M = 120;

export class SimulatedHardware {
  readonly device = new FakeDevice();
  readonly locationSource = new FakeLocationSource();
  readonly cellSource = new FakeCellSource(simSlot =>
    this.getModemReport(simSlot)
  );
  readonly wifiSource = new FakeWifiSource();
  readonly bleSource = new FakeBleSource(this.device);
  readonly soundSource = new FakeSoundSource();
  readonly lightSensor: SimulatedLightSensor;
  private modemReports: ModemReport[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly store: SimulationStore
  ) {
    this.lightSensor = new SimulatedLightSensor(store);
    this.applyFaults();
    store.subscribe(() => this.applyFaults());
  }

  emitFix(position: Position): void {
    const { watch, isSwitchedOn } = this.locationSource;
    if (this.store.getState().permissions.location === 'denied') {
      watch?.onFailure('permissionDenied');
    } else if (!isSwitchedOn) {
      watch?.onFailure('unavailable');
    } else if (!this.hasFault('noGpsFix')) {
      const accuracyM = this.hasFault('poorAccuracy')
        ? POOR_ACCURACY_M
        : position.accuracyM;
      watch?.onFix({ ...position, accuracyM, t: this.clock.getTimeMs() });
    }
  }

  /** `reports` are in slot order. While there are none, reading the modem fails. */
  setModemReports(reports: ModemReport[]): void {
    if (this.hasFault('frozenModem') && this.modemReports.length > 0) {
      return;
    }
    this.modemReports = reports;
    if (reports.length > 0) {
      this.cellSource.sims = reports.map((report, index) =>
        createSim(index + 1, report.networkOperator.plmn)
      );
    }
  }

  emitWifiScan(accessPoints: RawAccessPoint[]): void {
    if (this.wifiSource.state.isScanAvailable) {
      this.wifiSource.scanListeners.emit(accessPoints);
    }
  }

  emitAdvertisements(advertisements: Advertisement[]): void {
    const { isSwitchedOn, onAdvertisement } = this.bleSource;
    if (isSwitchedOn && this.bleSource.canDeliverResults()) {
      advertisements.forEach(advertisement => onAdvertisement?.(advertisement));
    }
  }

  emitSoundLevel(levelDb: number): void {
    const isMuted = this.hasFault('mutedMicrophone');
    this.soundSource.emitLevel(isMuted ? -Infinity : levelDb);
  }

  private getModemReport(simSlot: number): ModemReport {
    if (this.hasFault('airplaneMode')) {
      return createModemReport({ serviceState: 'powerOff' });
    }
    const report = this.modemReports.at(simSlot - 1);
    if (!report) {
      throw new Error(
        `The simulated modem has no report for simSlot ${simSlot}.`
      );
    }
    return report;
  }

  private applyFaults(): void {
    const areRadiosOn =
      !this.hasFault('radiosOff') && !this.hasFault('airplaneMode');
    this.wifiSource.state = {
      ...this.wifiSource.state,
      isScanAvailable: areRadiosOn,
    };
    this.bleSource.isSwitchedOn = areRadiosOn;
    this.locationSource.isSwitchedOn = !this.hasFault('locationOff');
    this.device.isDisplayOn = !this.hasFault('screenOff');
    this.device.setBatteryState({
      level: this.hasFault('lowBattery') ? 0.1 : 0.8,
      isCharging: false,
    });
  }

  private hasFault(fault: Fault): boolean {
    return hasFault(this.store, fault);
  }
}
