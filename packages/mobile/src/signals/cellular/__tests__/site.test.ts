import { describeSite, getSite } from '../site';

it('splits an LTE cell id into eNB and sector', () => {
  const site = getSite({ networkType: 'LTE', cellId: '2744321' });

  expect(describeSite(site)).toBe('eNB 10720 · sector 1');
});

it.each([
  ['NR', '2744321'],
  ['LTE', ''],
  ['LTE', '6'],
  ['LTE', '10720-1'],
  ['LTE', '68719476734'],
])('gives no site for %s cell %j', (networkType, cellId) => {
  expect(getSite({ networkType, cellId })).toBeNull();
});
