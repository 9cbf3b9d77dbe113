// An upload's own heat cells on a map, under a sheet with their summary.
import { getBoundsCenter, type BoundingBox } from '@wavetrail/shared';
import Scan from 'lucide-react-native/icons/scan';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../helpers/errors';
import { getCorners, getPaddedBounds } from '../../helpers/geometry';
import { useUploadCoverage } from '../../hooks/fleet/useUploadCoverage';
import { useHeatmap } from '../../hooks/heatmap/useHeatmap';
import type { HeatSelection } from '../../hooks/heatmap/useHeatSelection';
import { useMapCard } from '../../hooks/heatmap/useMapCard';
import { useFollowCamera } from '../../hooks/map/useFollowCamera';
import type { MapViewport } from '../../platform/MapCanvas';
import { describeUploadCoverage } from '../../services/fleet/uploadCoverage';
import {
  getCoverageHoleBounds,
  type CoverageHole,
} from '../../services/heatmap/coverageHoles';
import { Notice } from '../common/Notice';
import { RoundButton } from '../common/RoundButton';
import { SheetHeader } from '../common/SheetHeader';
import { CoverageHoleCard } from '../heatmap/CoverageHoleCard';
import { describeFetchFailure } from '../heatmap/CoverageNotice';
import { HeatCellCard } from '../heatmap/HeatCellCard';
import { HeatFilterChips } from '../heatmap/HeatFilterChips';
import { HeatLegend } from '../heatmap/HeatLegend';
import { HeatMapView } from '../heatmap/HeatMapView';
import { PartialOutageKey } from '../heatmap/PartialOutageKey';
import { MapButtons } from '../map/MapButtons';
import { MapSheetLayout, type MapSheetControls } from '../map/MapSheetLayout';
import { UploadCoverageSections } from './UploadCoverageSections';

interface UploadMapLayoutProps extends PropsWithChildren {
  selection: HeatSelection;
  bounds: BoundingBox;
  subtitle: string;
}

export function UploadMapLayout({
  selection,
  bounds,
  subtitle,
  children,
}: UploadMapLayoutProps): ReactElement {
  const { heatmapService } = useServices();
  const { layer, filter, view } = selection;
  const sheetRef = useRef<MapSheetControls>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { heatmap, classifier, errorMessage } = useHeatmap(
    layer,
    filter,
    view,
    viewport
  );
  const { data: coverage, error, refetch } = useUploadCoverage(filter);
  const { selectedCell, selectedHole, ...card } = useMapCard(
    selection,
    heatmap
  );

  const camera = useFollowCamera(false);
  const { moveCamera } = camera;
  const showUpload = useCallback(
    () => moveCamera({ bounds: getPaddedBounds(getCorners(bounds)) ?? bounds }),
    [moveCamera, bounds]
  );
  useEffect(showUpload, [showUpload]);

  function showHole(hole: CoverageHole): void {
    card.selectHole(hole);
    moveCamera({ bounds: getCoverageHoleBounds(hole) });
    sheetRef.current?.collapseSheet();
  }

  function reloadUpload(): void {
    heatmapService.refreshHeatmap();
    refetch();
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
          topInsetPt={0}
          selectedHeatCell={card.outlinedHeatCell}
          selectedHole={selectedHole}
          bottomInsetPt={bottomInsetPt}
          onViewportChange={setViewport}
          onPress={card.selectHeatCell}
        />
        <MapButtons bottomInsetPt={bottomInsetPt}>
          <RoundButton
            icon={Scan}
            label="Show the whole survey"
            isFloating
            onPress={showUpload}
          />
          {sheetButton}
        </MapButtons>
      </>
    );
  }

  function renderWarning(message: string): ReactElement {
    return (
      <Notice
        tone="warning"
        message={message}
        action={{ label: 'Try again', onPress: reloadUpload }}
      />
    );
  }

  function renderSummary(): ReactElement {
    if (selectedCell) {
      return (
        <HeatCellCard
          {...selectedCell}
          classifier={classifier}
          onClose={card.closeCard}
        />
      );
    }
    if (selectedHole) {
      return <CoverageHoleCard hole={selectedHole} onClose={card.closeCard} />;
    }
    if (error) {
      return (
        <>
          <SheetHeader title="This survey didn’t load" subtitle={subtitle} />
          {renderWarning(getErrorMessage(error))}
        </>
      );
    }
    const warning = heatmap?.fetchFailure
      ? describeFetchFailure(heatmap.fetchFailure, heatmap.heatCells.length)
      : errorMessage;
    return (
      <>
        <SheetHeader
          title={
            coverage ? describeUploadCoverage(coverage) : 'Loading the summary…'
          }
          subtitle={subtitle}
        />
        {warning && renderWarning(warning)}
        <HeatLegend metric={filter.metric} classifier={classifier} />
        <HeatFilterChips selection={selection} heatResult={coverage ?? null} />
      </>
    );
  }

  return (
    <MapSheetLayout
      ref={sheetRef}
      renderMap={renderMap}
      summary={renderSummary()}
    >
      <PartialOutageKey heatResult={heatmap} classifier={classifier} />
      {coverage && (
        <UploadCoverageSections
          coverage={coverage}
          metric={filter.metric}
          center={getBoundsCenter(bounds)}
          onHolePress={showHole}
        />
      )}
      {children}
    </MapSheetLayout>
  );
}
