// A live list of access points or devices, any of which can be followed.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../helpers/formatNumber';
import { useAction } from '../../hooks/common/useAction';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { useStableOrder } from '../../hooks/scan/useStableOrder';
import type { RadioDetail, ScanType } from '../../models/reading';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import { PagedList } from '../common/PagedList';
import { Section } from '../common/Section';
import { FollowNotice } from './FollowNotice';
import { TransmitterRow } from './TransmitterRow';
import type { FollowedSource } from '../../models/followedSource';

interface LiveTransmitterSectionProps {
  scanType: ScanType;
  radioDetails: RadioDetail[];
  /** The rows are sorted again whenever this value changes. */
  orderKey: unknown;
  /** Follows the number of transmitters in the title. */
  titleSuffix: string;
}

export function LiveTransmitterSection({
  scanType,
  radioDetails,
  orderKey,
  titleSuffix,
}: LiveTransmitterSectionProps): ReactElement {
  const { liveSurveyStore, surveyRecorder } = useServices();
  const { followedSource } = useVisibleState(liveSurveyStore);
  const following = useAction((source: FollowedSource | null) =>
    surveyRecorder.followSource(source)
  );
  const orderedDetails = useStableOrder(radioDetails, orderKey);
  const followProps = {
    scanType,
    followedSource,
    onFollow: following.run,
  };
  return (
    <Section
      title={`${formatCount(radioDetails.length, SIGNAL_DEFINITIONS[scanType].transmitterNoun)} ${titleSuffix}`}
    >
      {(radioDetails.length > 0 || followedSource) && (
        <FollowNotice {...followProps} />
      )}
      <PagedList
        items={orderedDetails}
        renderRow={radioDetail => (
          <TransmitterRow
            key={radioDetail.transmitterId}
            radioDetail={radioDetail}
            {...followProps}
          />
        )}
      />
    </Section>
  );
}
