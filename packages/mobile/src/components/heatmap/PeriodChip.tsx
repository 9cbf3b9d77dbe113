// The chip that limits the map to recent days or to a range of dates.
import { formatISO, max, min, parseISO, subDays } from 'date-fns';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { formatDate } from '../../helpers/formatTime';
import { useStartOfToday } from '../../hooks/common/useStartOfToday';
import type { MapPeriod } from '../../stores/mapSelectionStore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { DateChip } from '../common/DateChip';
import { ModalSheet } from '../common/ModalSheet';
import { SelectableCard } from '../common/SelectableCard';

interface PeriodChipProps {
  period: MapPeriod;
  /** Shown above the options. */
  note?: string;
  onChange(period: MapPeriod): void;
}

const DAY_COUNTS = [null, 1, 7, 30];

function getPeriodLabel({ periodDayCount, dateRange }: MapPeriod): string {
  if (dateRange) {
    return [...new Set([dateRange.startDate, dateRange.endDate])]
      .map(date => formatDate(parseISO(date).getTime()))
      .join(' – ');
  }
  if (periodDayCount === null) {
    return 'All';
  }
  return periodDayCount === 1 ? 'Today' : `Last ${periodDayCount} days`;
}

function PeriodSheet({
  period: { periodDayCount, dateRange },
  note,
  onChange,
  onClose,
}: PeriodChipProps & { onClose(): void }): ReactElement {
  const todayMs = useStartOfToday();
  const startDate = dateRange
    ? parseISO(dateRange.startDate)
    : subDays(todayMs, 6);
  const endDate = dateRange ? parseISO(dateRange.endDate) : new Date(todayMs);

  function selectDates(start: Date, end: Date): void {
    const formatDay = (date: Date): string =>
      formatISO(date, { representation: 'date' });
    onChange({
      periodDayCount: null,
      dateRange: { startDate: formatDay(start), endDate: formatDay(end) },
    });
  }

  return (
    <ModalSheet title="Period" onClose={onClose}>
      {note !== undefined && <AppText color="secondaryText">{note}</AppText>}
      {DAY_COUNTS.map(dayCount => {
        const option = { periodDayCount: dayCount, dateRange: null };
        return (
          <SelectableCard
            key={getPeriodLabel(option)}
            title={getPeriodLabel(option)}
            isSelected={!dateRange && dayCount === periodDayCount}
            onPress={() => {
              onClose();
              onChange(option);
            }}
          />
        );
      })}
      <SelectableCard
        title="Range of dates"
        isSelected={dateRange !== null}
        onPress={() => selectDates(startDate, endDate)}
      />
      {dateRange && (
        <>
          <ChipRow isWrapped>
            <DateChip
              label="From"
              date={startDate}
              onChange={date => selectDates(date, max([date, endDate]))}
            />
            <DateChip
              label="To"
              date={endDate}
              onChange={date => selectDates(min([date, startDate]), date)}
            />
          </ChipRow>
          <Button label="Done" onPress={onClose} />
        </>
      )}
    </ModalSheet>
  );
}

export function PeriodChip({
  period,
  note,
  onChange,
}: PeriodChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = getPeriodLabel(period);
  const isActive = (period.periodDayCount ?? period.dateRange) !== null;
  return (
    <>
      <Chip
        label={isActive ? label : 'Period'}
        accessibilityLabel={`Period: ${label}`}
        icon={ChevronDown}
        isActive={isActive}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeriodSheet
          period={period}
          note={note}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
