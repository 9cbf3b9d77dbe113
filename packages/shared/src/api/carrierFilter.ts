// The filter values of a heat response, and the `carrier` parameter's meaning.
import {
  parseNameWithCode,
  type CarrierDirectory,
  type CarrierReport,
  type ReportedCarrier,
} from '../CarrierDirectory';
import type { HeatResult } from '../heatCells';
import { NETWORK_TYPES } from '../signalTypes';
import { MCC_MNC_PATTERN } from './heat';

/** The samples of one code, name and network type in a whole layer. */
export interface NetworkReport extends CarrierReport {
  networkType: string | null;
}

export function listFilterValues(
  directory: CarrierDirectory,
  reports: NetworkReport[]
): Omit<HeatResult, 'zoomLevel' | 'heatCells'> {
  const carriers = [
    ...new Set(reports.flatMap(report => directory.findCarrier(report) ?? [])),
  ];
  return {
    carriers: carriers.map(({ name }) => name).sort(),
    carrierCodes: Object.fromEntries(
      carriers.flatMap(({ name, code }) => (code === '' ? [] : [[name, code]]))
    ),
    networkTypes: NETWORK_TYPES.filter(networkType =>
      reports.some(report => report.networkType === networkType)
    ),
  };
}

/**
 * `parameter` is a name, a code, or both as in "Northlink (001-01)". If it
 * identifies no carrier, it matches each of that name that has no other code.
 */
export function matchesCarrierParameter(
  directory: CarrierDirectory,
  parameter: string,
  reported: ReportedCarrier
): boolean {
  const requested = MCC_MNC_PATTERN.test(parameter)
    ? { code: parameter, name: parameter }
    : parseNameWithCode(parameter);
  const requestedCarrier =
    directory.findCarrierByName(parameter) ?? directory.findCarrier(requested);
  const carrier = directory.findCarrier(reported);
  if (requestedCarrier !== null) {
    return carrier === requestedCarrier;
  }
  return (
    reported.name.toLowerCase() === requested.name.toLowerCase() &&
    (requested.code === '' || carrier?.code === '')
  );
}
