// Access to the Wavetrail API.
import type { Unsubscribe } from './Unsubscribe';

export interface Network {
  /** The API's address without a trailing slash. */
  apiBaseUrl: string;
  fetch(url: string, options: RequestInit): Promise<Response>;
  /** Calls `listener` when connectivity returns after being lost. */
  addReconnectListener(listener: () => void): Unsubscribe;
}
