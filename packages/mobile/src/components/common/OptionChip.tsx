// A chip that shows the selected option and opens the list of the others.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Chip } from './Chip';
import { OptionPicker, type OptionSelection } from './OptionPicker';

/** A null `value` means no filter, and the chip then shows `title`. */
export function OptionChip<Value>(
  selection: OptionSelection<Value>
): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = selection;
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={value === null ? title : label}
        accessibilityLabel={`${title}: ${label}`}
        icon={ChevronDown}
        isActive={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker {...selection} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
