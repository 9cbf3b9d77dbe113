// The system date picker of the current platform.
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../DatePicker';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
