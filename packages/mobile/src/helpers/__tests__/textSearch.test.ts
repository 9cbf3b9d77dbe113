import { createTextMatcher } from '../textSearch';

test.each([
  ['OFFICE', 'Office 5G', true],
  ['5g office', 'Office 5G', true],
  ['cafe', 'Café Müller', true],
  ['ann’s', "Ann's phone", true],
  ['a4:2b', '02:A4:2B:00:00:01', true],
  ['office 6g', 'Office 5G', false],
  ['.*', 'Office 5G', false],
])('the query %j matches %j: %s', (query, text, expected) => {
  expect(createTextMatcher(query)(text)).toBe(expected);
});

test('a blank query has no matcher', () => {
  expect(createTextMatcher('  ')).toBeNull();
});
