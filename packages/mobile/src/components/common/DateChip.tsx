// A chip that shows a date and opens the system's date picker.
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useServices } from '../../context/ServicesContext';
import { formatDate } from '../../helpers/formatTime';
import { Chip } from './Chip';

interface DateChipProps {
  label: string;
  date: Date | null;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(date: Date): void;
}

export function DateChip({
  label,
  date,
  onChange,
  ...limits
}: DateChipProps): ReactElement {
  const { DatePicker, clock } = useServices().platform;
  const { colorScheme } = useDesignTokens();
  const [initialDate, setInitialDate] = useState<Date | null>(null);
  return (
    <>
      <Chip
        label={date ? `${label} ${formatDate(date.getTime())}` : label}
        icon={Calendar}
        isActive={date !== null}
        onPress={() =>
          setInitialDate(
            date ??
              limits.minimumDate ??
              limits.maximumDate ??
              new Date(clock.getTimeMs())
          )
        }
      />
      {initialDate && (
        <DatePicker
          {...limits}
          title={label}
          initialDate={initialDate}
          colorScheme={colorScheme}
          onDismiss={() => setInitialDate(null)}
          onSelect={selectedDate => {
            setInitialDate(null);
            onChange(selectedDate);
          }}
        />
      )}
    </>
  );
}
