// The components that a signal type supplies to the shared screens.
import type { ComponentType } from 'react';

import type { ReplayStore } from '../../hooks/replay/useReplay';
import type { SurveyPoint } from '../../models/series';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import type { HeatFilterProps } from '../heatmap/HeatFilterProps';
import type { LiveView } from '../recording/LiveView';

export interface ReplayView {
  points: SurveyPoint[];
  replayStore: ReplayStore;
}

export interface SignalViews {
  /** Live Survey's headline card, above the chart. */
  LiveHeadline: ComponentType<LiveView>;
  /** The lowered sheet while recording, if its value updates between samples. */
  LoweredHeadline?: ComponentType;
  /** The headline card indoors, if it shows more than the value. */
  IndoorHeadline?: ComponentType<LiveView>;
  /** Live Survey, before the statistics. Its first row shows at rest. */
  LiveList?: ComponentType<LiveView>;
  /** Live Survey, after the point measurements. */
  LiveSourceSection?: ComponentType<LiveView>;
  /** Survey Detail, under the replay: more about the reading at its time. */
  ReplayDetails?: ComponentType<ReplayView>;
  /** Survey Detail: the statistics of the readings. */
  SurveyValueSections: ComponentType<SurveySectionsProps>;
  /** Survey Detail of a survey with readings: its cells or transmitters. */
  SurveySourceSections?: ComponentType<SurveySectionsProps>;
  /** The Map's chips, before the period. */
  HeatFilters?: ComponentType<HeatFilterProps>;
}
