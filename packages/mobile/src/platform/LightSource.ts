// The ambient light sensor, with the sensors that qualify its values.
import type { Unsubscribe } from './Unsubscribe';

export interface GravityVector {
  x: number;
  y: number;
  /** Positive when the display faces up. */
  z: number;
}

export interface LightListener {
  /** Called on activation, and afterwards only when the value changes. */
  onIlluminance(lux: number): void;
  onProximity(isCovered: boolean): void;
  onGravity(gravity: GravityVector): void;
  /**
   * Some phones stop the sensor with the display. When the display comes back
   * on, the sensors are activated again and report their current values.
   */
  onScreenChange(isScreenOn: boolean): void;
}

export interface LightSource {
  maximumLux: number;
  resolutionLux: number;
  /** Only one listener may be active: end it before starting another. */
  startSensors(listener: LightListener): Unsubscribe;
}
