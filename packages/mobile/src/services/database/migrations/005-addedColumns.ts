// The columns and tables that version 1.1 adds.

export const ADDED_COLUMNS: string[] = [
  // A JSON array with the circle of each exclusion zone that was deleted or
  // changed while the upload was queued. They still apply to it.
  `ALTER TABLE uploadQueue ADD COLUMN formerZones TEXT NOT NULL DEFAULT '[]'`,
];
