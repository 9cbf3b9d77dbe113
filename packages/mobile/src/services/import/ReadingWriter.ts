// Stores a batch of imported rows so that each reading exists once: a row that
// equals a stored reading links to it, and the rows of a scan become one.
import { group } from 'd3-array';
import { v4 as createUuid } from 'uuid';

import { isScan, type Reading } from '../../models/reading';
import { createRadioDetailRows } from '../database/readingRows';
import { insertReadings, linkReadings } from '../database/readingWrites';
import type { Transaction } from '../database/transaction';
import { assertWithinLimit } from '../surveyFile/limits';
import { deriveId, getCarrier } from './derivedIds';
import {
  addRadioDetails,
  findStoredReadingIds,
  listReadingsAtTimes,
  type ReadingIdentity,
} from './importQueries';

/** Spreadsheets round long decimals when they save. 6e-7° is under 0.1 m. */
const POSITION_TOLERANCE_DEGREES = 6e-7;
const VALUE_TOLERANCE = 6e-4;

interface ReadingLink {
  reading: Reading;
  readingKey: number;
}

/** Compares two readings that have the same type and time. */
function isSameReading(
  reading: Reading,
  other: Reading | ReadingIdentity
): boolean {
  const otherCarrier = 'carrier' in other ? other.carrier : getCarrier(other);
  const hasSameValue =
    reading.value === null || other.value === null
      ? reading.value === other.value
      : Math.abs(reading.value - other.value) < VALUE_TOLERANCE;
  return (
    hasSameValue &&
    getCarrier(reading) === otherCarrier &&
    Math.abs(reading.lat - other.lat) < POSITION_TOLERANCE_DEGREES &&
    Math.abs(reading.lon - other.lon) < POSITION_TOLERANCE_DEGREES
  );
}

/** Merges equal readings, and with them the transmitters of each scan. */
function mergeReadings(rowReadings: Reading[]): Reading[] {
  const readingsByTime = new Map<number, Reading[]>();
  for (const reading of rowReadings) {
    const candidates = readingsByTime.get(reading.t) ?? [];
    const match = candidates.find(other => isSameReading(reading, other));
    if (!match) {
      candidates.push(reading);
      readingsByTime.set(reading.t, candidates);
    } else if (isScan(match) && isScan(reading)) {
      match.radioDetails.push(...reading.radioDetails);
    }
  }
  return [...readingsByTime.values()].flat();
}

async function matchStoredReadings(
  transaction: Transaction,
  readings: Reading[]
): Promise<{ links: ReadingLink[]; newReadings: Reading[] }> {
  const storedByTime = group(
    await listReadingsAtTimes(
      transaction,
      readings[0].type,
      readings.map(reading => reading.t)
    ),
    stored => stored.t
  );
  const links: ReadingLink[] = [];
  const newReadings: Reading[] = [];
  for (const reading of readings) {
    const candidates = storedByTime.get(reading.t) ?? [];
    const matches = candidates.filter(stored => isSameReading(reading, stored));
    const match = matches.find(({ id }) => id === reading.id) ?? matches[0];
    if (match) {
      links.push({ reading, readingKey: match.readingKey });
    } else {
      newReadings.push(reading);
    }
  }
  for (const [t, added] of group(newReadings, reading => reading.t)) {
    const storedCount = storedByTime.get(t)?.length ?? 0;
    assertWithinLimit('simultaneousReadingCount', storedCount + added.length);
  }
  return { links, newReadings };
}

/** Returns the readings whose id is stored or is used earlier in `readings`. */
async function findIdConflicts(
  transaction: Transaction,
  readings: Reading[]
): Promise<Reading[]> {
  const usedIds = await findStoredReadingIds(
    transaction,
    readings.map(reading => reading.id)
  );
  return readings.filter(({ id }) => {
    const isUsed = usedIds.has(id);
    usedIds.add(id);
    return isUsed;
  });
}

/** Prefers a replacement that another phone would choose too. */
async function replaceConflictingIds(
  transaction: Transaction,
  readings: Reading[]
): Promise<void> {
  const conflicts = await findIdConflicts(transaction, readings);
  if (conflicts.length === 0) {
    return;
  }
  for (const reading of conflicts) {
    reading.id = deriveId(reading.id, reading.value);
  }
  for (const reading of await findIdConflicts(transaction, readings)) {
    reading.id = createUuid();
  }
}

async function storeLinks(
  transaction: Transaction,
  surveyId: string,
  links: ReadingLink[]
): Promise<void> {
  await linkReadings(
    transaction,
    surveyId,
    links.map(link => link.readingKey)
  );
  const radioDetailRows = links.flatMap(({ reading, readingKey }) =>
    createRadioDetailRows(reading, readingKey)
  );
  if (radioDetailRows.length > 0) {
    await addRadioDetails(transaction, radioDetailRows);
  }
}

/** `rowReadings` is not empty, has one signal type, and is modified. */
export async function storeReadings(
  transaction: Transaction,
  surveyId: string,
  rowReadings: Reading[]
): Promise<void> {
  const { links, newReadings } = await matchStoredReadings(
    transaction,
    mergeReadings(rowReadings)
  );
  if (links.length > 0) {
    await storeLinks(transaction, surveyId, links);
  }
  if (newReadings.length > 0) {
    await replaceConflictingIds(transaction, newReadings);
    await insertReadings(transaction, surveyId, newReadings);
  }
}
