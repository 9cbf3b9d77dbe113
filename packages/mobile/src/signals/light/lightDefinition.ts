// The light signal type.
import type { DaylightPeriod } from '@wavetrail/shared';
import { scaleLog } from 'd3-scale';
import { interpolatePlasma } from 'd3-scale-chromatic';

import type { AmbientDefinition, MetricDisplay } from '../SignalDefinition';
import { addMeanings, createScale, type ValueScale } from '../valueClasses';
import { LIGHT_CALIBRATION } from './lightCalibration';
import { LIGHT_TARGETS } from './lightTargets';

// Each class spans half a decade. Each period uses the whole colour ramp, so that
// 1 and 30 lx differ as clearly after dark as 1,000 and 30,000 lx in daylight.
const LIGHT_SCALES: Record<DaylightPeriod, ValueScale> = {
  afterDark: addMeanings(
    createScale(
      [1, 3, 10, 30, 100],
      [
        'Unlit',
        'Dimly lit',
        'Side street',
        'Main road',
        'Floodlit',
        'Indoor level',
      ],
      [0.14, 0.4, 0.6, 0.76, 0.88, 0.98].map(interpolatePlasma)
    ),
    [
      'Kerbs and obstacles are hard to see',
      'The path is visible; faces are not',
      'Enough to walk by and recognise faces',
      'Well lit for walking, cycling and traffic',
      'Bright enough for outdoor work',
      'Bright enough to read by',
    ]
  ),
  daylight: addMeanings(
    createScale(
      [100, 300, 1000, 3000, 10_000, 30_000],
      [
        'Dim',
        'Living room',
        'Office',
        'Overcast',
        'Shade',
        'Bright daylight',
        'Full sun',
      ],
      [0.14, 0.31, 0.46, 0.6, 0.74, 0.87, 0.98].map(interpolatePlasma)
    ),
    [
      'Too dim to read for long',
      'Enough to move about; dim for work',
      'Enough for reading and desk work',
      'Ample for any task',
      'Bright, without glare',
      'Screens get hard to read',
      'Glaring; most people want shade',
    ]
  ),
};

export const LIGHT_METRIC_DISPLAY: MetricDisplay = {
  label: 'Light level',
  description:
    'The light that falls on the front of the phone. A lit side street has about 5 lux, an office 500 and full sun over 30,000.',
  getScale: daylightPeriod => LIGHT_SCALES[daylightPeriod ?? 'daylight'],
  heatSymbolClasses: [],
};

export const LIGHT_DEFINITION: AmbientDefinition = {
  label: 'Light',
  noun: 'light',
  description: 'Street and room lighting',
  metrics: ['light'],
  defaultMetric: 'light',
  readingStatuses: ['fresh', 'stale', 'occluded', 'saturated', 'outOfRange'],
  unusableValueLabel: 'Not counted',
  coverageHoleNoun: 'dark zone',
  pointMeasurementMessage: 'Measuring. Hold still…',
  isSampleAveraged: true,
  isStaleValueContinued: false,
  usesMicrophone: false,
  hasCarriers: false,
  hasNetworkNames: false,
  hasDaylightPeriods: true,
  hasBackgroundLogging: false,
  hasCommunityLayer: false,
  targets: LIGHT_TARGETS,
  hasNoSignal: () => false,
  sensorLabel: 'Ambient light sensor',
  gauge: {
    referenceLevels: [
      { label: 'Moonlight', value: 0.25 },
      { label: 'Street lighting', value: 10 },
      { label: 'Living room', value: 100 },
      { label: 'Office', value: 500 },
      { label: 'Overcast', value: 3000 },
      { label: 'Full sun', value: 50_000 },
    ],
    getFraction: scaleLog([0.05, 150_000], [0, 1]).clamp(true),
  },
  calibration: LIGHT_CALIBRATION,
};
