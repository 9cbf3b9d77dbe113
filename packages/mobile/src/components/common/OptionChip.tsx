// A chip that shows the chosen option and opens the list of the others.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Chip } from './Chip';
import { OptionPicker, type OptionSelection } from './OptionPicker';

interface OptionChipProps<Value> extends OptionSelection<Value> {
  isFloating?: boolean;
}

/** A null `value` means no filter, and the chip then shows `title`. */
export function OptionChip<Value>({
  isFloating,
  ...selection
}: OptionChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = selection;
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={value === null ? title : label}
        accessibilityLabel={`${title}: ${label}`}
        icon={ChevronDown}
        isFloating={isFloating}
        isActive={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker {...selection} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
