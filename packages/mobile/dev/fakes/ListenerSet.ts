// The listeners of one fake event source.
import type { Unsubscribe } from '../../src/platform/Unsubscribe';

export class ListenerSet<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  get size(): number {
    return this.listeners.size;
  }

  add(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}
