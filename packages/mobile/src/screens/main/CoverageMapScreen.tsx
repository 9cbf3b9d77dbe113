// Map: the heatmap, under a sheet that chooses, explains and summarises it.
import { useRoute, type RouteProp } from '@react-navigation/native';
import type { Coordinate } from '@wavetrail/shared';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/common/Button';
import { CoverageControls } from '../../components/heatmap/CoverageControls';
import { CoverageDetails } from '../../components/heatmap/CoverageDetails';
import { CoverageHoleCard } from '../../components/heatmap/CoverageHoleCard';
import { CoverageOverlay } from '../../components/heatmap/CoverageOverlay';
import { HeatCellCard } from '../../components/heatmap/HeatCellCard';
import { HeatCellSources } from '../../components/heatmap/HeatCellSources';
import { HeatMapView } from '../../components/heatmap/HeatMapView';
import { SurveyButton } from '../../components/heatmap/SurveyButton';
import {
  MapSheetLayout,
  type MapSheetControls,
  type SheetPosition,
} from '../../components/map/MapSheetLayout';
import { useLegendSheetHeight } from '../../components/map/useLegendSheetHeight';
import { useDesignTokens } from '../../context/DesignTokensContext';
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import { useCoverageCamera } from '../../hooks/heatmap/useCoverageCamera';
import { useHeatmap } from '../../hooks/heatmap/useHeatmap';
import { useHeatSelection } from '../../hooks/heatmap/useHeatSelection';
import { useMapCard } from '../../hooks/heatmap/useMapCard';
import { useViewSummary } from '../../hooks/heatmap/useViewSummary';
import type { TabParamList } from '../../navigation/routes';
import type { MapViewport } from '../../platform/MapCanvas';
import {
  getCoverageHoleBounds,
  type CoverageHole,
} from '../../services/heatmap/coverageHoles';
import { SPACING } from '../../theme/layout';

const LAYER_SWITCHER_HEIGHT_PT = 52;

export function CoverageMapScreen(): ReactElement {
  const { colors } = useDesignTokens();
  const legendSheetHeightPt = useLegendSheetHeight();
  const isShortWindow = useIsShortWindow();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<MapSheetControls>(null);
  const [sheetPosition, setSheetPosition] = useState<SheetPosition>('resting');
  const isExpanded = sheetPosition === 'expanded';

  const selection = useHeatSelection();
  const { layer, filter } = selection;
  const { params } = useRoute<RouteProp<TabParamList, 'Map'>>();
  const camera = useCoverageCamera(selection, params);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { heatmap, classifier, errorMessage } = useHeatmap(
    layer,
    filter,
    selection.view,
    // Loading the overview that precedes the first view would only delay it.
    camera.hasOpened ? viewport : null
  );
  const summary = useViewSummary(selection, heatmap);
  const view = { selection, classifier, heatmap, summary };
  const { selectedCell, selectedHole, closeCard, ...card } = useMapCard(
    selection,
    heatmap
  );

  // Uncovers the area that another screen has asked for.
  useEffect(() => {
    if (params) {
      closeCard();
      sheetRef.current?.collapseSheet();
    }
  }, [params, closeCard]);

  function showHeatCell(coordinate: Coordinate): void {
    if (card.selectHeatCell(coordinate) && sheetPosition === 'lowered') {
      // The rising sheet could cover the heat cell.
      camera.moveCamera({ center: coordinate });
      sheetRef.current?.collapseSheet();
    }
  }

  function showHole(hole: CoverageHole): void {
    card.selectHole(hole);
    camera.moveCamera({ bounds: getCoverageHoleBounds(hole) });
    sheetRef.current?.collapseSheet();
  }

  function renderMap(
    bottomInsetPt: number,
    sheetButton: ReactElement
  ): ReactElement {
    return (
      <>
        <HeatMapView
          heatResult={heatmap}
          classifier={classifier}
          followCamera={camera}
          viewport={viewport}
          topInsetPt={
            insets.top +
            (selection.availableLayers.length > 1
              ? LAYER_SWITCHER_HEIGHT_PT
              : 0)
          }
          selectedHeatCell={card.outlinedHeatCell}
          selectedHole={selectedHole}
          bottomInsetPt={bottomInsetPt}
          onViewportChange={setViewport}
          onPress={showHeatCell}
        />
        <CoverageOverlay
          selection={selection}
          camera={camera}
          heatmap={heatmap}
          errorMessage={errorMessage}
          bottomInsetPt={bottomInsetPt}
          sheetButton={sheetButton}
        />
      </>
    );
  }

  function renderSummary(): ReactElement {
    if (selectedCell) {
      return (
        <HeatCellCard
          {...selectedCell}
          classifier={classifier}
          onClose={closeCard}
        />
      );
    }
    if (selectedHole) {
      return (
        <CoverageHoleCard
          hole={selectedHole}
          personalFilter={layer === 'personal' ? filter : undefined}
          onClose={closeCard}
        />
      );
    }
    return (
      <CoverageControls
        {...view}
        onShowDetails={() => sheetRef.current?.expandSheet()}
      />
    );
  }

  function renderDetails(): ReactNode {
    return selectedCell ? (
      isExpanded && heatmap && <HeatCellSources {...selectedCell} />
    ) : (
      <CoverageDetails
        {...view}
        isExpanded={isExpanded}
        onHolePress={showHole}
      />
    );
  }

  return (
    <>
      <MapSheetLayout
        ref={sheetRef}
        topInsetPt={insets.top}
        loweredHeightPt={legendSheetHeightPt}
        renderMap={renderMap}
        summary={renderSummary()}
        onPositionChange={setSheetPosition}
      >
        {renderDetails()}
      </MapSheetLayout>
      <View
        style={[
          styles.action,
          isShortWindow && styles.compactAction,
          {
            backgroundColor: colors.background,
            borderColor: isExpanded ? colors.border : colors.background,
          },
        ]}
      >
        {selectedCell && !isExpanded ? (
          <Button
            label="More about this square"
            variant="secondary"
            onPress={() => sheetRef.current?.expandSheet()}
          />
        ) : (
          <SurveyButton signalType={selection.signalType} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: {
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.s,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  compactAction: { paddingVertical: 3 },
});
