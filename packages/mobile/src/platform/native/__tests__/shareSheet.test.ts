import Share from 'react-native-share';

import { shareSheet } from '../shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares a file by its percent-encoded URL', async () => {
  await shareSheet.shareFile('/cache/Site #2 50%.csv', 'text/csv');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/Site%20%232%2050%25.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('shares text without failing on cancellation', async () => {
  await shareSheet.shareText('Join my fleet');
  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Join my fleet',
    failOnCancel: false,
  });
});
