// What every part of the Map's sheet is given.
import type { HeatSelection } from '../../hooks/heatmap/useHeatSelection';
import type { ViewSummary } from '../../services/heatmap/HeatAnalyzer';
import type { HeatClassifier } from '../../services/heatmap/heatClassifier';
import type { Heatmap } from '../../stores/heatmapStore';

export interface CoverageView {
  selection: HeatSelection;
  classifier: HeatClassifier;
  /** Null while loading, as is `summary`. */
  heatmap: Heatmap | null;
  summary: ViewSummary | null;
}
