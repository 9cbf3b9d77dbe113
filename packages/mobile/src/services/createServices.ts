// Creates the app's services and stores on a platform, once per process.
import type { Platform } from '../platform/Platform';
import { createCarrierStore, type CarrierStore } from '../stores/carrierStore';
import { createHeatmapStore, type HeatmapStore } from '../stores/heatmapStore';
import {
  createMapSelectionStore,
  type MapSelectionStore,
} from '../stores/mapSelectionStore';
import { SurveyEvaluator } from './analysis/evaluation/SurveyEvaluator';
import { SurveyReader } from './analysis/SurveyReader';
import { SurveyArchive } from './archive/SurveyArchive';
import { SurveyPreviewLoader } from './archive/SurveyPreviewLoader';
import { SurveyComparer } from './comparison/SurveyComparer';
import {
  createServiceLifecycle,
  type ServiceLifecycle,
} from './createServiceLifecycle';
import {
  createSharingServices,
  type SharingServices,
} from './createSharingServices';
import { HeatExporter } from './export/HeatExporter';
import { PointExporter } from './export/PointExporter';
import { SurveyExporter } from './export/SurveyExporter';
import { CarrierTracker } from './heatmap/CarrierTracker';
import { HeatAnalyzer } from './heatmap/HeatAnalyzer';
import { HeatmapService } from './heatmap/HeatmapService';
import { HeatPageReader } from './heatmap/HeatPageReader';
import { SurveyImporter } from './import/SurveyImporter';
import {
  createRecordingServices,
  type RecordingServices,
} from './recording/createRecordingServices';
import { ReportExporter } from './report/ReportExporter';
import { createServiceContext, type ServiceContext } from './ServiceContext';

export interface Services
  extends ServiceContext, RecordingServices, SharingServices, ServiceLifecycle {
  surveyArchive: SurveyArchive;
  surveyReader: SurveyReader;
  surveyEvaluator: SurveyEvaluator;
  surveyComparer: SurveyComparer;
  surveyPreviewLoader: SurveyPreviewLoader;
  surveyImporter: SurveyImporter;
  surveyExporter: SurveyExporter;
  reportExporter: ReportExporter;
  pointExporter: PointExporter;
  heatmapService: HeatmapService;
  heatAnalyzer: HeatAnalyzer;
  heatPageReader: HeatPageReader;
  heatExporter: HeatExporter;
  heatmapStore: HeatmapStore;
  carrierStore: CarrierStore;
  mapSelectionStore: MapSelectionStore;
}

export function createServices(platform: Platform): Services {
  const context = createServiceContext(platform);
  const surveyArchive = new SurveyArchive(context);
  const surveyReader = new SurveyReader(context.database);
  const surveyEvaluator = new SurveyEvaluator(context.database);
  const recording = createRecordingServices(context, surveyArchive);
  const sharing = createSharingServices(context);
  const carrierStore = createCarrierStore();
  const carrierTracker = new CarrierTracker(context, carrierStore);
  const heatmapStore = createHeatmapStore();
  const heatmapService = new HeatmapService(
    context,
    heatmapStore,
    sharing.remoteHeatSource
  );
  const heatPageReader = new HeatPageReader(
    context.database,
    heatmapService,
    sharing.remoteHeatSource
  );
  const surveyExporter = new SurveyExporter(context);
  const mapSelectionStore = createMapSelectionStore(platform.keyValueStore);
  sharing.fleetStore.subscribe(({ fleet }, previous) => {
    if (fleet?.id !== previous.fleet?.id) {
      mapSelectionStore.setState({ uploadedBy: null });
    }
  });

  return {
    ...context,
    ...recording,
    ...sharing,
    surveyArchive,
    surveyReader,
    surveyEvaluator,
    surveyComparer: new SurveyComparer(
      context.database,
      surveyReader,
      carrierStore
    ),
    surveyPreviewLoader: new SurveyPreviewLoader(
      context.database,
      surveyReader,
      surveyEvaluator
    ),
    surveyImporter: new SurveyImporter(context, surveyArchive),
    surveyExporter,
    reportExporter: new ReportExporter(context, carrierStore, surveyExporter),
    pointExporter: new PointExporter(
      context.database,
      carrierStore,
      surveyExporter
    ),
    heatmapService,
    heatAnalyzer: new HeatAnalyzer(context.database, heatmapService),
    heatPageReader,
    heatExporter: new HeatExporter(context, heatPageReader, surveyExporter),
    heatmapStore,
    carrierStore,
    mapSelectionStore,
    ...createServiceLifecycle({
      context,
      recording,
      sharing,
      surveyArchive,
      carrierTracker,
      mapSelectionStore,
    }),
  };
}
