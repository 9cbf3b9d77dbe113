// One access point or device, with its address.
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { joinDetails } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { RadioDetail, ScanType } from '../../models/reading';
import type { TransmitterSummary } from '../../models/series';
import { getTransmitterName } from '../../signals/measurementLabels';
import { describeWifiChannel } from '../../signals/wifi/wifiChannels';
import { RoundButton } from '../common/RoundButton';
import { SourceRow, type FollowProps } from './SourceRow';

/** In a saved survey, `rssi` is its best level. */
export interface ListedTransmitter
  extends
    RadioDetail,
    Partial<Pick<TransmitterSummary, 'meanRssi' | 'strongestAt'>> {
  /** True for a recently heard device that the latest reading lacks. */
  isAbsent?: boolean;
}

export interface TransmitterActions extends FollowProps {
  onShowTime?(timeMs: number): void;
}

interface TransmitterRowProps extends TransmitterActions {
  transmitter: ListedTransmitter;
  /** If true, the row above has its name, and its address is the title. */
  isUnderNetwork?: boolean;
}

export function getTransmitterSearchText(
  scanType: ScanType,
  transmitter: RadioDetail
): string {
  return `${getTransmitterName(scanType, transmitter.name)} ${transmitter.transmitterId}`;
}

export function TransmitterRow({
  transmitter,
  isUnderNetwork,
  onShowTime,
  ...followProps
}: TransmitterRowProps): ReactElement {
  const { formatQuantity } = useFormatter();
  const { scanType } = followProps;
  const {
    transmitterId,
    name,
    rssi,
    meanRssi = null,
    strongestAt,
    isAbsent,
  } = transmitter;
  return (
    <SourceRow
      {...followProps}
      source={{ kind: 'transmitter', transmitterId, name }}
      title={
        isUnderNetwork ? transmitterId : getTransmitterName(scanType, name)
      }
      detailLines={[
        joinDetails(
          !isUnderNetwork && transmitterId,
          describeWifiChannel(transmitter.frequencyMHz)
        ),
        meanRssi !== null && `Mean ${formatQuantity(scanType, meanRssi)}`,
        isAbsent && 'Not in the latest reading',
      ]}
      rssi={isAbsent ? undefined : rssi}
      accessory={
        strongestAt !== undefined && (
          <RoundButton
            icon={MapPin}
            label={`Show where ${getTransmitterName(scanType, name)} was strongest`}
            onPress={() => onShowTime?.(strongestAt)}
          />
        )
      }
    />
  );
}
