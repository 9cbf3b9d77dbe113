// Runs a sensor that allows one listener for as long as it has any subscriber.
import type { Unsubscribe } from '../../../platform/Unsubscribe';

export class SharedSensor<Event> {
  private readonly listeners = new Set<(event: Event) => void>();
  private stopSensor: Unsubscribe | null = null;

  constructor(private readonly startSensor: () => Unsubscribe) {}

  addListener(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    this.stopSensor ??= this.startSensor();
    return () => {
      this.listeners.delete(listener);
      if (!this.hasListeners()) {
        this.stopSensor?.();
        this.stopSensor = null;
      }
    };
  }

  hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  emitEvent(event: Event): void {
    this.listeners.forEach(listener => listener(event));
  }
}
