// Drives the fake light source. Like Android's sensors, it reports each value
// on activation and afterwards only when the value changes.
import type { LightListener } from '../../src/platform/LightSource';
import { FakeLightSource } from '../fakes/FakeLightSource';
import {
  addFaultListener,
  hasFault,
  type SimulationStore,
} from './simulationStore';

const LEVEL_GRAVITY = { x: 0, y: 0, z: 9.81 };
/** 50° from horizontal. */
const TILTED_GRAVITY = { x: 0, y: 7.51, z: 6.31 };

interface SensorReport {
  listener: LightListener;
  lux: number;
  isCovered: boolean;
}

export class SimulatedLightSensor {
  readonly source = new FakeLightSource();
  private lastReport: SensorReport | null = null;

  constructor(private readonly store: SimulationStore) {
    addFaultListener(store, 'screenOff', isScreenOff =>
      this.source.listener?.onScreenChange(!isScreenOff)
    );
  }

  emitIlluminance(ambientLux: number): void {
    const { listener } = this.source;
    if (!listener || hasFault(this.store, 'screenOff')) {
      this.lastReport = null;
      return;
    }
    const isCovered = hasFault(this.store, 'coveredSensor');
    const incidentLux = this.store.getState().luxOverride ?? ambientLux;
    const lux = isCovered ? 0 : Math.min(incidentLux, this.source.maximumLux);
    const previous =
      this.lastReport?.listener === listener ? this.lastReport : null;
    this.lastReport = { listener, lux, isCovered };

    listener.onGravity(
      hasFault(this.store, 'tilt') ? TILTED_GRAVITY : LEVEL_GRAVITY
    );
    if (isCovered !== previous?.isCovered) {
      listener.onProximity(isCovered);
    }
    if (lux !== previous?.lux) {
      listener.onIlluminance(lux);
    }
  }
}
