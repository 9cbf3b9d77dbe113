// The sheet of a plan, with its image if it has one.
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { usePlanImageUri } from '../../hooks/floorPlan/usePlanImageUri';
import { getPlanRectangle, type FloorPlan } from '../../models/floorPlan';
import { PLAN_COLORS } from '../../theme/colors';
import { PlanLayer } from './PlanLayer';

/** White paper would glare in the dark theme. */
const PAPER_OPACITIES = { light: 1, dark: 0.86 };

interface PlanPaperProps {
  floorPlan: FloorPlan;
}

export function PlanPaper({ floorPlan }: PlanPaperProps): ReactElement {
  const { colorScheme } = useDesignTokens();
  const uri = usePlanImageUri(floorPlan.imageId);
  return (
    <PlanLayer
      rectangle={getPlanRectangle(floorPlan)}
      style={{
        backgroundColor: PLAN_COLORS.paper,
        opacity: PAPER_OPACITIES[colorScheme],
      }}
    >
      {uri !== undefined && (
        <Image
          source={{ uri }}
          resizeMode="stretch"
          // Android would otherwise downsample it to the layout size.
          resizeMethod="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </PlanLayer>
  );
}
