// A storage reserve that occupies no space.
import type { StorageReserve } from '../../src/platform/Storage';

export class FakeStorageReserve implements StorageReserve {
  isReserved = false;

  async reserveSpace(): Promise<void> {
    this.isReserved = true;
  }

  async releaseSpace(): Promise<void> {
    this.isReserved = false;
  }
}
