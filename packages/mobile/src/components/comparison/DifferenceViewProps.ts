// What the map and the floor plan of a comparison of two surveys both take.
import type { ReactElement } from 'react';

import type { SurveyComparison } from '../../models/comparison';

export interface DifferenceViewProps {
  comparison: SurveyComparison;
  /** The keys of the locations that the sheet shows. */
  selectedKeys: Set<string>;
  bottomInsetPt: number;
  sheetButton: ReactElement;
  onSelect(locationKeys: Set<string>): void;
}
