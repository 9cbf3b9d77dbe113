// The light, proximity and gravity sensors from the app's Android module.
import type { LightSource } from '../LightSource';
import NativeLight from './specs/NativeLightAndroid';

/** The distance under which Android itself turns the display off in a call. */
const MAX_COVERED_DISTANCE_CM = 5;

export function createLightSource(): LightSource | null {
  const sensors = NativeLight;
  const range = sensors?.getSensorRange();
  if (!sensors || !range) {
    return null;
  }
  return {
    ...range,
    startSensors(listener) {
      const subscriptions = [
        sensors.onIlluminance(({ lux }) => listener.onIlluminance(lux)),
        sensors.onProximity(({ distanceCm, maximumCm }) =>
          listener.onProximity(
            distanceCm < Math.min(maximumCm, MAX_COVERED_DISTANCE_CM)
          )
        ),
        sensors.onGravity(gravity => listener.onGravity(gravity)),
        sensors.onScreenChange(({ isScreenOn }) => {
          if (isScreenOn) {
            sensors.startSensors();
          }
          listener.onScreenChange(isScreenOn);
        }),
      ];
      sensors.startSensors();
      return () => {
        sensors.stopSensors();
        subscriptions.forEach(subscription => subscription.remove());
      };
    },
  };
}
