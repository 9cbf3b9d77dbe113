// A value's class in plain words, on the headline card.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import {
  getRating,
  type RatedValue,
  type ValueScale,
} from '../../signals/valueClasses';
import { RADII, SPACING } from '../../theme/layout';
import { ClassSwatch } from '../chart/ClassSwatch';
import { AppText } from '../common/AppText';

interface RatingPillProps {
  ratedValue: RatedValue;
  scale: ValueScale;
}

export function RatingPill({
  scale,
  ratedValue,
}: RatingPillProps): ReactElement {
  const { colors } = useDesignTokens();
  const rating = getRating(scale, ratedValue);
  return (
    <View style={[styles.pill, { backgroundColor: colors.headlineFill }]}>
      <ClassSwatch valueClass={rating} isOnHeadline />
      <AppText
        variant="secondary"
        color="headlineText"
        maxFontSizeMultiplier={1.3}
      >
        {rating.label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '40%',
    paddingVertical: 6,
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.l,
  },
});
