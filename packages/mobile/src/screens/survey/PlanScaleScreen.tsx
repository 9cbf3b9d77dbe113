// Set Scale: two taps on the image of a plan, and the distance between them.
import { StackActions } from '@react-navigation/native';
import { least } from 'd3-array';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { PlanCanvas } from '../../components/floorPlan/PlanCanvas';
import { ScaleDistanceSheet } from '../../components/floorPlan/ScaleDistanceSheet';
import { useServices } from '../../context/ServicesContext';
import {
  clampToPlan,
  getPlanDistanceM,
  type FloorPlan,
  type PlanPosition,
} from '../../models/floorPlan';
import type { StackScreenProps } from '../../navigation/routes';
import { createUnscaledPlan } from '../../services/floorPlan/createFloorPlan';
import { SPACING, TYPOGRAPHY } from '../../theme/layout';

/** By the number of points that are placed. */
const INSTRUCTIONS = [
  'Tap one end of something whose length you know. A long wall is best.',
  'Now tap its other end. Pinch to zoom in.',
  'To correct a point, tap where it should be.',
];

export function PlanScaleScreen({
  navigation,
  route,
}: StackScreenProps<'PlanScale'>): ReactElement {
  const { image, surveyId } = route.params;
  const { floorPlanEditor } = useServices();
  const [unscaledPlan] = useState(() => createUnscaledPlan(image));
  const [points, setPoints] = useState<PlanPosition[]>([]);
  const [isEnteringDistance, setIsEnteringDistance] = useState(false);
  const distanceM =
    points.length === 2 ? getPlanDistanceM(points[0], points[1]) : 0;

  function addScalePoint(position: PlanPosition): void {
    const replacedPoint =
      points.length === 2 &&
      least(points, point => getPlanDistanceM(point, position));
    setPoints([
      ...points.filter(point => point !== replacedPoint),
      clampToPlan(unscaledPlan, position),
    ]);
  }

  async function submitPlan(floorPlan: FloorPlan): Promise<void> {
    if (surveyId) {
      await floorPlanEditor.setImage(surveyId, floorPlan);
    }
    setIsEnteringDistance(false);
    navigation.dispatch(
      surveyId
        ? StackActions.pop()
        : StackActions.popTo('StartSurvey', { floorPlan }, { merge: true })
    );
  }

  return (
    <>
      <View style={styles.plan}>
        <PlanCanvas
          floorPlan={unscaledPlan}
          cursors={points}
          onTap={addScalePoint}
        />
      </View>
      <BottomBar>
        <AppText isCentered aria-live="polite" style={styles.instruction}>
          {INSTRUCTIONS[points.length]}
        </AppText>
        <Button
          label="Enter the distance"
          isDisabled={distanceM === 0}
          onPress={() => setIsEnteringDistance(true)}
        />
      </BottomBar>
      {isEnteringDistance && (
        <ScaleDistanceSheet
          unscaledPlan={unscaledPlan}
          unscaledDistanceM={distanceM}
          onSubmit={submitPlan}
          onClose={() => setIsEnteringDistance(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plan: { flex: 1 },
  // Always two lines high, so that the image stays still between the taps.
  instruction: {
    minHeight: 2 * TYPOGRAPHY.paragraph.lineHeight,
    marginVertical: SPACING.s,
  },
});
