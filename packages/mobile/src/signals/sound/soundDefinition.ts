// The sound signal type.
import { scaleLinear } from 'd3-scale';

import type { AmbientDefinition, MetricDisplay } from '../SignalDefinition';
import { addMeanings, createScale, STRENGTH_COLORS } from '../valueClasses';
import { SOUND_CALIBRATION } from './soundCalibration';
import { EquivalentLevelReducer, SoundSummarizer } from './SoundSummarizer';

const SOUND_SCALE = addMeanings(
  createScale(
    [45, 55, 65, 75, 85],
    ['Very quiet', 'Quiet', 'Moderate', 'Loud', 'Very loud', 'Extremely loud'],
    [...STRENGTH_COLORS].reverse(),
    false
  ),
  [
    'Quiet enough to concentrate or rest',
    'Conversation is easy',
    'As loud as a conversation',
    'You have to raise your voice',
    'You have to shout to be heard',
    'Hours of this can harm hearing',
  ]
);

export const SOUND_METRIC_DISPLAY: MetricDisplay = {
  label: 'Relative sound level',
  description:
    'A relative level from the phone’s microphone. Calibrate it in Settings to compare it with a sound level meter.',
  getScale: () => SOUND_SCALE,
  heatSymbolClasses: [],
};

export const SOUND_DEFINITION: AmbientDefinition = {
  label: 'Sound',
  noun: 'sound',
  description: 'Ambient noise level',
  metrics: ['sound'],
  defaultMetric: 'sound',
  readingStatuses: ['fresh', 'stale', 'outOfRange'],
  unusableValueLabel: 'Stale',
  coverageHoleNoun: 'loud zone',
  pointMeasurementMessage: 'Measuring. Hold still…',
  isSampleAveraged: true,
  isStaleValueContinued: true,
  usesMicrophone: true,
  hasCarriers: false,
  hasNetworkNames: false,
  hasDaylightPeriods: false,
  hasBackgroundLogging: false,
  hasCommunityLayer: false,
  targets: {
    kind: 'maximum',
    presets: [],
    defaultTarget: null,
    levelFailureLabel: 'Too loud',
  },
  liveMean: {
    label: 'Average (Leq)',
    createReducer: () => new EquivalentLevelReducer(),
  },
  hasNoSignal: () => false,
  createSummarizer: () => new SoundSummarizer(),
  sensorLabel: 'Microphone',
  gauge: {
    referenceLevels: [
      { label: 'Whisper', value: 30 },
      { label: 'Library', value: 40 },
      { label: 'Conversation', value: 60 },
      { label: 'Busy street', value: 70 },
      { label: 'Concert', value: 105 },
      { label: 'Siren', value: 120 },
    ],
    getFraction: scaleLinear([15, 130], [0, 1]).clamp(true),
  },
  calibration: SOUND_CALIBRATION,
};
