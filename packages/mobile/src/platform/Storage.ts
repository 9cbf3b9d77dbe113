// The three stores on the phone: SQLite, settings and the keychain.

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement with positional parameters and returns its rows. */
  execute<Row = Record<string, SqlValue>>(
    sql: string,
    parameters?: SqlValue[]
  ): Promise<Row[]>;
}

/** Space that is held back, because SQLite cannot delete on a full disk. */
export interface StorageReserve {
  /** Does nothing if the space is already reserved. */
  reserveSpace(): Promise<void>;
  releaseSpace(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface SecureStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, secret: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
