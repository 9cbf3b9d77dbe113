// The file formats that import reads. The first whose header matches is used.
import type { ImportFormat } from '../ImportFormat';
import { G_NET_TRACK_FORMAT } from './gNetTrack/gNetTrackFormat';
import { NETWORK_SURVEY_CELLULAR_FORMAT } from './networkSurvey/cellularFormat';
import {
  NETWORK_SURVEY_BLUETOOTH_FORMAT,
  NETWORK_SURVEY_WIFI_FORMAT,
} from './networkSurvey/scanFormats';
import { TOWER_COLLECTOR_FORMAT } from './towerCollectorFormat';
import { WAVETRAIL_FORMAT } from './wavetrail/wavetrailFormat';
import { WIGLE_FORMAT } from './wigleFormat';

export const IMPORT_FORMATS: ImportFormat[] = [
  WAVETRAIL_FORMAT,
  G_NET_TRACK_FORMAT,
  NETWORK_SURVEY_CELLULAR_FORMAT,
  NETWORK_SURVEY_WIFI_FORMAT,
  NETWORK_SURVEY_BLUETOOTH_FORMAT,
  TOWER_COLLECTOR_FORMAT,
  WIGLE_FORMAT,
];
