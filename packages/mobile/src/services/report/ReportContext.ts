// What every report needs besides its data.
import type { Platform } from '../../platform/Platform';
import type { CarrierNameGetter } from '../../signals/cellular/carrierName';
import type { UnitFormatter } from '../../signals/unitFormatter';

export interface ReportContext {
  platform: Platform;
  /** Aborted when the user cancels the report. */
  signal: AbortSignal;
  formatter: UnitFormatter;
  getCarrierName: CarrierNameGetter;
}
