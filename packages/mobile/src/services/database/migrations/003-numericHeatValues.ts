// Changes the value columns of heatAggregates from REAL to NUMERIC, which keeps
// whole values as integers. SQLite writes those to JSON much faster than floats.

export const NUMERIC_HEAT_VALUES: string[] = [
  // SQLite cannot change a column's type, so the table is copied.
  `CREATE TABLE numericHeatAggregates (
    signalType TEXT NOT NULL,
    zoomLevel INTEGER NOT NULL,
    gridRow INTEGER NOT NULL,
    gridColumn INTEGER NOT NULL,
    carrier TEXT NOT NULL,
    networkType TEXT NOT NULL,
    daylightPeriod TEXT NOT NULL,
    metric TEXT NOT NULL,
    valueSum NUMERIC NOT NULL,
    valueCount INTEGER NOT NULL,
    minValue NUMERIC,
    maxValue NUMERIC,
    sampleCount INTEGER NOT NULL,
    lastMeasuredAt INTEGER,
    PRIMARY KEY (
      signalType, zoomLevel, gridRow, gridColumn,
      carrier, networkType, daylightPeriod, metric
    )
  ) WITHOUT ROWID`,
  'INSERT INTO numericHeatAggregates SELECT * FROM heatAggregates',
  'DROP TABLE heatAggregates',
  'ALTER TABLE numericHeatAggregates RENAME TO heatAggregates',
];
