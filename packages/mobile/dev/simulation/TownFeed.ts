// Moves the phone along the town's route, or puts it in the building, and emits
// what it measures there.
import { getDaylightPeriod } from '@wavetrail/shared';
import type { StoreApi } from 'zustand/vanilla';

import type { PlanPosition } from '../../src/models/floorPlan';
import type { Clock } from '../../src/platform/Clock';
import type { KeyValueStore } from '../../src/platform/Storage';
import type { RawAccessPoint } from '../../src/platform/WifiSource';
import { createPersistedStore } from '../../src/stores/createPersistedStore';
import {
  getCellularLossDb,
  getIndoorIlluminanceLux,
  getIndoorSoundLevelDb,
  listIndoorAccessPoints,
  listIndoorAdvertisements,
} from './building/signals';
import type { SimulatedHardware } from './SimulatedHardware';
import {
  hasFault,
  type Movement,
  type SimulationStore,
} from './simulationStore';
import { getIlluminanceLux, getSoundLevelDb } from './town/ambient';
import { getModemReport, SIM_CARRIERS } from './town/cellular';
import { toCoordinate, TOWN_CENTER, type Point } from './town/plane';
import { getRoutePoint, ROUTE_LENGTH_M } from './town/route';
import {
  listAccessPoints,
  listAdvertisements,
  listCrowdAdvertisements,
} from './town/transmitters';

const SPEEDS_MPS: Record<Movement, number> = {
  still: 0,
  walk: 1.4,
  cycle: 5,
  drive: 13,
};
const BUILDING_POINT = getRoutePoint(0);
const CROWD_DEVICE_COUNT = 300;
/** With late handovers, the tower is the one that was best this far back. */
const HANDOVER_LAG_M = 450;
/** On each lap, the first fix in this part of the route is a spike. */
export const SPIKE_SEGMENT = { startM: 600, endM: 650 };
const SPIKE_OFFSET_M = 8000;
/** The golden angle, so that consecutive spikes are far apart. */
const SPIKE_ANGLE_STEP_RAD = 2.4;

function isInSpikeSegment(distanceM: number): boolean {
  const lapDistanceM = distanceM % ROUTE_LENGTH_M;
  return (
    lapDistanceM >= SPIKE_SEGMENT.startM && lapDistanceM < SPIKE_SEGMENT.endM
  );
}

export class TownFeed {
  /** Null while the phone is outdoors. */
  indoorPosition: PlanPosition | null = null;
  private readonly routeStore: StoreApi<{ distanceM: number }>;
  private answeredScanCount = 0;
  private lastFixUptimeMs = -Infinity;
  private lastFixDistanceM: number | null = null;
  private spikeCount = 0;

  constructor(
    private readonly hardware: SimulatedHardware,
    private readonly clock: Clock,
    private readonly store: SimulationStore,
    storage: KeyValueStore
  ) {
    this.routeStore = createPersistedStore(storage, 'simulatedRoute', {
      distanceM: 0,
    });
  }

  restartRoute(): void {
    this.routeStore.setState({ distanceM: 0 });
  }

  runStep(durationMs: number): void {
    if (this.indoorPosition) {
      this.emitIndoorSignals(this.indoorPosition);
    } else {
      this.moveAlongRoute(durationMs);
    }
  }

  /** No GPS fix reaches the building. */
  private emitIndoorSignals(position: PlanPosition): void {
    const { hardware, clock } = this;
    const point = {
      ...BUILDING_POINT,
      wallLossDb: getCellularLossDb(position),
    };
    const period = getDaylightPeriod(clock.getTimeMs(), TOWN_CENTER);
    this.emitModemReports(point, point);
    this.answerWifiScan(() =>
      listIndoorAccessPoints(position, clock.getUptimeMs())
    );
    hardware.emitAdvertisements(listIndoorAdvertisements(position));
    hardware.lightSensor.emitIlluminance(
      getIndoorIlluminanceLux(position, period === 'daylight')
    );
    hardware.emitSoundLevel(getIndoorSoundLevelDb(position));
  }

  private moveAlongRoute(durationMs: number): void {
    const speedMps = SPEEDS_MPS[this.store.getState().movement];
    const distanceM =
      this.routeStore.getState().distanceM + (speedMps * durationMs) / 1000;
    this.routeStore.setState({ distanceM });
    const point = getRoutePoint(distanceM);
    const lagM = hasFault(this.store, 'lateHandover') ? HANDOVER_LAG_M : 0;

    this.emitFixIfDue(point, distanceM, speedMps);
    this.emitModemReports(point, getRoutePoint(Math.max(0, distanceM - lagM)));
    this.emitRadioSignals(point);
    this.emitAmbientLevels(point);
  }

  private emitFixIfDue(
    point: Point,
    distanceM: number,
    speedMps: number
  ): void {
    const { watch } = this.hardware.locationSource;
    const uptimeMs = this.clock.getUptimeMs();
    if (watch && uptimeMs - this.lastFixUptimeMs >= watch.options.intervalMs) {
      this.lastFixUptimeMs = uptimeMs;
      const isSpike =
        hasFault(this.store, 'gpsSpikes') ||
        (isInSpikeSegment(distanceM) &&
          !isInSpikeSegment(this.lastFixDistanceM ?? distanceM));
      this.lastFixDistanceM = distanceM;
      this.hardware.emitFix({
        ...toCoordinate(isSpike ? this.createSpike(point) : point),
        accuracyM: isSpike ? 20 : 5,
        speedMps,
      });
    }
  }

  private createSpike({ x, y }: Point): Point {
    this.spikeCount += 1;
    const angleRad = this.spikeCount * SPIKE_ANGLE_STEP_RAD;
    return {
      x: x + SPIKE_OFFSET_M * Math.cos(angleRad),
      y: y + SPIKE_OFFSET_M * Math.sin(angleRad),
    };
  }

  private emitModemReports(point: Point, selectionPoint: Point): void {
    const { carrierIndex, secondCarrierIndex } = this.store.getState();
    const reports = [carrierIndex, secondCarrierIndex]
      .filter(index => index !== null)
      .map(index =>
        getModemReport(
          point,
          SIM_CARRIERS[index],
          this.clock.getUptimeMs(),
          selectionPoint
        )
      );
    this.hardware.setModemReports(reports);
  }

  private emitRadioSignals(point: Point): void {
    const { hardware, store } = this;
    const uptimeMs = this.clock.getUptimeMs();
    hardware.emitAdvertisements(
      hasFault(store, 'manyBleDevices')
        ? listCrowdAdvertisements(point, CROWD_DEVICE_COUNT)
        : listAdvertisements(point)
    );
    this.answerWifiScan(() => listAccessPoints(point, uptimeMs));
  }

  private answerWifiScan(listResults: () => RawAccessPoint[]): void {
    const { hardware } = this;
    if (hardware.wifiSource.scanRequestCount > this.answeredScanCount) {
      this.answeredScanCount = hardware.wifiSource.scanRequestCount;
      hardware.emitWifiScan(listResults());
    }
  }

  private emitAmbientLevels(point: Point): void {
    const timeMs = this.clock.getTimeMs();
    const period = getDaylightPeriod(timeMs, TOWN_CENTER);
    this.hardware.lightSensor.emitIlluminance(getIlluminanceLux(point, period));
    this.hardware.emitSoundLevel(getSoundLevelDb(point, timeMs));
  }
}
