// A bar of a round distance, in the user's units, at the map's bottom left.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { getBoundsSize } from '../../helpers/geometry';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { MapViewport } from '../../platform/MapCanvas';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

interface DistanceBarProps {
  metersPerPt: number;
  bottomPt: number;
}

interface ScaleBarProps {
  viewport: MapViewport;
  bottomInsetPt: number;
}

const MAX_BAR_WIDTH_PT = 90;
/** Across a wider view, the scale varies too much with latitude. */
const MAX_VIEW_WIDTH_M = 2_000_000;
/** The map provider's logo is below the bar, and must stay visible. */
const LOGO_HEIGHT_PT = 30;

export function DistanceBar({
  metersPerPt,
  bottomPt,
}: DistanceBarProps): ReactElement {
  const { colors } = useDesignTokens();
  const { getRoundDistance } = useFormatter();
  const { distanceM, label } = getRoundDistance(MAX_BAR_WIDTH_PT * metersPerPt);
  return (
    <View
      accessible
      aria-label={`Map scale: ${label}`}
      style={[
        styles.scale,
        {
          bottom: bottomPt,
          backgroundColor: `${colors.background}B3`,
        },
      ]}
    >
      <AppText variant="caption" isNumeric maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <View
        style={[
          styles.bar,
          { width: distanceM / metersPerPt, borderColor: colors.text },
        ]}
      />
    </View>
  );
}

export function ScaleBar({
  viewport,
  bottomInsetPt,
}: ScaleBarProps): ReactElement | null {
  const { widthM } = getBoundsSize(viewport.bounds);
  if (widthM === 0 || widthM > MAX_VIEW_WIDTH_M) {
    return null;
  }
  return (
    <DistanceBar
      metersPerPt={widthM / viewport.widthPt}
      bottomPt={bottomInsetPt + LOGO_HEIGHT_PT}
    />
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: SPACING.m,
    paddingHorizontal: 6,
    paddingTop: 2,
    paddingBottom: 5,
    borderRadius: RADII.s,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
