import { createRadioDetail } from '../../../../test/factories';
import { describeNetwork, groupByNetwork } from '../wifiNetworks';

function getGroupedIds(names) {
  const accessPoints = names.map((name, index) =>
    createRadioDetail({ name, transmitterId: index })
  );
  return groupByNetwork(accessPoints).map(([, group]) =>
    group.map(accessPoint => accessPoint.transmitterId)
  );
}

test('access points with one name are one network, in the order of the first', () => {
  expect(getGroupedIds(['Office', 'Guest', 'Office'])).toEqual([[0, 2], [1]]);
});

test('hidden access points are not one network', () => {
  expect(getGroupedIds([null, null])).toEqual([[0], [1]]);
});

test('a network names each of its bands once', () => {
  const accessPoints = [5180, 2437, 2412].map(frequencyMHz =>
    createRadioDetail({ frequencyMHz })
  );

  expect(describeNetwork(accessPoints)).toBe(
    '3 access points · 2.4 GHz, 5 GHz'
  );
});
