// The report of every signal type.
import type { SignalType } from '@wavetrail/shared';

import { getRecordedSignalType, type Survey } from '../../../models/survey';
import { CELLULAR_REPORT } from './cellularReport';
import { LIGHT_REPORT } from './lightReport';
import { BLE_REPORT, WIFI_REPORT } from './scanReports';
import type { SignalReport } from './SignalReport';
import { SOUND_REPORT } from './soundReport';

const SIGNAL_REPORTS: Record<SignalType, SignalReport> = {
  cellular: CELLULAR_REPORT,
  wifi: WIFI_REPORT,
  ble: BLE_REPORT,
  sound: SOUND_REPORT,
  light: LIGHT_REPORT,
};

export function getSignalReport({ signalType }: Survey): SignalReport {
  return SIGNAL_REPORTS[getRecordedSignalType(signalType)];
}
