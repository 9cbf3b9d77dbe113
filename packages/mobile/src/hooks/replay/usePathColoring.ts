// What the colours of a saved survey's path show, and the sections to draw.
import { useMemo, useState } from 'react';

import type { Survey } from '../../models/survey';
import {
  buildPathSections,
  type PathSection,
} from '../../services/analysis/pathSections';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import {
  createBandColoring,
  createServingCellColoring,
  NETWORK_COLORING,
} from '../../signals/cellular/cellularColorings';
import type { ServingCellSummary } from '../../signals/cellular/CellularSummarizer';
import { createServingCellKeyGetter } from '../../signals/cellular/servingCellKey';
import {
  createHighlightColoring,
  type PathColoring,
} from '../../signals/pathColoring';

export type PathCategory = 'servingCell' | 'band' | 'network';

export interface PathColoringState {
  /** Null while the colours show the metric's value. */
  category: PathCategory | null;
  /** While there is one, the rest of the path is dimmed. */
  highlightedCell: ServingCellSummary | undefined;
  coloring: PathColoring;
  sections: PathSection[];
  selectCategory(category: PathCategory | null): void;
  highlightCell(key: string | null): void;
}

function createColoring(
  { pathColoring, servingCells = [], handovers = [] }: SurveyAnalysis,
  category: PathCategory | null
): PathColoring {
  switch (category) {
    case 'servingCell':
      return createServingCellColoring({ servingCells, handovers });
    case 'band':
      return createBandColoring({ servingCells, handovers });
    case 'network':
      return NETWORK_COLORING;
    case null:
      return pathColoring;
  }
}

export function usePathColoring(
  survey: Survey,
  analysis: SurveyAnalysis
): PathColoringState {
  const [category, selectCategory] = useState<PathCategory | null>(null);
  const [highlightedKey, highlightCell] = useState<string | null>(null);
  // The cell can disappear with a trim, or when another SIM is shown.
  const highlightedCell = analysis.servingCells?.find(
    ({ key }) => key === highlightedKey
  );

  const path = useMemo(() => {
    const getServingCellKey = createServingCellKeyGetter();
    const coloring = highlightedCell
      ? createHighlightColoring(
          point => getServingCellKey(point) === highlightedCell.key
        )
      : createColoring(analysis, category);
    const sections =
      coloring === analysis.pathColoring
        ? analysis.pathSections
        : buildPathSections(analysis.displayPoints, coloring, survey);
    return { coloring, sections };
  }, [survey, analysis, category, highlightedCell]);

  return { ...path, category, highlightedCell, selectCategory, highlightCell };
}
