// A light sensor whose events are emitted by the caller.
import type {
  LightListener,
  LightSource,
} from '../../src/platform/LightSource';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';

export class FakeLightSource implements LightSource {
  maximumLux = 50_000;
  resolutionLux = 0.1;
  /** Null while the sensors are off. */
  listener: LightListener | null = null;

  startSensors(listener: LightListener): Unsubscribe {
    if (this.listener) {
      throw new Error('startSensors was called while a listener was active.');
    }
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }
}
