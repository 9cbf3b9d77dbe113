// Explains the metrics of a signal type in plain words.
import { CELLULAR_METRICS, type SignalType } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { METRIC_DESCRIPTIONS, METRIC_LABELS } from '../../signals/labels';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface MetricGlossaryProps {
  signalType: SignalType;
}

export function MetricGlossary({
  signalType,
}: MetricGlossaryProps): ReactElement {
  const metrics = signalType === 'cellular' ? CELLULAR_METRICS : [signalType];
  return (
    <Section title="What the numbers mean">
      <ListGroup>
        {metrics.map(metric => (
          <ListRow
            key={metric}
            title={METRIC_LABELS[metric]}
            subtitle={METRIC_DESCRIPTIONS[metric]}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
