// A live list of access points or devices, any of which can be followed.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../helpers/formatNumber';
import { useAction } from '../../hooks/common/useAction';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { useStableOrder } from '../../hooks/scan/useStableOrder';
import type { FollowedSource } from '../../models/followedSource';
import type { ScanType } from '../../models/reading';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import { Section } from '../common/Section';
import { TransmitterList } from './TransmitterList';
import type { ListedTransmitter } from './TransmitterRow';

interface LiveTransmitterSectionProps {
  scanType: ScanType;
  transmitters: ListedTransmitter[];
  /** The rows are sorted again whenever this value changes. */
  orderKey: unknown;
  /** Follows the number of transmitters in the title. */
  titleSuffix: string;
}

export function LiveTransmitterSection({
  scanType,
  transmitters,
  orderKey,
  titleSuffix,
}: LiveTransmitterSectionProps): ReactElement {
  const { liveSurveyStore, surveyRecorder } = useServices();
  const { followedSource } = useVisibleState(liveSurveyStore);
  const following = useAction((source: FollowedSource | null) =>
    surveyRecorder.followSource(source)
  );
  const orderedTransmitters = useStableOrder(transmitters, orderKey);
  return (
    <Section
      title={`${formatCount(transmitters.length, SIGNAL_DEFINITIONS[scanType].transmitterNoun)} ${titleSuffix}`}
    >
      <TransmitterList
        scanType={scanType}
        transmitters={orderedTransmitters}
        followedSource={followedSource}
        onFollow={following.run}
      />
    </Section>
  );
}
