// A modal list of options, of which the user chooses one.
import type { ReactElement } from 'react';

import { ModalSheet } from './ModalSheet';
import { SelectableCard } from './SelectableCard';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionSelection<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface OptionPickerProps<Value> extends OptionSelection<Value> {
  onClose(): void;
}

export function OptionPicker<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionPickerProps<Value>): ReactElement {
  return (
    <ModalSheet title={title} onClose={onClose}>
      {options.map((option, index) => (
        <SelectableCard
          key={index}
          title={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
    </ModalSheet>
  );
}
