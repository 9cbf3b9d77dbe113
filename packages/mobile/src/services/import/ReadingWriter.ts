// Stores the readings of one imported survey, so that the survey shows exactly
// what its file holds and the heatmap counts each reading once. A reading that
// the phone already has is linked if it is unchanged, or else stored as a copy.
import { group, rollup } from 'd3-array';
import { v7 as createUuid } from 'uuid';

import { isScan, type Reading } from '../../models/reading';
import { insertReadings, linkReadings } from '../archive/readingWrites';
import { createRadioDetailRows } from '../database/readingRows';
import type { Transaction } from '../database/transaction';
import { assertWithinLimit } from '../surveyFile/limits';
import { deriveId, type ReadingIdDeriver } from './derivedIds';
import {
  addRadioDetails,
  listCandidateReadings,
  listStoredReadingIds,
  type StoredReading,
} from './importQueries';
import { hasEqualFields, matchOriginals } from './readingIdentity';

export interface DuplicateCounts {
  /** Rows, other than those of scans, that equal an earlier row. */
  repeatedRowCount: number;
  /** Readings that the phone had before the import. */
  existingReadingCount: number;
  /** Those of them whose fields differ in the file. */
  editedReadingCount: number;
}

interface ReadingWriterOptions {
  surveyId: string;
  /** The greatest reading key before the import. */
  lastExistingKey: number;
  deriveReadingId: ReadingIdDeriver;
  /** The writer adds to these. */
  counts: DuplicateCounts;
}

/** A row for the readings table. `reading.id` is the id in the file, or ''. */
interface Insertion {
  reading: Reading;
  id: string;
  originalId?: string;
}

function assertSimultaneousReadingCount(
  insertions: Insertion[],
  candidates: StoredReading[]
): void {
  const countsByTime = rollup(
    candidates,
    stored => stored.length,
    stored => stored.reading.t
  );
  for (const { reading, originalId } of insertions) {
    if (originalId === undefined) {
      const readingCount = (countsByTime.get(reading.t) ?? 0) + 1;
      assertWithinLimit('simultaneousReadingCount', readingCount);
      countsByTime.set(reading.t, readingCount);
    }
  }
}

/** Replaces each id that is in use, with one that another phone would choose too. */
async function replaceConflictingIds(
  transaction: Transaction,
  insertions: Insertion[],
  candidates: StoredReading[]
): Promise<void> {
  const usedIds = new Set(candidates.map(({ reading }) => reading.id));
  const hasConflict = ({ id }: Insertion): boolean => {
    const isUsed = usedIds.has(id);
    usedIds.add(id);
    return isUsed;
  };
  const conflicts = insertions.filter(hasConflict);
  if (conflicts.length === 0) {
    return;
  }
  for (const conflict of conflicts) {
    conflict.id = deriveId(conflict.id, conflict.reading.value);
  }
  const replacementIds = conflicts.map(({ id }) => id);
  for (const id of await listStoredReadingIds(transaction, replacementIds)) {
    usedIds.add(id);
  }
  for (const conflict of conflicts.filter(hasConflict)) {
    conflict.id = deriveId(createUuid());
  }
}

export class ReadingWriter {
  /** The id in the file of each reading that shows another id once stored. */
  private readonly fileIdsByReadingKey = new Map<number, string>();

  constructor(private readonly options: ReadingWriterOptions) {}

  /** `rowReadings` is not empty, has one signal type, and is modified. */
  async storeRows(
    transaction: Transaction,
    rowReadings: Reading[]
  ): Promise<void> {
    const readings = this.mergeRows(rowReadings);
    const candidates = await listCandidateReadings(
      transaction,
      this.options.surveyId,
      readings[0].type,
      readings.map(reading => reading.t),
      readings.map(reading => this.getPreferredId(reading))
    );
    const newReadings = await this.mergeIntoEarlierBatches(
      transaction,
      readings,
      candidates.filter(stored => stored.isInSurvey)
    );
    const insertions = await this.linkUnchangedReadings(
      transaction,
      newReadings,
      candidates
    );
    if (insertions.length > 0) {
      assertSimultaneousReadingCount(insertions, candidates);
      await replaceConflictingIds(transaction, insertions, candidates);
      await this.storeInsertions(transaction, insertions);
    }
  }

