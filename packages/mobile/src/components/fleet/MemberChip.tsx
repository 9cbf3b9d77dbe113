// The chip that limits a list or the Fleet layer to one person's uploads.
import type { ReactElement } from 'react';

import { formatCount, joinDetails } from '../../helpers/formatNumber';
import { useFleetUploaders } from '../../hooks/fleet/useFleetUploaders';
import { useMemberName } from '../../hooks/fleet/useMemberName';
import { OptionChip } from '../common/OptionChip';
import type { Option } from '../common/OptionPicker';

interface MemberChipProps {
  /** A user id, or null for everyone. */
  value: string | null;
  onChange(value: string | null): void;
}

export function MemberChip({ value, onChange }: MemberChipProps): ReactElement {
  const uploaders = useFleetUploaders();
  const getName = useMemberName(uploaders);
  const options: Option<string | null>[] = [
    { value: null, label: 'Everyone' },
    ...uploaders.map(uploader => ({
      value: uploader.uid,
      label: getName(uploader),
      description: joinDetails(
        formatCount(uploader.uploadCount, 'upload'),
        formatCount(uploader.readingCount, 'reading'),
        !uploader.isMember && 'former member'
      ),
    })),
  ];
  // The list is unavailable offline, and omits whoever withdrew every upload.
  if (!options.some(option => option.value === value)) {
    options.push({ value, label: 'One member' });
  }
  return (
    <OptionChip
      title="Member"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
