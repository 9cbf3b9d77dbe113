// The outcome of a comparison in one sentence, and what could undermine it.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import type { SurveyComparison } from '../../models/comparison';
import {
  describeOverlap,
  listComparisonNotes,
} from '../../signals/comparison/comparisonNotes';
import { describeComparison } from '../../signals/comparison/comparisonSentence';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { HeadlineCard } from '../common/HeadlineCard';
import { Notice } from '../common/Notice';

interface ComparisonHeadlineProps {
  comparison: SurveyComparison;
  isUpdating: boolean;
}

export function ComparisonHeadline({
  comparison,
  isUpdating,
}: ComparisonHeadlineProps): ReactElement {
  const { colors } = useDesignTokens();
  const isWindowShort = useIsShortWindow();
  const { title, statement } = describeComparison(comparison);
  const warnings = listComparisonNotes(comparison)
    .filter(note => note.isWarning)
    .map(note => note.text);
  return (
    <>
      <HeadlineCard isCompact>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" color="headlineText">
            {title}
          </AppText>
          {isUpdating && (
            <ActivityIndicator
              accessibilityLabel="Updating"
              color={colors.headlineAccent}
            />
          )}
        </View>
        <AppText aria-live="polite" color="headlineText">
          {`${statement.replace(/ dB$/, '\u00A0dB')}.`}
        </AppText>
        {comparison.locations.length > 0 && !isWindowShort && (
          <AppText variant="secondary" color="headlineSecondaryText">
            {describeOverlap(comparison)}
          </AppText>
        )}
      </HeadlineCard>
      {warnings.length > 0 && (
        <Notice tone="warning" message={warnings.join(' ')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.s,
  },
});
