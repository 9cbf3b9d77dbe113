// The size of a change, in the colour of its direction.
import type { ReactElement } from 'react';

import type { Change } from '../../models/comparison';
import { Badge } from '../common/Badge';

const CHANGE_TONES = {
  better: 'success',
  same: 'neutral',
  worse: 'error',
} as const;

interface ChangeBadgeProps {
  change: Change;
  label: string;
}

export function ChangeBadge({ change, label }: ChangeBadgeProps): ReactElement {
  return <Badge tone={CHANGE_TONES[change]} label={label} />;
}
