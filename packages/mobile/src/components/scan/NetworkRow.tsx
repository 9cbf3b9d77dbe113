// One WiFi network, which can be followed whole or opened for its access points.
import { greatest } from 'd3-array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { TextMatcher } from '../../helpers/textSearch';
import { describeNetwork } from '../../signals/wifi/wifiNetworks';
import { SPACING } from '../../theme/layout';
import { PagedList } from '../common/PagedList';
import { RoundButton } from '../common/RoundButton';
import { SourceRow } from './SourceRow';
import {
  getTransmitterSearchText,
  TransmitterRow,
  type ListedTransmitter,
  type TransmitterActions,
} from './TransmitterRow';

interface NetworkRowProps extends TransmitterActions {
  name: string;
  accessPoints: ListedTransmitter[];
  matcher: TextMatcher | null;
}

export function NetworkRow({
  name,
  accessPoints,
  matcher,
  ...actions
}: NetworkRowProps): ReactElement {
  const { colors } = useDesignTokens();
  const [isToggled, setIsToggled] = useState(false);
  // A search for an address opens the access points that it found.
  const isFiltered = matcher !== null && !matcher(name);
  const isOpen = isToggled !== isFiltered;
  const listedAccessPoints = isFiltered
    ? accessPoints.filter(accessPoint =>
        matcher(getTransmitterSearchText('wifi', accessPoint))
      )
    : accessPoints;
  return (
    <View>
      <SourceRow
        {...actions}
        source={{ kind: 'network', name }}
        title={name}
        detailLines={[describeNetwork(accessPoints)]}
        rssi={greatest(accessPoints, ({ rssi }) => rssi ?? Infinity)?.rssi}
        accessory={
          <RoundButton
            icon={isOpen ? ChevronUp : ChevronDown}
            label={`${isOpen ? 'Hide' : 'Show'} the access points of ${name}`}
            onPress={() => setIsToggled(!isToggled)}
          />
        }
      />
      {isOpen && (
        <View style={[styles.accessPoints, { borderColor: colors.border }]}>
          <PagedList
            items={listedAccessPoints}
            renderRow={accessPoint => (
              <TransmitterRow
                key={accessPoint.transmitterId}
                {...actions}
                transmitter={accessPoint}
                isUnderNetwork
              />
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  accessPoints: {
    marginBottom: SPACING.s,
    paddingLeft: SPACING.m,
    borderLeftWidth: 2,
  },
});
