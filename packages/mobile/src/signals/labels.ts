// The user's words for signal types, metrics and network types.
import type { DaylightPeriod, Metric, NetworkType } from '@wavetrail/shared';

import { formatCount } from '../helpers/formatNumber';
import type { Survey, SurveyType } from '../models/survey';

export const SURVEY_TYPE_LABELS: Record<SurveyType, string> = {
  cellular: 'Cellular',
  wifi: 'WiFi',
  ble: 'Bluetooth',
  sound: 'Sound',
  light: 'Light',
  background: 'Background',
};

export const METRIC_LABELS: Record<Metric, string> = {
  rsrp: 'RSRP',
  rsrq: 'RSRQ',
  rssi: 'RSSI',
  sinr: 'SINR',
  signalStrength: 'Signal strength',
  wifi: 'WiFi strength',
  ble: 'Bluetooth strength',
  sound: 'Relative sound level',
  light: 'Light level',
};

export const METRIC_DESCRIPTIONS: Record<Metric, string> = {
  rsrp: 'How strong the LTE or 5G signal from your cell is: the usual measure of coverage. Closer to zero is stronger.',
  rsrq: 'How clean the LTE or 5G signal is. It falls when the cell is busy or other cells interfere.',
  rssi: 'All the power on the channel, including noise and other cells.',
  sinr: 'How far the signal stands above noise and interference: the best guide to data speed.',
  signalStrength:
    'The strength of whichever network served the phone. 3G reads about 20 dB higher than LTE in the same place.',
  wifi: 'The received power (RSSI) of the strongest access point. Closer to zero is stronger; calls and video want about −67 dBm.',
  ble: 'The received power (RSSI) of the strongest Bluetooth device. Closer to zero is stronger, and usually nearer.',
  sound:
    'A relative level from the phone’s microphone. Calibrate it in Settings to compare it with a sound level meter.',
  light:
    'The light that falls on the front of the phone. A lit side street has about 5 lux, an office 500 and full sun over 30,000.',
};

export const NETWORK_TYPE_LABELS: Record<NetworkType, string> = {
  NR: '5G SA',
  LTE: 'LTE',
  '3G': '3G',
  '2G': '2G',
  unknown: 'Unknown',
  none: 'No service',
};

export const DAYLIGHT_PERIOD_LABELS: Record<DaylightPeriod, string> = {
  daylight: 'Daylight',
  afterDark: 'After dark',
};

export function getCarrierLabel(carrier: string | null): string {
  return carrier || 'Unknown carrier';
}

export function describeSurveySize({ readingCount }: Survey): string {
  return readingCount > 0 ? formatCount(readingCount, 'reading') : 'Spots only';
}
