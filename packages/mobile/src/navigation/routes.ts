// The app's routes and their parameters.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BoundingBox, SignalType } from '@wavetrail/shared';

import type { MapFocus } from '../hooks/heatmap/useCoverageCamera';
import type { HeatPreset } from '../hooks/heatmap/useHeatSelection';
import type { SeriesSelector } from '../models/comparison';
import type { ExclusionZone } from '../models/exclusionZone';
import type { FleetUpload } from '../models/fleetUpload';
import type { FloorPlan } from '../models/floorPlan';
import type { Survey } from '../models/survey';
import type { Target } from '../models/target';
import type { PickedPlanImage } from '../services/floorPlan/planImages';

export type TabParamList = {
  Map: MapFocus | undefined;
  Archive: undefined;
  Fleet: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  SignIn: { isNewAccount: boolean };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  StartSurvey: {
    signalType: SignalType;
    floorPlan?: FloorPlan | null;
    /** The indoor survey to measure again. */
    repeatedSurvey?: Survey;
  };
  /** Without `surveyId`, the scaled plan returns to Start Survey. */
  PlanScale: { image: PickedPlanImage; surveyId?: string };
  LiveSurvey: undefined;
  /** `timeMs` puts the replay marker on the reading of that time. */
  SurveyDetail: { surveyId: string; timeMs?: number; isJustSaved?: boolean };
  TrimSurvey: { survey: Survey };
  /** `target` is as for SurveyComparer. */
  Comparison: { selectors: SeriesSelector[]; target?: Target | null };
  /** Without `viewBounds`, only the whole layer can be exported. */
  HeatExport: {
    preset: HeatPreset;
    viewBounds?: BoundingBox;
    uploadName?: string;
  };
  FleetMembers: undefined;
  FleetUpload: { upload: FleetUpload; uploaderName: string };
  FormerUploads: undefined;
  Calibration: { signalType: 'light' | 'sound' };
  ExclusionZones: undefined;
  ExclusionZoneEditor: { exclusionZone: ExclusionZone | null };
  ChangePassword: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  // React Navigation reads this interface to type useNavigation.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
