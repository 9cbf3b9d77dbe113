// The running result of the survey in progress.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useLiveEvaluation } from '../../hooks/evaluation/useLiveEvaluation';
import type { Verdict } from '../../models/evaluation';
import type { Survey } from '../../models/survey';
import { describeEvaluation } from '../../signals/evaluation/evaluationSentence';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { VERDICT_STYLES } from './verdictStyles';

const RUNNING_VERDICT_LABELS: Record<Verdict, string> = {
  met: 'Met so far',
  notMet: 'Not met so far',
  incomplete: 'Incomplete',
};

interface LiveResultProps {
  survey: Survey;
  /** Gives it a background of its own, for use outside the headline card. */
  isStandalone?: boolean;
}

export function LiveResult({
  survey,
  isStandalone,
}: LiveResultProps): ReactElement | null {
  const { colors } = useDesignTokens();
  const formatter = useFormatter();
  const { evaluation } = useLiveEvaluation(survey);
  const { verdict, coverageShare } = evaluation;
  if (!survey.routeTarget && coverageShare === null) {
    return null;
  }
  const hasResult = coverageShare !== null;
  const { icon, fill, text, headlineText } =
    VERDICT_STYLES[(hasResult && verdict) || 'none'];
  const { title, statement } = hasResult
    ? describeEvaluation(evaluation, survey, formatter, RUNNING_VERDICT_LABELS)
    : {
        title: survey.routeTarget?.label,
        statement: `the result appears with the first ${survey.floorPlan ? 'spot' : 'fresh reading or spot'}`,
      };
  const verdictColor = isStandalone ? text : headlineText;
  return (
    <View
      accessible
      style={[
        styles.row,
        isStandalone && [styles.standalone, { backgroundColor: colors[fill] }],
      ]}
    >
      <Icon glyph={icon} color={verdictColor} size={18} />
      <AppText
        variant="secondary"
        color={isStandalone ? 'text' : 'headlineText'}
        isNumeric
      >
        <AppText
          variant="secondary"
          color={verdictColor}
          style={styles.title}
        >{`${title}:`}</AppText>
        {` ${statement}.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that the sheet stays still as the sentence changes.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    minHeight: 36,
  },
  standalone: { minHeight: 60, padding: SPACING.m, borderRadius: RADII.l },
  title: { fontWeight: '700' },
});
