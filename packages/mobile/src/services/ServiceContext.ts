// The dependencies that every service shares.
import { createNanoEvents, type Emitter } from 'nanoevents';

import type { Reading } from '../models/reading';
import type { Platform } from '../platform/Platform';
import {
  createMigrationStore,
  type MigrationStore,
} from '../stores/migrationStore';
import {
  createSettingsStore,
  type SettingsStore,
} from '../stores/settingsStore';
import {
  createSimRegistrationStore,
  type SimRegistrationStore,
} from '../stores/simRegistrationStore';
import { createTargetStore, type TargetStore } from '../stores/targetStore';
import { Database } from './database/Database';
import { aggregateBacklog } from './heatmap/heatAggregates';

/** Each event is emitted after its change has been committed. */
export interface DataEvents {
  /** A survey or background logging added `reading` to the heatmap. */
  readingSaved(reading: Reading): void;
  /** A survey or one of its point measurements was added, edited or deleted. */
  surveysChanged(): void;
  /** Any cell of any layer may have changed, as after an import or upload. */
  heatChanged(): void;
}

export interface ServiceContext {
  platform: Platform;
  database: Database;
  events: Emitter<DataEvents>;
  migrationStore: MigrationStore;
  settingsStore: SettingsStore;
  simRegistrationStore: SimRegistrationStore;
  targetStore: TargetStore;
}

export function createServiceContext(platform: Platform): ServiceContext {
  const migrationStore = createMigrationStore();
  return {
    platform,
    database: new Database(platform.openDatabase, connection =>
      aggregateBacklog(connection, fraction =>
        migrationStore.setState({ fraction })
      )
    ),
    events: createNanoEvents<DataEvents>(),
    migrationStore,
    settingsStore: createSettingsStore(platform.keyValueStore),
    simRegistrationStore: createSimRegistrationStore(platform.keyValueStore),
    targetStore: createTargetStore(platform.keyValueStore),
  };
}