  private getPreferredId(reading: Reading): string {
    return reading.id || this.options.deriveReadingId(reading);
  }

  /** Merges equal rows, and the rows of each scan. */
  private mergeRows(rowReadings: Reading[]): Reading[] {
    const readingsByTime = new Map<number, Reading[]>();
    return rowReadings.filter(reading => {
      const others = readingsByTime.get(reading.t) ?? [];
      const match = others.find(
        other => other.id === reading.id && hasEqualFields(other, reading)
      );
      if (!match) {
        others.push(reading);
        readingsByTime.set(reading.t, others);
      } else if (isScan(match) && isScan(reading)) {
        match.radioDetails.push(...reading.radioDetails);
      } else {
        this.options.counts.repeatedRowCount += 1;
      }
      return !match;
    });
  }

  /** Applies the rule of mergeRows across batches. Returns the other readings. */
  private async mergeIntoEarlierBatches(
    transaction: Transaction,
    readings: Reading[],
    surveyReadings: StoredReading[]
  ): Promise<Reading[]> {
    const storedByTime = group(surveyReadings, stored => stored.reading.t);
    const radioDetailRows: ReturnType<typeof createRadioDetailRows> = [];
    const newReadings = readings.filter(reading => {
      const match = storedByTime
        .get(reading.t)
        ?.find(stored => this.isRowOf(reading, stored));
      if (match && isScan(reading)) {
        radioDetailRows.push(
          ...createRadioDetailRows(reading, match.readingKey)
        );
      } else if (match) {
        this.options.counts.repeatedRowCount += 1;
      }
      return !match;
    });
    await addRadioDetails(transaction, radioDetailRows);
    return newReadings;
  }

  private isRowOf(reading: Reading, stored: StoredReading): boolean {
    const fileId =
      this.fileIdsByReadingKey.get(stored.readingKey) ?? stored.reading.id;
    return (
      (reading.id === '' || reading.id === fileId) &&
      hasEqualFields(reading, stored.reading)
    );
  }

  /** Returns the insertions for the readings that it cannot link. */
  private async linkUnchangedReadings(
    transaction: Transaction,
    readings: Reading[],
    candidates: StoredReading[]
  ): Promise<Insertion[]> {
    const { surveyId, lastExistingKey, counts } = this.options;
    const originalsByReading = matchOriginals(readings, candidates);
    const linkedKeys: number[] = [];
    const insertions: Insertion[] = [];
    for (const reading of readings) {
      const original = originalsByReading.get(reading);
      if (!original) {
        insertions.push({ reading, id: this.getPreferredId(reading) });
        continue;
      }
      const { readingKey, reading: stored } = original;
      const isEdited = !hasEqualFields(reading, stored);
      if (readingKey <= lastExistingKey) {
        counts.existingReadingCount += 1;
        counts.editedReadingCount += Number(isEdited);
      }
      // A scan is never linked, because any later row may add a transmitter.
      if (isEdited || isScan(reading)) {
        insertions.push({ reading, id: createUuid(), originalId: stored.id });
      } else {
        linkedKeys.push(readingKey);
        this.recordFileId(readingKey, reading.id, stored.id);
      }
    }
    if (linkedKeys.length > 0) {
      await linkReadings(transaction, surveyId, linkedKeys);
    }
    return insertions;
  }

  private async storeInsertions(
    transaction: Transaction,
    insertions: Insertion[]
  ): Promise<void> {
    const readingKeys = await insertReadings(
      transaction,
      this.options.surveyId,
      insertions.map(({ reading, id, originalId }) =>
        id === reading.id ? reading : { ...reading, id, originalId }
      )
    );
    insertions.forEach(({ reading, id, originalId }, index) =>
      this.recordFileId(readingKeys[index], reading.id, originalId ?? id)
    );
  }

  private recordFileId(
    readingKey: number,
    fileId: string,
    storedId: string
  ): void {
    if (fileId !== '' && fileId !== storedId) {
      this.fileIdsByReadingKey.set(readingKey, fileId);
    }
  }
}
