import fc from 'fast-check';

import { escapeText, unescapeText } from '../textEscaping';
import { anyText } from './surveyArbitraries';

test('unescapeText reverses escapeText', () => {
  fc.assert(
    fc.property(anyText, text => {
      expect(unescapeText(escapeText(text))).toBe(text);
    }),
    { seed: 5, numRuns: 3000 }
  );
});

test.each([
  '=1+1',
  '+31 6',
  '-x',
  '@home',
  ' =A1',
  '=1\n+1',
  '007',
  '1e5',
  '1.e5',
  'Jun 5',
  '10 AM',
  '3/4',
  'TRUE',
  "'quoted",
])('prefixes %j, which a spreadsheet would change', text => {
  expect(escapeText(text)).toBe(`'${text}`);
});

test.each(['Office', '2nd floor', '02:00:00:00:00:01'])(
  'leaves %j as it is',
  text => {
    expect(escapeText(text)).toBe(text);
  }
);

test('keeps an apostrophe that belongs to an unescaped name', () => {
  expect(unescapeText("'t Hoekje")).toBe("'t Hoekje");
});
