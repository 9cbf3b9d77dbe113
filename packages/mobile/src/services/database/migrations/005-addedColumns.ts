// The columns and tables that version 1.1 adds.

export const ADDED_COLUMNS: string[] = [
  // A JSON array with the circle of each exclusion zone that was deleted or
  // changed while the upload was queued. They still apply to it.
  `ALTER TABLE uploadQueue ADD COLUMN formerZones TEXT NOT NULL DEFAULT '[]'`,
  // Set on a copy: an imported version of the reading that has this id. A copy
  // shows in its survey under that id, and is left out of the heatmap.
  'ALTER TABLE readings ADD COLUMN originalId TEXT',
  `CREATE INDEX readingsByOriginal ON readings (originalId)
   WHERE originalId IS NOT NULL`,
  // 0 if all samples of a cached breakdown entry were stale.
  `ALTER TABLE remoteHeatAggregates
   ADD COLUMN hasFreshSamples INTEGER NOT NULL DEFAULT 1`,
  // Fields of CellDetail. neighborCells is a JSON array of NeighborTuple, or
  // null if there are none.
  'ALTER TABLE readings ADD COLUMN nrPci INTEGER',
  'ALTER TABLE readings ADD COLUMN nrArfcn INTEGER',
  'ALTER TABLE readings ADD COLUMN nrBandHint INTEGER',
  'ALTER TABLE readings ADD COLUMN bandHint INTEGER',
  'ALTER TABLE readings ADD COLUMN simSlot INTEGER',
  'ALTER TABLE readings ADD COLUMN neighborCells TEXT',
  `ALTER TABLE surveys ADD COLUMN note TEXT NOT NULL DEFAULT ''`,
  // These five are JSON. migrateLegacyTargets fills a routeTarget that is NULL.
  'ALTER TABLE surveys ADD COLUMN routeTarget TEXT',
  `ALTER TABLE surveys ADD COLUMN roomTargets TEXT NOT NULL DEFAULT '[]'`,
  `ALTER TABLE surveys ADD COLUMN pauses TEXT NOT NULL DEFAULT 'null'`,
  `ALTER TABLE surveys ADD COLUMN followedSource TEXT NOT NULL DEFAULT 'null'`,
  `ALTER TABLE surveys ADD COLUMN importNotes TEXT NOT NULL DEFAULT '[]'`,
  // A cache of SurveyPreview as JSON, which is null while it is being derived.
  // Adding or removing a reading updates its survey, and so fires a trigger too.
  `CREATE TABLE surveyPreviews (
    surveyId TEXT PRIMARY KEY REFERENCES surveys (id) ON DELETE CASCADE,
    preview TEXT
  )`,
  `CREATE TRIGGER clearPreviewOnSurveyUpdate AFTER UPDATE ON surveys
   BEGIN DELETE FROM surveyPreviews WHERE surveyId = new.id; END`,
  `CREATE TRIGGER clearPreviewOnPointInsert AFTER INSERT ON pointMeasurements
   BEGIN DELETE FROM surveyPreviews WHERE surveyId = new.surveyId; END`,
  `CREATE TRIGGER clearPreviewOnPointUpdate AFTER UPDATE ON pointMeasurements
   BEGIN DELETE FROM surveyPreviews WHERE surveyId = new.surveyId; END`,
  `CREATE TRIGGER clearPreviewOnPointDelete AFTER DELETE ON pointMeasurements
   BEGIN DELETE FROM surveyPreviews WHERE surveyId = old.surveyId; END`,
  // Both are JSON, and null outdoors.
  `ALTER TABLE surveys ADD COLUMN floorPlan TEXT NOT NULL DEFAULT 'null'`,
  `ALTER TABLE pointMeasurements
   ADD COLUMN planPosition TEXT NOT NULL DEFAULT 'null'`,
];
