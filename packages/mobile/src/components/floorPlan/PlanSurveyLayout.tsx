// What a live and a saved indoor survey share: the plan under a sheet with its
// legend and rooms, and the editing of both.
import { sort } from 'd3-array';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import type { PlanEditor } from '../../hooks/floorPlan/usePlanEditor';
import type { PlanMeasuring } from '../../hooks/floorPlan/usePlanMeasuring';
import { usePlanView } from '../../hooks/floorPlan/usePlanView';
import type { NumberedPointMeasurement } from '../../hooks/pointMeasurement/usePointMeasurements';
import type { CombinedEvaluation } from '../../models/evaluation';
import {
  findNearestWithin,
  getPlanDistanceM,
  snapToPlan,
  type PlanPosition,
  type PlanRectangle,
} from '../../models/floorPlan';
import type { Measurement } from '../../models/reading';
import {
  getPrimaryMetricOfSurvey,
  type IndoorSurvey,
  type PointMeasurement,
} from '../../models/survey';
import { getFailingIds } from '../../services/floorPlan/markerLayout';
import { listSimCounterparts } from '../../services/floorPlan/planPoints';
import { getIndoorScale } from '../../signals/indoorScale';
import { RoomSection } from '../evaluation/RoomSection';
import {
  HEADLINE_LOWERED_HEIGHT_PT,
  MapSheetLayout,
  type MapSheetControls,
  type SheetPosition,
} from '../map/MapSheetLayout';
import { useLegendSheetHeight } from '../map/useLegendSheetHeight';
import { PlanCanvas } from './PlanCanvas';
import { PlanEditorSheets } from './PlanEditorSheets';
import { PlanLegend } from './PlanLegend';
import { PlanViewChips, type PlanSourceSelection } from './PlanViewChips';

export interface PlanSurveyData extends PlanSourceSelection {
  survey: IndoorSurvey;
  /** `evaluation` and `pointMeasurements` are for the SIM in `simSlot`. */
  evaluation: CombinedEvaluation;
  pointMeasurements: NumberedPointMeasurement[];
  allSimMeasurements: PointMeasurement[];
}

interface PlanSurveyLayoutProps extends PlanSurveyData, PropsWithChildren {
  editor: PlanEditor;
  /** `measuring` and `liveMeasurement` are absent for a saved survey. */
  measuring?: PlanMeasuring;
  liveMeasurement?: Measurement | null;
  focus?: PlanRectangle;
  topBar: ReactNode;
  topInsetPt?: number;
  headline: ReactNode;
  /** What the lowered sheet shows instead of the legend. */
  loweredHeadline?: ReactElement;
}

