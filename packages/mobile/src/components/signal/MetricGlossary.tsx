// Explains the metrics of a signal type in plain words.
import type { SignalType } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import {
  METRIC_DISPLAYS,
  SIGNAL_DEFINITIONS,
} from '../../signals/signalDefinitions';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface MetricGlossaryProps {
  signalType: SignalType;
}

export function MetricGlossary({
  signalType,
}: MetricGlossaryProps): ReactElement {
  const { metrics } = SIGNAL_DEFINITIONS[signalType];
  return (
    <Section title="What the numbers mean">
      <ListGroup>
        {metrics.map(metric => (
          <ListRow
            key={metric}
            title={METRIC_DISPLAYS[metric].label}
            subtitle={METRIC_DISPLAYS[metric].description}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
