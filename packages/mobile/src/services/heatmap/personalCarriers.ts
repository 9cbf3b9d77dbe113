// The carriers of the readings on this phone.
import {
  CarrierDirectory,
  getCarrierCode,
  type CarrierReport,
  type NetworkType,
} from '@wavetrail/shared';
import { groups, sort, sum } from 'd3-array';

import type { CellDetail } from '../../models/cellDetail';
import type { SqlConnection } from '../../platform/Storage';
import { getNetworkType, SIGNAL_TYPE_KEYS } from './heatKeys';
import { AGGREGATED_READING_KEY, buildSampleSelection } from './heatSamples';

interface StoredCarrierReport extends CarrierReport {
  carrierKey: number;
  networkType: NetworkType | null;
}

export interface PersonalCarriers {
  /** One for each carrierKey and network type. */
  reports: StoredCarrierReport[];
  directory: CarrierDirectory;
}

export interface CarrierSummary {
  name: string;
  sampleCount: number;
  noServiceCount: number;
}

type ReportRow = Pick<CellDetail, 'mcc' | 'mnc' | 'carrier'> &
  Record<'carrierKey' | 'networkTypeKey' | 'sampleCount', number>;

const REPORT_QUERY = `
  SELECT carrierKey, mcc, mnc, carrier, networkTypeKey,
    sum(sampleCount) AS sampleCount
  FROM (
    SELECT carrierKey, networkTypeKey, sampleCount FROM heatAggregates
    WHERE signalTypeKey = ${SIGNAL_TYPE_KEYS.cellular} AND zoomLevel = 0
    UNION ALL
    SELECT carrierKey, networkTypeKey, 1 FROM (
      ${buildSampleSelection(0, ['value'], `readingKey > ${AGGREGATED_READING_KEY}`)}
    )
  ) CROSS JOIN reportedCarriers USING (carrierKey)
  GROUP BY carrierKey, networkTypeKey`;

function parseReport(row: ReportRow): StoredCarrierReport {
  const networkType = getNetworkType(row.networkTypeKey);
  return {
    carrierKey: row.carrierKey,
    code: getCarrierCode(row),
    name: row.carrier,
    networkType,
    isInService: networkType !== 'none',
    sampleCount: row.sampleCount,
  };
}

export async function queryPersonalCarriers(
  connection: SqlConnection
): Promise<PersonalCarriers> {
  const rows = await connection.execute<ReportRow>(REPORT_QUERY);
  const reports = rows.map(parseReport);
  return { reports, directory: new CarrierDirectory(reports) };
}

/** Sorted by name. Samples with neither a code nor a name are left out. */
export function summarizeCarriers({
  reports,
  directory,
}: PersonalCarriers): CarrierSummary[] {
  const summaries = groups(reports, report => directory.getName(report) ?? '')
    .filter(([name]) => name !== '')
    .map(([name, sameCarrier]) => ({
      name,
      sampleCount: sum(sameCarrier, report => report.sampleCount),
      noServiceCount: sum(sameCarrier, report =>
        report.isInService ? 0 : report.sampleCount
      ),
    }));
  return sort(summaries, summary => summary.name);
}

export async function listCarriers(
  connection: SqlConnection
): Promise<CarrierSummary[]> {
  return summarizeCarriers(await queryPersonalCarriers(connection));
}
