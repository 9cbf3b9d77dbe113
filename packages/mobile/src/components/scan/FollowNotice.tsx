// Says which transmitter is followed, or how to follow one.
import type { ReactElement } from 'react';

import type { ScanType, TransmitterIdentity } from '../../models/reading';
import { getTransmitterName } from '../../signals/measurementLabels';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

interface FollowNoticeProps {
  scanType: ScanType;
  followedTransmitter: TransmitterIdentity | null;
  onFollow(transmitter: null): void;
}

export function FollowNotice({
  scanType,
  followedTransmitter,
  onFollow,
}: FollowNoticeProps): ReactElement {
  if (!followedTransmitter) {
    return (
      <AppText variant="secondary" color="secondaryText">
        Tap one to follow it instead of the strongest.
      </AppText>
    );
  }
  return (
    <Notice
      tone="info"
      message={`The value, chart and path show ${getTransmitterName(scanType, followedTransmitter.name)}.`}
      action={{ label: 'Show strongest', onPress: () => onFollow(null) }}
    />
  );
}
