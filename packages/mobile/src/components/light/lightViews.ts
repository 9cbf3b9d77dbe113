// The light parts of the shared screens.
import type { SignalViews } from '../signal/SignalViews';
import { LightHeadline } from './LightHeadline';
import { LightHeatFilters } from './LightHeatFilters';
import { LightMeterValue, LoweredLightMeter } from './LightMeter';
import { LightSections } from './LightSections';

export const LIGHT_VIEWS: SignalViews = {
  LiveHeadline: LightHeadline,
  LoweredHeadline: LoweredLightMeter,
  IndoorHeadline: LightMeterValue,
  SurveyValueSections: LightSections,
  HeatFilters: LightHeatFilters,
};
