// The cellular parts of the shared screens.
import { DistributionSection } from '../analysis/DistributionSection';
import type { SignalViews } from '../signal/SignalViews';
import { CellularHeadline } from './CellularHeadline';
import { CellularHeatFilters } from './CellularHeatFilters';
import { CellularSections } from './CellularSections';
import { LiveCellSection } from './LiveCellSection';
import { ReplayCellDetails } from './ReplayCellDetails';

export const CELLULAR_VIEWS: SignalViews = {
  LiveHeadline: CellularHeadline,
  LiveSourceSection: LiveCellSection,
  ReplayDetails: ReplayCellDetails,
  SurveyValueSections: DistributionSection,
  SurveySourceSections: CellularSections,
  HeatFilters: CellularHeatFilters,
};
