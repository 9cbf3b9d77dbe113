// Surveys, their readings and the personal heat aggregates. Times are epoch
// milliseconds.

export const SURVEY_SCHEMA: string[] = [
  `CREATE TABLE surveys (
    surveyKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    signalType TEXT NOT NULL,
    status TEXT NOT NULL,
    source TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    intervalSec INTEGER NOT NULL,
    readingCount INTEGER NOT NULL,
    deviceModel TEXT,
    lightCalibrationFactor REAL,
    soundCalibrationOffsetDb REAL,
    fleetUploadedAt INTEGER
  )`,

  // gridRow and gridColumn are at FINEST_ZOOM_LEVEL. The columns from carrier
  // onwards are null unless type is 'cellular'.
  `CREATE TABLE readings (
    readingKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL NOT NULL,
    speedMps REAL,
    value REAL,
    unit TEXT NOT NULL,
    readingStatus TEXT NOT NULL,
    gridRow INTEGER NOT NULL,
    gridColumn INTEGER NOT NULL,
    daylightPeriod TEXT,
    carrier TEXT,
    mcc TEXT,
    mnc TEXT,
    networkType TEXT,
    cellId TEXT,
    tac INTEGER,
    pci INTEGER,
    arfcn INTEGER,
    rsrp REAL,
    rsrq REAL,
    rssi REAL,
    sinr REAL,
    nrRsrp REAL,
    nrRsrq REAL,
    nrSinr REAL
  )`,
  'CREATE INDEX readingsByTime ON readings (type, t)',
  'CREATE INDEX readingsByGridCell ON readings (gridRow, gridColumn)',

  `CREATE TABLE radioDetails (
    readingKey INTEGER NOT NULL REFERENCES readings ON DELETE CASCADE,
    transmitterId TEXT NOT NULL,
    name TEXT,
    rssi REAL NOT NULL,
    frequencyMHz INTEGER,
    PRIMARY KEY (readingKey, transmitterId)
  ) WITHOUT ROWID`,

  // A reading is stored once and linked to each survey that holds it. The key
  // repeats the reading's time so that a survey is read in order without a sort.
  `CREATE TABLE surveyReadings (
    surveyKey INTEGER NOT NULL REFERENCES surveys,
    t INTEGER NOT NULL,
    readingKey INTEGER NOT NULL REFERENCES readings,
    PRIMARY KEY (surveyKey, t, readingKey)
  ) WITHOUT ROWID`,
  'CREATE INDEX surveyReadingsByReading ON surveyReadings (readingKey)',

  // position and measurement are JSON.
  `CREATE TABLE pointMeasurements (
    surveyId TEXT NOT NULL REFERENCES surveys (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    label TEXT NOT NULL,
    roomName TEXT,
    position TEXT NOT NULL,
    measurement TEXT NOT NULL,
    PRIMARY KEY (surveyId, id)
  )`,

  // The key keeps one cell's rows adjacent. A key column that does not apply
  // to the signal type is ''.
  `CREATE TABLE heatAggregates (
    signalType TEXT NOT NULL,
    zoomLevel INTEGER NOT NULL,
    gridRow INTEGER NOT NULL,
    gridColumn INTEGER NOT NULL,
    carrier TEXT NOT NULL,
    networkType TEXT NOT NULL,
    daylightPeriod TEXT NOT NULL,
    metric TEXT NOT NULL,
    valueSum REAL NOT NULL,
    valueCount INTEGER NOT NULL,
    minValue REAL,
    maxValue REAL,
    sampleCount INTEGER NOT NULL,
    lastMeasuredAt INTEGER,
    PRIMARY KEY (
      signalType, zoomLevel, gridRow, gridColumn,
      carrier, networkType, daylightPeriod, metric
    )
  ) WITHOUT ROWID`,
];
