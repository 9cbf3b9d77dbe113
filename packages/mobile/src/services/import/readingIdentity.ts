// When two rows of a file are one reading, and when a row is a version of a
// reading that the phone already has. An imported id is '' if the row has none.
import { group } from 'd3-array';
import isEqual from 'fast-deep-equal';

import type { Measurement, Reading } from '../../models/reading';
import { isDerivedId } from './derivedIds';
import type { StoredReading } from './importQueries';

/** Spreadsheets round long decimals when they save. 6e-7° is under 0.1 m. */
const POSITION_TOLERANCE_DEGREES = 6e-7;
const VALUE_TOLERANCE = 6e-4;
/** Spreadsheets also cut or round times to seconds. */
const TIME_TOLERANCE_MS = 1000;

/** Returns the fields that all rows of one measurement have in common. */
export function getCommonFields(measurement: Measurement): object {
  return { ...measurement, id: null, radioDetails: null };
}

/** Compares every field except the id and a scan's transmitters. */
export function hasEqualFields(first: Reading, second: Reading): boolean {
  return isEqual(getCommonFields(first), getCommonFields(second));
}

function hasSamePosition(first: Reading, second: Reading): boolean {
  return (
    Math.abs(first.lat - second.lat) < POSITION_TOLERANCE_DEGREES &&
    Math.abs(first.lon - second.lon) < POSITION_TOLERANCE_DEGREES
  );
}

function hasSameValue(first: Reading, second: Reading): boolean {
  return first.value === null || second.value === null
    ? first.value === second.value
    : Math.abs(first.value - second.value) < VALUE_TOLERANCE;
}

function hasSameNetwork(first: Reading, second: Reading): boolean {
  if (!('cellDetail' in first && 'cellDetail' in second)) {
    return true;
  }
  return (
    first.cellDetail.carrier === second.cellDetail.carrier &&
    first.cellDetail.networkType === second.cellDetail.networkType
  );
}

/** An id at another time and another position has been reused, not edited. */
function matchesById(imported: Reading, stored: Reading): boolean {
  return (
    imported.id === stored.id &&
    imported.type === stored.type &&
    (Math.abs(imported.t - stored.t) < TIME_TOLERANCE_MS ||
      hasSamePosition(imported, stored))
  );
}

/** Two different recorded ids are two readings, however alike they are. */
function matchesByContent(imported: Reading, stored: Reading): boolean {
  return (
    [imported.id, stored.id].some(id => id === '' || isDerivedId(id)) &&
    imported.type === stored.type &&
    imported.t === stored.t &&
    hasSamePosition(imported, stored) &&
    hasSameValue(imported, stored) &&
    hasSameNetwork(imported, stored)
  );
}

function matchesExactly(imported: Reading, stored: Reading): boolean {
  return matchesByContent(imported, stored) && hasEqualFields(imported, stored);
}

/**
 * Maps each of `readings` that is a version of one of `candidates` to it. Two
 * readings of one survey never get the same original, so both are counted.
 */
export function matchOriginals(
  readings: Reading[],
  candidates: StoredReading[]
): Map<Reading, StoredReading> {
  const originalsByReading = new Map<Reading, StoredReading>();
  const matchedIds = new Set(
    candidates.flatMap(stored => (stored.isInSurvey ? stored.reading.id : []))
  );

  function applyRule(key: 'id' | 't', isMatch: typeof matchesById): void {
    const candidatesByKey = group(candidates, stored => stored.reading[key]);
    for (const reading of readings) {
      const original = candidatesByKey
        .get(reading[key])
        ?.find(
          stored =>
            !matchedIds.has(stored.reading.id) &&
            isMatch(reading, stored.reading)
        );
      if (original && !originalsByReading.has(reading)) {
        originalsByReading.set(reading, original);
        matchedIds.add(original.reading.id);
      }
    }
  }

  if (candidates.length > 0) {
    // The strictest rule is first, so that a looser one cannot take its match.
    applyRule('id', matchesById);
    applyRule('t', matchesExactly);
    applyRule('t', matchesByContent);
  }
  return originalsByReading;
}
