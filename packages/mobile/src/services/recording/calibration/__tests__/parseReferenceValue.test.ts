import { UserFacingError } from '../../../../helpers/errors';
import { parseReferenceValue } from '../parseReferenceValue';

it.each([
  ['1,25', 1.25],
  [' 1.25 ', 1.25],
  ['500', 500],
  [',5', 0.5],
  ['0,125', 0.125],
])('parses "%s" as %d', (text, expected) => {
  expect(parseReferenceValue(text)).toBe(expected);
});

it.each(['', '-5', '1e3', '12 lx', '1,250.5'])('refuses "%s"', text => {
  expect(() => parseReferenceValue(text)).toThrow(UserFacingError);
});

it.each(['1,250', '1.250'])('refuses "%s" as ambiguous', text => {
  expect(() => parseReferenceValue(text)).toThrow('no thousands separator');
});
