// The chips that filter the archive by signal type and date range.
import { SIGNAL_TYPES } from '@wavetrail/shared';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { SurveyType } from '../../models/survey';
import {
  EMPTY_ARCHIVE_FILTER,
  type ArchiveFilter,
} from '../../services/archive/archiveFilter';
import { getSurveyTypeLabel } from '../../signals/signalDefinitions';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { DateChip } from '../common/DateChip';
import { OptionChip } from '../common/OptionChip';
import type { Option } from '../common/OptionPicker';

const TYPE_OPTIONS: Option<SurveyType | null>[] = [
  { value: null, label: 'All types' },
  ...[...SIGNAL_TYPES, 'background' as const].map(value => ({
    value,
    label: getSurveyTypeLabel(value),
  })),
];

interface ArchiveFilterChipsProps {
  filter: ArchiveFilter;
  onChange(filter: ArchiveFilter): void;
}

export function ArchiveFilterChips({
  filter,
  onChange,
}: ArchiveFilterChipsProps): ReactElement {
  const { surveyType, firstDate, lastDate } = filter;
  return (
    <ChipRow>
      {(surveyType ?? firstDate ?? lastDate) !== null && (
        <Chip
          label="Clear"
          icon={X}
          onPress={() => onChange(EMPTY_ARCHIVE_FILTER)}
        />
      )}
      <OptionChip
        title="Signal type"
        options={TYPE_OPTIONS}
        value={surveyType}
        onChange={value => onChange({ ...filter, surveyType: value })}
      />
      <DateChip
        label="From"
        date={firstDate}
        maximumDate={lastDate ?? undefined}
        onChange={date => onChange({ ...filter, firstDate: date })}
      />
      <DateChip
        label="To"
        date={lastDate}
        minimumDate={firstDate ?? undefined}
        onChange={date => onChange({ ...filter, lastDate: date })}
      />
    </ChipRow>
  );
}
