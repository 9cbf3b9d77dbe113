// Parses the value that the user read from a reference meter.
import { parseDecimalInput } from '../../../helpers/decimalInput';
import { UserFacingError } from '../../../helpers/errors';

export function parseReferenceValue(text: string): number {
  const value = parseDecimalInput(text);
  if (Number.isNaN(value)) {
    throw new UserFacingError(
      'Enter the meter’s value as a number with no thousands separator and at most two decimals, such as 1250 or 62.5.'
    );
  }
  return value;
}
