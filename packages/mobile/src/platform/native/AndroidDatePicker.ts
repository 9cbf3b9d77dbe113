// Android's date dialog, which takes its colours from the activity's theme.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../DatePicker';

export function AndroidDatePicker({
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
    })
  );

  // Opened once: opening it again on a render would reset the selected day.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
