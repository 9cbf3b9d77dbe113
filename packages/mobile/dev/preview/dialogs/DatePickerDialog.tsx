// The stand-in for the system date picker.
import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';

import type { DatePickerProps } from '../../../src/platform/DatePicker';
import { SystemDialog } from './SystemDialog';

function formatInputDate(date?: Date): string | undefined {
  return date && format(date, 'yyyy-MM-dd');
}

export function DatePickerDialog(props: DatePickerProps): ReactNode {
  return (
    <SystemDialog
      role="dialog"
      title={props.title}
      confirmLabel="OK"
      colorScheme={props.colorScheme}
      onConfirm={fields => props.onSelect(parseISO(String(fields.get('date'))))}
      onCancel={props.onDismiss}
    >
      <input
        type="date"
        name="date"
        aria-label="Date"
        required
        defaultValue={formatInputDate(props.initialDate)}
        min={formatInputDate(props.minimumDate)}
        max={formatInputDate(props.maximumDate)}
      />
    </SystemDialog>
  );
}
