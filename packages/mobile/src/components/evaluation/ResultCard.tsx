// A result as one sentence, then what was not measured and other remarks.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { Evaluation } from '../../models/evaluation';
import type { Survey } from '../../models/survey';
import { listEvaluationNotes } from '../../signals/evaluation/evaluationNotes';
import { describeEvaluation } from '../../signals/evaluation/evaluationSentence';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { getVerdictStyle } from './verdictStyles';

interface ResultCardProps {
  survey: Survey;
  evaluation: Evaluation;
  /** Tells the results of several SIMs apart. */
  carrierName?: string;
}

export function ResultCard({
  survey,
  evaluation,
  carrierName,
}: ResultCardProps): ReactElement {
  const { colors } = useDesignTokens();
  const formatter = useFormatter();
  const { icon, fill, text } = getVerdictStyle(evaluation);
  const { title, statement } = describeEvaluation(
    evaluation,
    survey,
    formatter
  );
  const notes = listEvaluationNotes(evaluation, survey, formatter);
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.card, { backgroundColor: colors[fill] }]}
    >
      <Icon glyph={icon} color={text} />
      <View style={styles.text}>
        <AppText>
          <AppText color={text} style={styles.title}>
            {carrierName ? `${title} on ${carrierName}:` : `${title}:`}
          </AppText>
          {` ${statement}.`}
        </AppText>
        {notes.length > 0 && (
          <AppText variant="secondary" color="secondaryText">
            {notes.join(' ')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.s,
    padding: SPACING.m,
    borderRadius: RADII.l,
  },
  text: { flex: 1, gap: 2 },
  title: { fontWeight: '700' },
});
