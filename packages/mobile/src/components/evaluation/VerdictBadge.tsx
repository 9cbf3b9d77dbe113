// A verdict in a word or two.
import type { ReactElement } from 'react';

import type { Verdict } from '../../models/evaluation';
import { Badge } from '../common/Badge';

const VERDICT_BADGES = {
  met: { tone: 'success', label: 'Met' },
  notMet: { tone: 'error', label: 'Falls short' },
  incomplete: { tone: 'neutral', label: 'Incomplete' },
} as const;

interface VerdictBadgeProps {
  verdict: Verdict;
}

export function VerdictBadge({ verdict }: VerdictBadgeProps): ReactElement {
  return <Badge {...VERDICT_BADGES[verdict]} />;
}
