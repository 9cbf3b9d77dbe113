// The state of what is shared with a fleet or the community.

export const SHARING_SCHEMA: string[] = [
  // Cellular readings recorded while community contribution was on, until sent.
  // batchId is set before the first attempt, so that a retry repeats it.
  `CREATE TABLE communityQueue (
    readingKey INTEGER PRIMARY KEY REFERENCES readings ON DELETE CASCADE,
    batchId TEXT
  )`,
  `CREATE INDEX communityQueueByBatch ON communityQueue (batchId)
   WHERE batchId IS NOT NULL`,

  // The cursor is the last reading processed. failureMessage is set by a
  // permanent refusal. AUTOINCREMENT keeps a late response to a cancelled
  // upload from updating the upload that replaced it.
  `CREATE TABLE uploadQueue (
    uploadKey INTEGER PRIMARY KEY AUTOINCREMENT,
    surveyId TEXT NOT NULL UNIQUE REFERENCES surveys (id) ON DELETE CASCADE,
    userId TEXT NOT NULL,
    fleetId TEXT NOT NULL,
    cursorTime INTEGER NOT NULL,
    cursorReadingKey INTEGER NOT NULL DEFAULT 0,
    processedReadingCount INTEGER NOT NULL DEFAULT 0,
    sentReadingCount INTEGER NOT NULL DEFAULT 0,
    retryCount INTEGER NOT NULL DEFAULT 0,
    failureMessage TEXT
  )`,

  `CREATE TABLE exclusionZones (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    radiusM REAL NOT NULL
  )`,

  // One cached response of the fleet or community layer. layerId is a fleet's
  // id or 'community'. gridRanges and filterValues are JSON.
  `CREATE TABLE remoteHeatViewports (
    viewportKey INTEGER PRIMARY KEY,
    layerId TEXT NOT NULL,
    filterKey TEXT NOT NULL,
    zoomLevel INTEGER NOT NULL,
    gridRanges TEXT NOT NULL,
    filterValues TEXT NOT NULL,
    UNIQUE (layerId, filterKey, zoomLevel, gridRanges)
  )`,

  `CREATE TABLE remoteHeatAggregates (
    viewportKey INTEGER NOT NULL
      REFERENCES remoteHeatViewports ON DELETE CASCADE,
    gridRow INTEGER NOT NULL,
    gridColumn INTEGER NOT NULL,
    carrier TEXT,
    networkType TEXT,
    valueSum REAL NOT NULL,
    valueCount INTEGER NOT NULL,
    minValue REAL,
    maxValue REAL,
    sampleCount INTEGER NOT NULL,
    lastMeasuredAt INTEGER
  )`,
  `CREATE INDEX remoteHeatAggregatesByViewport
   ON remoteHeatAggregates (viewportKey, gridRow, gridColumn)`,
];
