// A searchable list of WiFi networks or Bluetooth devices, live or saved.
import { useMemo, type ReactElement } from 'react';

import { groupByNetwork } from '../../signals/wifi/wifiNetworks';
import { SearchableList } from '../common/SearchableList';
import type { ListSearch } from '../common/SearchModal';
import { FollowNotice } from './FollowNotice';
import { NetworkRow } from './NetworkRow';
import {
  getTransmitterSearchText,
  TransmitterRow,
  type ListedTransmitter,
  type TransmitterActions,
} from './TransmitterRow';

interface TransmitterListProps extends TransmitterActions {
  transmitters: ListedTransmitter[];
}

/** Each action changes the screen under the search, so it closes the search. */
function bindActions(
  actions: TransmitterActions,
  { closeSearch }: ListSearch
): TransmitterActions {
  return {
    ...actions,
    onFollow: source => closeSearch(() => actions.onFollow(source)),
    onShowTime: timeMs => closeSearch(() => actions.onShowTime?.(timeMs)),
  };
}

function NetworkList({
  transmitters,
  ...actions
}: TransmitterListProps): ReactElement {
  const networks = useMemo(() => groupByNetwork(transmitters), [transmitters]);
  return (
    <SearchableList
      title="WiFi networks"
      searchPlaceholder="Name or address"
      items={networks}
      getKey={([key]) => key}
      getSearchText={([, accessPoints]) =>
        accessPoints
          .map(accessPoint => getTransmitterSearchText('wifi', accessPoint))
          .join(' ')
      }
      renderRow={([, accessPoints], search) =>
        accessPoints[0].name ? (
          <NetworkRow
            {...bindActions(actions, search)}
            name={accessPoints[0].name}
            accessPoints={accessPoints}
            matcher={search.matcher}
          />
        ) : (
          <TransmitterRow
            {...bindActions(actions, search)}
            transmitter={accessPoints[0]}
          />
        )
      }
    />
  );
}

function DeviceList({
  transmitters,
  ...actions
}: TransmitterListProps): ReactElement {
  return (
    <SearchableList
      title="Bluetooth devices"
      searchPlaceholder="Name or address"
      items={transmitters}
      getKey={device => device.transmitterId}
      getSearchText={device => getTransmitterSearchText('ble', device)}
      renderRow={(device, search) => (
        <TransmitterRow
          {...bindActions(actions, search)}
          transmitter={device}
        />
      )}
    />
  );
}

const LISTS = { wifi: NetworkList, ble: DeviceList };

export function TransmitterList(props: TransmitterListProps): ReactElement {
  const List = LISTS[props.scanType];
  return (
    <>
      {(props.transmitters.length > 0 || props.followedSource) && (
        <FollowNotice {...props} />
      )}
      <List {...props} />
    </>
  );
}
