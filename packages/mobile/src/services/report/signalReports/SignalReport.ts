// What differs between the reports of the signal types.
import type { Metric } from '@wavetrail/shared';

import type { ReportSection } from '../document/layout';
import type { SimReport } from '../survey/SimReport';
import type { ValueSummary } from '../survey/valueSections';

export interface SignalReport {
  /** Explains `metric` to a reader who does not know the app. */
  describeMeasurement(metric: Metric): string;
  /** What a survey of this type does not show. */
  limitations: string;
  /** Names what was measured, such as the carrier. */
  describeSubject?(report: SimReport): string;
  /** Returns null if nothing has a value. */
  summarizeValues(report: SimReport): ValueSummary | null;
  /** For a target with several limits. It comes first in the evidence. */
  createRequirementSection?(report: SimReport): ReportSection | null;
  listDetailSections(report: SimReport): (ReportSection | null)[];
}
