// The preset targets of WiFi surveys.
import { createMinimumTarget } from '../../models/target';
import type { TargetDefinition } from '../SignalDefinition';

const VOICE_AND_VIDEO = createMinimumTarget('Voice and video', -67);

export const WIFI_TARGETS: TargetDefinition = {
  kind: 'minimum',
  levelFailureLabel: 'Weak signal',
  defaultTarget: VOICE_AND_VIDEO,
  presets: [
    { target: VOICE_AND_VIDEO, resultPhrase: 'supported voice and video' },
    {
      target: createMinimumTarget('Browsing', -75),
      resultPhrase: 'supported browsing',
    },
  ],
};
