// The definition of every signal type and the display of every metric.
import {
  METRIC_DEFINITIONS,
  type DaylightPeriod,
  type Metric,
  type SignalType,
} from '@wavetrail/shared';

import {
  getRecordedSignalType,
  type Survey,
  type SurveyType,
} from '../models/survey';
import { BLE_DEFINITION, BLE_METRIC_DISPLAY } from './ble/bleDefinition';
import { CELLULAR_DEFINITION } from './cellular/cellularDefinition';
import { CELLULAR_METRIC_DISPLAYS } from './cellular/cellularMetrics';
import {
  LIGHT_DEFINITION,
  LIGHT_METRIC_DISPLAY,
} from './light/lightDefinition';
import type { MetricDisplay, SignalDefinition } from './SignalDefinition';
import {
  SOUND_DEFINITION,
  SOUND_METRIC_DISPLAY,
} from './sound/soundDefinition';
import type { ValueScale } from './valueClasses';
import { WIFI_DEFINITION, WIFI_METRIC_DISPLAY } from './wifi/wifiDefinition';

export const SIGNAL_DEFINITIONS = {
  cellular: CELLULAR_DEFINITION,
  wifi: WIFI_DEFINITION,
  ble: BLE_DEFINITION,
  sound: SOUND_DEFINITION,
  light: LIGHT_DEFINITION,
} satisfies Record<SignalType, SignalDefinition>;

export const METRIC_DISPLAYS: Record<Metric, MetricDisplay> = {
  ...CELLULAR_METRIC_DISPLAYS,
  wifi: WIFI_METRIC_DISPLAY,
  ble: BLE_METRIC_DISPLAY,
  sound: SOUND_METRIC_DISPLAY,
  light: LIGHT_METRIC_DISPLAY,
};

export function getDefinitionOfSurvey({
  signalType,
}: Pick<Survey, 'signalType'>): SignalDefinition {
  return SIGNAL_DEFINITIONS[getRecordedSignalType(signalType)];
}

/** Returns the definition of the signal type that `metric` belongs to. */
export function getDefinitionOfMetric(metric: Metric): SignalDefinition {
  return SIGNAL_DEFINITIONS[METRIC_DEFINITIONS[metric].signalType];
}

/** True if the survey's type has an AmbientDefinition. */
export function isAmbientSurvey(survey: Pick<Survey, 'signalType'>): boolean {
  return 'sensorLabel' in getDefinitionOfSurvey(survey);
}

export function getSurveyTypeLabel(surveyType: SurveyType): string {
  return surveyType === 'background'
    ? 'Background'
    : SIGNAL_DEFINITIONS[surveyType].label;
}

export function getValueScale(
  metric: Metric,
  daylightPeriod: DaylightPeriod | null = null
): ValueScale {
  return METRIC_DISPLAYS[metric].getScale(daylightPeriod);
}
