// Replaces heatAggregates with a table that has integer keys and a set of
// columns for each metric. The table starts empty: its rows derive from the
// readings, which aggregateBacklog then adds in short transactions.

export const COMPACT_HEAT_AGGREGATES: string[] = [
  'DROP TABLE heatAggregates',

  // Most readings are cellular, and their index is a third smaller without the
  // type. SQLite selects the right index for the condition `type = ?`.
  'DROP INDEX readingsByTime',
  `CREATE INDEX cellularReadingsByTime ON readings (t) WHERE type = 'cellular'`,
  `CREATE INDEX readingsByTime ON readings (type, t)
   WHERE type = 'wifi' OR type = 'ble' OR type = 'sound' OR type = 'light'`,

  // Each distinct combination of these three columns in the readings.
  `CREATE TABLE reportedCarriers (
    carrierKey INTEGER PRIMARY KEY,
    mcc TEXT NOT NULL,
    mnc TEXT NOT NULL,
    carrier TEXT NOT NULL,
    UNIQUE (mcc, mnc, carrier)
  )`,

  // The primary key keeps one heat cell's rows adjacent. A key that does not
  // apply to the signal type is 0. NUMERIC stores whole values as integers.
  `CREATE TABLE heatAggregates (
    signalTypeKey INTEGER NOT NULL,
    zoomLevel INTEGER NOT NULL,
    gridRow INTEGER NOT NULL,
    gridColumn INTEGER NOT NULL,
    carrierKey INTEGER NOT NULL,
    networkTypeKey INTEGER NOT NULL,
    daylightPeriodKey INTEGER NOT NULL,
    sampleCount INTEGER NOT NULL,
    lastMeasuredAt INTEGER,
    valueSum NUMERIC, valueCount INTEGER, valueMin NUMERIC, valueMax NUMERIC,
    rsrpSum NUMERIC, rsrpCount INTEGER, rsrpMin NUMERIC, rsrpMax NUMERIC,
    rsrqSum NUMERIC, rsrqCount INTEGER, rsrqMin NUMERIC, rsrqMax NUMERIC,
    rssiSum NUMERIC, rssiCount INTEGER, rssiMin NUMERIC, rssiMax NUMERIC,
    sinrSum NUMERIC, sinrCount INTEGER, sinrMin NUMERIC, sinrMax NUMERIC,
    PRIMARY KEY (
      signalTypeKey, zoomLevel, gridRow, gridColumn,
      carrierKey, networkTypeKey, daylightPeriodKey
    )
  ) WITHOUT ROWID`,

  // Has one row. heatAggregates holds the readings up to aggregatedReadingKey.
  // isCompactionDue is 1 while free pages may still hold deleted rows.
  `CREATE TABLE storageState (
    aggregatedReadingKey INTEGER NOT NULL,
    isCompactionDue INTEGER NOT NULL
  )`,
  'INSERT INTO storageState VALUES (0, 1)',
];
