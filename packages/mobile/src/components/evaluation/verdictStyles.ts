// The icon and colours of each verdict. `none` is for a result without one.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';

import { isPartlyMet, type VerdictSummary } from '../../models/evaluation';

export const VERDICT_STYLES = {
  met: {
    icon: CircleCheck,
    fill: 'successTint',
    text: 'successText',
    headlineText: 'headlineSuccess',
  },
  notMet: {
    icon: CircleX,
    fill: 'errorTint',
    text: 'errorText',
    headlineText: 'headlineError',
  },
  incomplete: {
    icon: CircleDashed,
    fill: 'warningTint',
    text: 'warningText',
    headlineText: 'headlineWarning',
  },
  none: {
    icon: Info,
    fill: 'primaryTint',
    text: 'primaryText',
    headlineText: 'headlineAccent',
  },
} as const;

type VerdictStyle = (typeof VERDICT_STYLES)[keyof typeof VERDICT_STYLES];

export function getVerdictStyle(result: VerdictSummary): VerdictStyle {
  return isPartlyMet(result)
    ? VERDICT_STYLES.incomplete
    : VERDICT_STYLES[result.verdict ?? 'none'];
}
