// A network, access point or device. A tap follows it, and another tap stops.
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/common/useFormatter';
import type { FollowedSource } from '../../models/followedSource';
import type { ScanType } from '../../models/reading';
import { SCAN_RSSI_RANGE } from '../../models/validRange';
import { ABOVE_RANGE_LABEL } from '../../signals/measurementLabels';
import { SPACING } from '../../theme/layout';
import { StrengthBar } from '../chart/StrengthBar';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

export interface FollowProps {
  scanType: ScanType;
  followedSource: FollowedSource | null;
  onFollow(source: FollowedSource | null): void;
}

interface SourceRowProps extends FollowProps {
  source: FollowedSource;
  title: string;
  detailLines: (string | false | undefined)[];
  /** Null if it is above the valid range. Without it, no level is shown. */
  rssi?: number | null;
  accessory?: ReactNode;
}

/** A transmitter's name is left out, because it can change between scans. */
function getSourceKey(source: FollowedSource): string {
  return `${source.kind}/${source.kind === 'network' ? source.name : source.transmitterId}`;
}

export function SourceRow({
  scanType,
  source,
  title,
  detailLines,
  rssi,
  accessory,
  followedSource,
  onFollow,
}: SourceRowProps): ReactElement {
  const { formatQuantity } = useFormatter();
  const isFollowed =
    followedSource !== null &&
    getSourceKey(followedSource) === getSourceKey(source);
  return (
    <ListRow
      icon={isFollowed ? Eye : undefined}
      title={title}
      subtitle={
        [...detailLines, isFollowed && 'Following']
          .filter(Boolean)
          .join('\n') || undefined
      }
      trailing={
        rssi !== undefined && (
          <View style={styles.level}>
            <AppText variant="secondary" isNumeric style={styles.value}>
              {rssi === null
                ? ABOVE_RANGE_LABEL
                : formatQuantity(scanType, rssi)}
            </AppText>
            <StrengthBar
              metric={scanType}
              value={rssi ?? SCAN_RSSI_RANGE.max}
            />
          </View>
        )
      }
      accessory={accessory}
      onPress={() => onFollow(isFollowed ? null : source)}
    />
  );
}

const styles = StyleSheet.create({
  level: { minWidth: 64, gap: SPACING.xs },
  value: { textAlign: 'right' },
});
