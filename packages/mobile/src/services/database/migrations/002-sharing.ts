// The state of what is shared with a fleet or the community.

export const SHARING_SCHEMA: string[] = [
  // Cellular readings recorded while community contribution was on, until sent.
  `CREATE TABLE communityQueue (
    readingKey INTEGER PRIMARY KEY REFERENCES readings ON DELETE CASCADE,
    batchId TEXT
  )`,
];