export function PlanSurveyLayout({
  survey,
  evaluation,
  pointMeasurements,
  allSimMeasurements,
  editor,
  measuring,
  liveMeasurement,
  focus,
  topBar,
  topInsetPt,
  headline,
  loweredHeadline,
  children,
  ...sourceSelection
}: PlanSurveyLayoutProps): ReactElement {
  const { floorPlan } = survey;
  const { mode } = editor;
  const sheetRef = useRef<MapSheetControls>(null);
  const [sheetPosition, setSheetPosition] = useState<SheetPosition>('resting');
  const view = usePlanView(survey, pointMeasurements, evaluation.rooms);
  const isShortWindow = useIsShortWindow();
  const legendSheetHeightPt = useLegendSheetHeight();
  const remainingPoints = measuring?.remainingPoints ?? [];
  const selectedPoint =
    'pointMeasurement' in mode ? mode.pointMeasurement : null;
  const activePosition =
    selectedPoint?.planPosition ?? remainingPoints.at(0)?.planPosition;
  const cursor =
    mode.kind === 'drawRoom'
      ? mode.corner
      : (measuring?.pendingPosition ?? activePosition);

  // An edit can start from the expanded sheet, which covers the plan.
  const isPlanCovered = mode.kind !== 'idle' && sheetPosition === 'expanded';
  useEffect(() => {
    if (isPlanCovered) {
      sheetRef.current?.collapseSheet();
    }
  }, [isPlanCovered]);
  // An image is added from the expanded sheet too.
  const [initialImageId] = useState(floorPlan.imageId);
  const hasNewImage = floorPlan.imageId !== initialImageId;
  useEffect(() => {
    if (hasNewImage) {
      sheetRef.current?.collapseSheet();
    }
  }, [hasNewImage]);

  function selectPoint(pointMeasurement: PointMeasurement): void {
    editor.setMode({ kind: 'pointMenu', pointMeasurement });
  }

  function handleTap(tapPosition: PlanPosition, toleranceM: number): void {
    const planPosition = snapToPlan(floorPlan, tapPosition);
    if (mode.kind !== 'idle') {
      return editor.submitPosition(planPosition);
    }
    if (measuring?.pendingPosition) {
      return;
    }
    const tapped = findNearestWithin(
      [...pointMeasurements, ...remainingPoints],
      tapPosition,
      toleranceM
    );
    if (tapped && 'measurement' in tapped) {
      selectPoint(tapped);
    } else if (tapped) {
      measuring?.measureAt(tapped);
    } else if (getPlanDistanceM(tapPosition, planPosition) <= toleranceM) {
      measuring?.measureAt({ planPosition });
    }
  }

  function measureAgain(pointMeasurement: PointMeasurement): void {
    const { planPosition, label } = pointMeasurement;
    if (planPosition) {
      const replaced = listSimCounterparts(
        allSimMeasurements,
        pointMeasurement
      );
      measuring?.measureAt({ planPosition, label, replaced });
    }
  }

  // Measuring needs the plan as large as possible.
  const hasRestingLegend = !(isShortWindow && measuring);
  const hasRestingChips = !isShortWindow && !measuring;
  const failingIds = getFailingIds(evaluation.rooms);
  const legend = <PlanLegend view={view} />;
  const chips = (
    <PlanViewChips
      {...sourceSelection}
      survey={survey}
      view={view}
      measurements={allSimMeasurements
        .map(({ measurement }) => measurement)
        .concat(liveMeasurement ?? [])}
    />
  );

  return (
    <>
      <MapSheetLayout
        ref={sheetRef}
        onPositionChange={setSheetPosition}
        topInsetPt={topInsetPt}
        loweredHeightPt={
          loweredHeadline ? HEADLINE_LOWERED_HEIGHT_PT : legendSheetHeightPt
        }
        loweredContent={loweredHeadline ?? legend}
        renderMap={(bottomInsetPt, sheetButton) => (
          <>
            <PlanCanvas
              floorPlan={floorPlan}
              focus={focus}
              heatmap={view.heatmap}
              markers={view.markers}
              emphasizedMarkerId={measuring && view.markers.at(-1)?.id}
              plannedPoints={remainingPoints}
              cursors={cursor ? [cursor] : []}
              revealedPosition={activePosition}
              hasScaleBar
              topInsetPt={topInsetPt}
              bottomInsetPt={bottomInsetPt}
              sheetButton={sheetButton}
              onTap={handleTap}
            />
            {topBar}
          </>
        )}
        summary={
          <>
            {headline}
            {hasRestingLegend && legend}
            {hasRestingChips && chips}
          </>
        }
      >
        {!hasRestingLegend && legend}
        {!hasRestingChips && chips}
        <RoomSection
          survey={survey}
          evaluation={evaluation}
          pointMeasurements={sort(
            pointMeasurements,
            ({ id }) => !failingIds.has(id)
          )}
          scale={getIndoorScale(getPrimaryMetricOfSurvey(survey))}
          onSelectPoint={selectPoint}
        />
        {children}
      </MapSheetLayout>
      <PlanEditorSheets
        survey={survey}
        editor={editor}
        onMeasureAgain={measuring && measureAgain}
      />
    </>
  );
}
