// The chosen lighting target, and how the measured light compares with it.
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';

import { formatAgainstLimits, formatRatio } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { LightTarget } from '../../models/lightTarget';
import type {
  TargetAssessment,
  TargetCheck,
} from '../../signals/light/lightTargets';
import { Badge } from '../common/Badge';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { TargetPicker } from './TargetPicker';

interface TargetComparisonProps {
  target: LightTarget;
  assessment: Pick<TargetAssessment, 'verdict' | 'checks'>;
  presets: LightTarget[];
  onChange(target: LightTarget): void;
}

const VERDICT_BADGES = {
  met: { tone: 'success', label: 'Met' },
  missed: { tone: 'error', label: 'Falls short' },
  undetermined: { tone: 'neutral', label: 'Unknown' },
} as const;

const VERDICT_SUMMARIES = {
  met: 'Target met',
  missed: 'Target not met',
  undetermined: 'Not enough data to judge',
};

const QUANTITY_LABELS = {
  mean: 'Mean',
  minimum: 'Minimum',
  uniformity: 'Uniformity',
};

export function TargetComparison({
  target,
  assessment,
  presets,
  onChange,
}: TargetComparisonProps): ReactElement {
  const { formatQuantity } = useFormatter();
  const [isPicking, setIsPicking] = useState(false);

  function renderCheck({
    quantity,
    required,
    actual,
    verdict,
  }: TargetCheck): ReactElement {
    const formatValue = (value: number): string =>
      quantity === 'uniformity'
        ? formatRatio(value)
        : formatQuantity('light', value);
    const missedLimits = verdict === 'missed' ? [required] : [];
    return (
      <ListRow
        key={quantity}
        title={`${QUANTITY_LABELS[quantity]} ${formatAgainstLimits(actual, missedLimits, formatValue)}`}
        subtitle={`At least ${formatValue(required)}`}
        trailing={<Badge {...VERDICT_BADGES[verdict]} />}
      />
    );
  }

  return (
    <>
      <ListGroup isInset>
        <ListRow
          icon={Target}
          title={target.label}
          subtitle={VERDICT_SUMMARIES[assessment.verdict]}
          hasChevron
          onPress={() => setIsPicking(true)}
        />
        {assessment.checks.map(renderCheck)}
      </ListGroup>
      {isPicking && (
        <TargetPicker
          target={target}
          presets={presets}
          onClose={() => setIsPicking(false)}
          onChange={selectedTarget => {
            setIsPicking(false);
            onChange(selectedTarget);
          }}
        />
      )}
    </>
  );
}
