// The height in points of a lowered map sheet that shows only a legend.
import { useWindowDimensions } from 'react-native';

import { HEAT_LEGEND_HEIGHT_PT } from '../heatmap/HeatLegend';
import { SHEET_HANDLE_HEIGHT_PT } from './SheetHandle';

export function useLegendSheetHeight(): number {
  const { fontScale } = useWindowDimensions();
  return (
    SHEET_HANDLE_HEIGHT_PT + HEAT_LEGEND_HEIGHT_PT * Math.max(1, fontScale)
  );
}
