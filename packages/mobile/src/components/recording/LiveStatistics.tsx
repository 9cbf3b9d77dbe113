// The running minimum, mean and maximum, weighted as Survey Detail weights them.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import { StatisticTiles } from '../common/StatisticTiles';
import type { LiveView } from './LiveView';

export function LiveStatistics({ metric }: LiveView): ReactElement {
  const { formatValue } = useFormatter();
  const { statistics } = useVisibleState(useServices().liveSurveyStore);
  const limitPrefix = statistics?.isSaturated ? '≥' : '';
  return (
    <StatisticTiles
      statistics={[
        { label: 'Min', value: formatValue(metric, statistics?.min ?? null) },
        {
          label: getDefinitionOfMetric(metric).liveMean?.label ?? 'Mean',
          value: limitPrefix + formatValue(metric, statistics?.mean ?? null),
        },
        {
          label: 'Max',
          value: limitPrefix + formatValue(metric, statistics?.max ?? null),
        },
      ]}
    />
  );
}
