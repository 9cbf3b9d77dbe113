// One access point or device. A tap follows it, and another tap stops.
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/common/useFormatter';
import type { RadioDetail, ScanType } from '../../models/reading';
import { SCAN_RSSI_RANGE } from '../../models/validRange';
import {
  ABOVE_RANGE_LABEL,
  describeTransmitter,
  getTransmitterName,
} from '../../signals/measurementLabels';
import { SPACING } from '../../theme/layout';
import { StrengthBar } from '../chart/StrengthBar';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import type { FollowedSource } from '../../models/followedSource';

interface TransmitterRowProps {
  scanType: ScanType;
  radioDetail: RadioDetail;
  note?: string;
  accessory?: ReactNode;
  followedSource: FollowedSource | null;
  onFollow(source: FollowedSource | null): void;
}

export function TransmitterRow({
  scanType,
  radioDetail,
  note,
  accessory,
  followedSource,
  onFollow,
}: TransmitterRowProps): ReactElement {
  const { formatQuantity } = useFormatter();
  const { transmitterId, name, rssi } = radioDetail;
  const isFollowed =
    followedSource?.kind === 'transmitter' &&
    followedSource.transmitterId === transmitterId;
  return (
    <ListRow
      icon={isFollowed ? Eye : undefined}
      title={getTransmitterName(scanType, name)}
      subtitle={[
        describeTransmitter(radioDetail),
        note,
        isFollowed && 'Following',
      ]
        .filter(Boolean)
        .join('\n')}
      trailing={
        <View style={styles.level}>
          <AppText variant="secondary" isNumeric style={styles.value}>
            {rssi === null ? ABOVE_RANGE_LABEL : formatQuantity(scanType, rssi)}
          </AppText>
          <StrengthBar metric={scanType} value={rssi ?? SCAN_RSSI_RANGE.max} />
        </View>
      }
      accessory={accessory}
      onPress={() =>
        onFollow(
          isFollowed ? null : { kind: 'transmitter', transmitterId, name }
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  level: { minWidth: 64, gap: SPACING.xs },
  value: { textAlign: 'right' },
});
