// Says which transmitter is followed, or how to follow one.
import type { ReactElement } from 'react';

import type { FollowedSource } from '../../models/followedSource';
import type { ScanType } from '../../models/reading';
import { getTransmitterName } from '../../signals/measurementLabels';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

interface FollowNoticeProps {
  scanType: ScanType;
  followedSource: FollowedSource | null;
  onFollow(source: null): void;
}

export function FollowNotice({
  scanType,
  followedSource,
  onFollow,
}: FollowNoticeProps): ReactElement {
  if (!followedSource) {
    return (
      <AppText variant="secondary" color="secondaryText">
        Tap one to follow it instead of the strongest.
      </AppText>
    );
  }
  return (
    <Notice
      tone="info"
      message={`Values, colours and the result are those of ${getTransmitterName(scanType, followedSource.name)}.`}
      action={{ label: 'Show strongest', onPress: () => onFollow(null) }}
    />
  );
}
