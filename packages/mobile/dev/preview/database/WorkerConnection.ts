// A connection to the SQLite database that sqliteWorker.ts holds.
import type { SqlConnection, SqlValue } from '../../../src/platform/Storage';

export interface SqlRequest {
  sql: string;
  parameters: SqlValue[];
}

export type SqlResponse = { rows: unknown[] } | { errorMessage: string };

/** Unlike a nested setTimeout, a message has no minimum delay. */
function waitForNextTask(): Promise<void> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export class WorkerConnection implements SqlConnection {
  private readonly worker = new Worker(
    new URL('./sqliteWorker.ts', import.meta.url),
    { type: 'module' }
  );
  /** The worker responds in the order of the requests. */
  private readonly responseHandlers: ((response: SqlResponse) => void)[] = [];
  private lastResponse: Promise<SqlResponse> | null = null;

  constructor() {
    this.worker.onmessage = ({ data }) => this.responseHandlers.shift()?.(data);
  }

  async execute<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    this.worker.postMessage({ sql, parameters } satisfies SqlRequest);
    this.lastResponse = new Promise(resolve =>
      this.responseHandlers.push(resolve)
    );
    const response = await this.lastResponse;
    if ('errorMessage' in response) {
      throw new Error(response.errorMessage);
    }
    return response.rows as Row[];
  }

  /** Resolves when no statement is running or about to follow from one. */
  async waitUntilIdle(): Promise<void> {
    do {
      await this.lastResponse;
      await waitForNextTask();
    } while (this.responseHandlers.length > 0);
  }
}
