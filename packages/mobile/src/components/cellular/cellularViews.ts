// The cellular parts of the shared screens.
import { ValueSections } from '../analysis/ValueSections';
import type { SignalViews } from '../signal/SignalViews';
import { CellularHeadline } from './CellularHeadline';
import { CellularHeatFilters } from './CellularHeatFilters';
import { CellularSections } from './CellularSections';
import { LiveCellSection } from './LiveCellSection';

export const CELLULAR_VIEWS: SignalViews = {
  LiveHeadline: CellularHeadline,
  LiveSourceSection: LiveCellSection,
  SurveyValueSections: ValueSections,
  SurveySourceSections: CellularSections,
  HeatFilters: CellularHeatFilters,
};
