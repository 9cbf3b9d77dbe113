// The components of every signal type.
import type { SignalType } from '@wavetrail/shared';

import { CELLULAR_VIEWS } from './cellular/cellularViews';
import { LIGHT_VIEWS } from './light/lightViews';
import { BLE_VIEWS, WIFI_VIEWS } from './scan/scanViews';
import type { SignalViews } from './signal/SignalViews';
import { SOUND_VIEWS } from './sound/soundViews';

export const SIGNAL_VIEWS: Record<SignalType, SignalViews> = {
  cellular: CELLULAR_VIEWS,
  wifi: WIFI_VIEWS,
  ble: BLE_VIEWS,
  sound: SOUND_VIEWS,
  light: LIGHT_VIEWS,
};
