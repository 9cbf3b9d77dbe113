// The heatmap on a plan. It is multiplied with the image, so dark lines stay dark.
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { PlanHeatmap } from '../../services/floorPlan/classBands';
import { PlanLayer } from './PlanLayer';

const BAND_OPACITY = 0.5;

interface PlanBandsProps {
  heatmap: PlanHeatmap;
}

export const PlanBands = memo(function PlanBands({
  heatmap: { bounds, outlinePath, bands },
}: PlanBandsProps): ReactElement {
  const clipId = useId();
  const { xM, yM, widthM, heightM } = bounds;
  return (
    <PlanLayer rectangle={bounds} style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${xM} ${yM} ${widthM} ${heightM}`}
      >
        <Defs>
          <ClipPath id={clipId}>
            <Path d={outlinePath} clipRule="evenodd" />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`} clipRule="evenodd">
          {bands.map(({ valueClass: { color }, path }) => (
            <Path
              key={color}
              testID="planBand"
              d={path}
              fill={color}
              fillOpacity={BAND_OPACITY}
              fillRule="evenodd"
            />
          ))}
        </G>
      </Svg>
    </PlanLayer>
  );
});

const styles = StyleSheet.create({
  layer: { mixBlendMode: 'multiply' },
});
