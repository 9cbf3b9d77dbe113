// A list row that shows the chosen option and opens the list of the others.
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import { ListRow } from './ListRow';
import { OptionPicker, type OptionSelection } from './OptionPicker';

interface OptionRowProps<Value> extends OptionSelection<Value> {
  icon: LucideIcon;
}

export function OptionRow<Value>({
  icon,
  ...selection
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = selection;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker {...selection} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
