// The access points of the last scan, or the devices heard recently.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { formatCount, joinDetails } from '../../helpers/formatNumber';
import {
  TRANSMITTER_NOUNS,
  type ScanType,
} from '../../helpers/measurementLabels';
import { useAction } from '../../hooks/useAction';
import type { TransmitterIdentity } from '../../models/reading';
import { AppText } from '../common/AppText';
import { PagedList } from '../common/PagedList';
import { Section } from '../common/Section';
import { FollowNotice } from './FollowNotice';
import { TransmitterRow } from './TransmitterRow';

interface LiveTransmitterSectionProps {
  scanType: ScanType;
}

export function LiveTransmitterSection({
  scanType,
}: LiveTransmitterSectionProps): ReactElement {
  const { liveSurveyStore, surveyRecorder } = useServices();
  const {
    measurement,
    recentDevices,
    followedTransmitter,
    scanAgeSec,
    nextScanDelaySec,
  } = useStore(liveSurveyStore);
  const following = useAction((transmitter: TransmitterIdentity | null) =>
    surveyRecorder.followTransmitter(transmitter)
  );
  const radioDetails =
    measurement?.type === 'wifi' ? measurement.radioDetails : recentDevices;
  const followProps = {
    scanType,
    followedTransmitter,
    onFollow: following.run,
  };
  return (
    <Section
      title={`${formatCount(radioDetails.length, TRANSMITTER_NOUNS[scanType])} in range`}
    >
      {scanAgeSec !== null && (
        <AppText variant="secondary" isNumeric>
          {joinDetails(
            `Scanned ${scanAgeSec} s ago`,
            nextScanDelaySec !== null && `Next scan in ${nextScanDelaySec} s`
          )}
        </AppText>
      )}
      {(radioDetails.length > 0 || followedTransmitter) && (
        <FollowNotice {...followProps} />
      )}
      <PagedList
        items={radioDetails}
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
