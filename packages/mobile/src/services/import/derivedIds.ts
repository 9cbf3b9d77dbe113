// Ids for files that lack them. Every phone derives the same ones, so a fleet
// counts a reading once when two members import and upload the same file.
import { v5 as createNameBasedUuid } from 'uuid';

import {
  DEFAULT_SIM_SLOT,
  getSimSlot,
  type Reading,
} from '../../models/reading';

/** Chosen at random. Changing it changes every derived id. */
const ID_NAMESPACE = '3f0b7c52-9d41-4e6a-8b1f-5a27c4e9d063';

/** The last group of a UUID, which has room for epoch milliseconds. */
const TIME_DIGIT_COUNT = 12;
const UUID_VERSION_INDEX = 14;

export function deriveId(...parts: (string | number | null)[]): string {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}

/** The app records with UUID versions 4 and 7, and derives with version 5. */
export function isDerivedId(id: string): boolean {
  return id[UUID_VERSION_INDEX] === '5';
}

function getCarrier(reading: Reading): string | null {
  return reading.type === 'cellular' ? reading.cellDetail.carrier : null;
}

/** `timeMs` defaults to the reading's time. */
export type ReadingIdDeriver = (reading: Reading, timeMs?: number) => string;

/**
 * Returns a function that derives an id from a reading's type, carrier, SIM and
 * time. SHA-1 for every row is slow under Hermes, so the time is appended to a
 * cached hash. The position is left out, because the id is uploaded.
 */
export function createReadingIdDeriver(surveyId: string): ReadingIdDeriver {
  const prefixes = new Map<string, string>();
  return (reading, timeMs = reading.t) => {
    const simSlot = getSimSlot(reading);
    // The first SIM has no suffix, so that its ids equal those of version 1.0.
    const simSuffix = simSlot === DEFAULT_SIM_SLOT ? '' : `/${simSlot}`;
    const key = `${reading.type}/${getCarrier(reading)}${simSuffix}`;
    const prefix =
      prefixes.get(key) ?? deriveId(surveyId, key).slice(0, -TIME_DIGIT_COUNT);
    prefixes.set(key, prefix);
    return (
      prefix + Math.abs(timeMs).toString(16).padStart(TIME_DIGIT_COUNT, '0')
    );
  };
}
