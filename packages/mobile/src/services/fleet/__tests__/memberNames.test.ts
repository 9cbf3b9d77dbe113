import { getMemberName } from '../memberNames';

const TOM = { uid: '3f2a91c0', displayName: 'Tom Okafor' };

test('a unique name has no tag', () => {
  const users = [TOM, { uid: '77b0e1d2', displayName: 'Priya' }, TOM];

  expect(getMemberName(TOM, users)).toBe('Tom Okafor');
});

test.each(['Tom Okafor', 'tom  OKAFOR'])(
  'another user called "%s" adds the tag',
  displayName => {
    expect(getMemberName(TOM, [{ uid: '77b0e1d2', displayName }])).toBe(
      'Tom Okafor #3F2A'
    );
  }
);

test("the tag grows until it differs from the other user's", () => {
  expect(getMemberName(TOM, [{ ...TOM, uid: '3f2a9fff' }])).toBe(
    'Tom Okafor #3F2A91'
  );
});
