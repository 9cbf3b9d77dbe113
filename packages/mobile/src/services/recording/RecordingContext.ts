// The dependencies that surveys, background logging and calibration share.
import type { LiveSurveyStore } from '../../stores/liveSurveyStore';
import type { SurveyArchive } from '../archive/SurveyArchive';
import type { FloorPlanEditor } from '../floorPlan/FloorPlanEditor';
import type { ServiceContext } from '../ServiceContext';
import type { AvailabilityMonitor } from './availability/AvailabilityMonitor';
import type { LocationTracker } from './location/LocationTracker';
import type { SamplerFactory } from './sampling/createSamplerFactory';

export interface RecordingContext extends ServiceContext {
  surveyArchive: SurveyArchive;
  floorPlanEditor: FloorPlanEditor;
  availabilityMonitor: AvailabilityMonitor;
  locationTracker: LocationTracker;
  liveSurveyStore: LiveSurveyStore;
  startSampler: SamplerFactory;
}
