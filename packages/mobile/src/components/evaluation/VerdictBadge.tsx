// A verdict in a word or two.
import type { ReactElement } from 'react';

import type { Verdict } from '../../models/evaluation';
import { SHORT_VERDICT_LABELS } from '../../signals/evaluation/evaluationSentence';
import { Badge } from '../common/Badge';

const VERDICT_TONES = {
  met: 'success',
  notMet: 'error',
  incomplete: 'neutral',
} as const;

interface VerdictBadgeProps {
  verdict: Verdict;
}

export function VerdictBadge({ verdict }: VerdictBadgeProps): ReactElement {
  return (
    <Badge
      tone={VERDICT_TONES[verdict]}
      label={SHORT_VERDICT_LABELS[verdict]}
    />
  );
}
