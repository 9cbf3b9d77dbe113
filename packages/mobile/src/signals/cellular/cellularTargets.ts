// The preset targets of cellular surveys.
import { createMinimumTarget } from '../../models/target';
import type { TargetDefinition } from '../SignalDefinition';

const RELIABLE_DATA = createMinimumTarget('Reliable data', -105, true);

export const CELLULAR_TARGETS: TargetDefinition = {
  kind: 'minimum',
  levelFailureLabel: 'Weak signal',
  defaultTarget: RELIABLE_DATA,
  presets: [
    { target: RELIABLE_DATA, resultPhrase: 'had reliable data' },
    {
      target: createMinimumTarget('Video calls', -95, true),
      resultPhrase: 'supported video calls',
    },
    {
      target: createMinimumTarget('Calls and texts', -115),
      resultPhrase: 'supported calls and texts',
    },
  ],
};
