// Chooses the network or transmitter that a plan shows and that the result judges.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import type { FollowedSource } from '../../models/followedSource';
import type { Measurement, RadioDetail, ScanType } from '../../models/reading';
import { listTransmitters } from '../../services/floorPlan/strongestTransmitters';
import { getTransmitterName } from '../../signals/measurementLabels';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ModalSheet } from '../common/ModalSheet';
import { TransmitterList } from '../scan/TransmitterList';

const UNFILTERED_LABELS: Record<ScanType, string> = {
  wifi: 'Any network',
  ble: 'Any device',
};

interface FollowChipProps {
  scanType: ScanType;
  measurements: Measurement[];
  followedSource: FollowedSource | null;
  onFollow(source: FollowedSource | null): void;
}

export function FollowChip({
  scanType,
  measurements,
  followedSource,
  onFollow,
}: FollowChipProps): ReactElement {
  // The list is fixed while it is open, so that a new scan moves no row.
  const [transmitters, setTransmitters] = useState<RadioDetail[] | null>(null);
  const label = followedSource
    ? getTransmitterName(scanType, followedSource.name)
    : UNFILTERED_LABELS[scanType];

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Follow: ${label}`}
        icon={ChevronDown}
        isActive={followedSource !== null}
        onPress={() => setTransmitters(listTransmitters(measurements))}
      />
      {transmitters && (
        <ModalSheet title="Follow" onClose={() => setTransmitters(null)}>
          {transmitters.length === 0 && (
            <AppText color="secondaryText">
              Nothing has been heard yet. Measure a spot first.
            </AppText>
          )}
          <TransmitterList
            scanType={scanType}
            transmitters={transmitters}
            followedSource={followedSource}
            onFollow={source => {
              setTransmitters(null);
              onFollow(source);
            }}
          />
        </ModalSheet>
      )}
    </>
  );
}
