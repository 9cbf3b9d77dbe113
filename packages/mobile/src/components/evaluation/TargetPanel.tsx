// A target with its limits. A tap opens the picker.
import TargetIcon from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';

import { useFormatter } from '../../hooks/common/useFormatter';
import { describeTargetLimits } from '../../signals/evaluation/targetLabels';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { TargetPicker, type TargetSelection } from './TargetPicker';

interface TargetPanelProps extends TargetSelection {
  /** Replaces "No target". */
  placeholder?: { title: string; subtitle: string };
}

export function TargetPanel({
  placeholder,
  onChange,
  ...selection
}: TargetPanelProps): ReactElement {
  const { metric, target } = selection;
  const formatter = useFormatter();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <ListGroup isInset>
        <ListRow
          icon={TargetIcon}
          title={target?.label ?? 'No target'}
          subtitle={
            target
              ? describeTargetLimits(target, metric, formatter)
              : `Set a ${getDefinitionOfMetric(metric).targets.kind} to get a result`
          }
          {...(!target && placeholder)}
          hasChevron
          onPress={() => setIsPicking(true)}
        />
      </ListGroup>
      {isPicking && (
        <TargetPicker
          {...selection}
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
