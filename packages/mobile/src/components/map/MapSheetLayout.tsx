// A full-bleed map under a draggable sheet. At rest the sheet shows `summary`;
// dragged up, it also shows its children.
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useLayoutSize } from '../../hooks/common/useLayoutSize';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/layout';
import { RoundButton } from '../common/RoundButton';
import { LoweredSheetOverlay } from './LoweredSheetOverlay';
import { SHEET_HANDLE_HEIGHT_PT, SheetHandle } from './SheetHandle';

export interface MapSheetControls {
  /** Returns the sheet to rest, so that the map can be seen. */
  collapseSheet(): void;
  expandSheet(): void;
}

const SHEET_POSITIONS = ['lowered', 'resting', 'expanded'] as const;

export type SheetPosition = (typeof SHEET_POSITIONS)[number];

interface MapSheetLayoutProps extends PropsWithChildren {
  ref?: Ref<MapSheetControls>;
  /** Renders the map and its controls. `sheetButton` lowers and raises the sheet. */
  renderMap(bottomInsetPt: number, sheetButton: ReactElement): ReactNode;
  summary: ReactNode;
  /** The sheet's height when it is dragged down. */
  loweredHeightPt?: number;
  /** Covers the lowered sheet, which otherwise shows the top of `summary`. */
  loweredContent?: ReactElement;
  /** How much of the children the sheet shows at rest. */
  childPreviewPt?: number;
  /** The height at the top that the expanded sheet leaves uncovered. */
  topInsetPt?: number;
  onPositionChange?(position: SheetPosition): void;
}

/** Shows the figure of a headline card at the top of the sheet. */
export const HEADLINE_LOWERED_HEIGHT_PT = 112;

const CLOSED_INDEX = -1;
const LOWERED_INDEX = 0;
const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;
/** The height of map that stays visible at rest on a small screen. */
const MIN_MAP_HEIGHT_PT = 116;
/** The sheet ignores snapToIndex until it has processed its own layout. */
const SNAP_CHECK_DELAY_MS = 500;

/** The library's own background is a screen reader stop that does nothing. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} />;
}

export function MapSheetLayout({
  ref,
  renderMap,
  summary,
  loweredHeightPt = 80,
  loweredContent,
  childPreviewPt = 0,
  topInsetPt = 0,
  onPositionChange,
  children,
}: MapSheetLayoutProps): ReactElement {
  const { colors } = useDesignTokens();
  const container = useLayoutSize();
  const summarySize = useLayoutSize();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [snapIndex, setSnapIndex] = useState(RESTING_INDEX);

  const restingHeightPt = Math.max(
    loweredHeightPt + 1,
    Math.min(
      SHEET_HANDLE_HEIGHT_PT + summarySize.height + childPreviewPt,
      container.height - topInsetPt - MIN_MAP_HEIGHT_PT
    )
  );
  const snapPoints = useMemo(
    () => [loweredHeightPt, restingHeightPt, '100%'],
    [loweredHeightPt, restingHeightPt]
  );

  // If JavaScript is busy at mount, the sheet's animated reactions may never run.
  // It then stays off screen, and never writes `animatedIndex`.
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (animatedIndex.get() === CLOSED_INDEX) {
        sheetRef.current?.snapToIndex(snapIndex);
      }
    }, SNAP_CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [animatedIndex, snapIndex, snapPoints, container.height]);

  // On a resize, the sheet starts towards its old snap point. It ignores the new
  // one if that is its current position, and so ends between two snap points.
  const restoreSnapIndex = useEffectEvent(() =>
    sheetRef.current?.snapToIndex(snapIndex)
  );
  useEffect(() => {
    const timer = setTimeout(() => {
      if (!Number.isInteger(animatedIndex.get())) {
        restoreSnapIndex();
      }
    }, SNAP_CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [animatedIndex, container.height]);

  const position = SHEET_POSITIONS[snapIndex] ?? 'resting';
  useEffect(() => onPositionChange?.(position), [onPositionChange, position]);

  const moveSheet = useCallback((index: number) => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    sheetRef.current?.snapToIndex(index);
    // A camera move of the same tap then already uses the map's new inset.
    setSnapIndex(index);
  }, []);
  useImperativeHandle(
    ref,
    () => ({
      collapseSheet: () => moveSheet(RESTING_INDEX),
      expandSheet: () => moveSheet(EXPANDED_INDEX),
    }),
    [moveSheet]
  );

  const isExpanded = position === 'expanded';
  const renderHandle = useCallback(
    () => (
      <SheetHandle
        isExpanded={isExpanded}
        onPress={() => moveSheet(isExpanded ? RESTING_INDEX : EXPANDED_INDEX)}
      />
    ),
    [isExpanded, moveSheet]
  );

  const isLowered = position === 'lowered';
  const sheetButton = (
    <RoundButton
      icon={isLowered ? ChevronUp : ChevronDown}
      label={isLowered ? 'Raise the sheet' : 'Show more map'}
      isFloating
      onPress={() => moveSheet(isLowered ? RESTING_INDEX : LOWERED_INDEX)}
    />
  );

  return (
    <View style={styles.container} onLayout={container.onLayout}>
      {summarySize.height > 0 &&
        renderMap(isLowered ? loweredHeightPt : restingHeightPt, sheetButton)}
      <BottomSheet
        animateOnMount={false}
        ref={sheetRef}
        index={RESTING_INDEX}
        animatedIndex={animatedIndex}
        snapPoints={snapPoints}
        topInset={topInsetPt + SPACING.s}
        enableDynamicSizing={false}
        enableOverDrag={false}
        // A sideways drag belongs to a slider or a row of chips.
        activeOffsetY={[-8, 8]}
        failOffsetX={[-12, 12]}
        // Otherwise a screen reader treats the whole sheet as one element.
        accessible={false}
        onChange={setSnapIndex}
        backgroundComponent={SheetBackground}
        handleComponent={renderHandle}
        backgroundStyle={[
          styles.sheet,
          { backgroundColor: colors.background, borderColor: colors.border },
        ]}
      >
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.summary} onLayout={summarySize.onLayout}>
            {summary}
          </View>
          <View style={styles.details}>{children}</View>
        </BottomSheetScrollView>
        {loweredContent && (
          <LoweredSheetOverlay
            animatedIndex={animatedIndex}
            heightPt={loweredHeightPt - SHEET_HANDLE_HEIGHT_PT}
            isLowered={isLowered}
          >
            {loweredContent}
          </LoweredSheetOverlay>
        )}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  sheet: {
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    boxShadow: FLOATING_SHADOW,
  },
  summary: {
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingBottom: SPACING.m,
  },
  details: {
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    paddingBottom: SPACING.xl,
  },
});
