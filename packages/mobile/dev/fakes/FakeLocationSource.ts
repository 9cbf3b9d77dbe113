// A location source whose fixes are emitted by the caller.
import type {
  LocationFailure,
  LocationFix,
  LocationSource,
  LocationWatchOptions,
} from '../../src/platform/LocationSource';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';

interface Watch {
  options: LocationWatchOptions;
  onFix(fix: LocationFix): void;
  onFailure(failure: LocationFailure): void;
}

export class FakeLocationSource implements LocationSource {
  isSwitchedOn = true;
  watch: Watch | null = null;

  async isEnabled(): Promise<boolean> {
    return this.isSwitchedOn;
  }

  watchPosition(
    options: Watch['options'],
    onFix: Watch['onFix'],
    onFailure: Watch['onFailure']
  ): Unsubscribe {
    if (this.watch) {
      throw new Error('watchPosition was called while a watch was active.');
    }
    this.watch = { options, onFix, onFailure };
    return () => {
      this.watch = null;
    };
  }
}
