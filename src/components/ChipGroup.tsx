import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface ChipGroupProps<Value> {
  options: readonly Value[];
  selectedValues: Value[];
  getLabel(value: Value): string;
  onChange(selectedValues: Value[]): void;
}

/** A multiple choice. The selection keeps the order of the options. */
export function ChipGroup<Value extends string>({
  options,
  selectedValues,
  getLabel,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  function toggleValue(value: Value): void {
    onChange(
      options.filter(option => (option === value ? !selectedValues.includes(option) : selectedValues.includes(option))),
    );
  }

  return (
    <ChipRow>
      {options.map(option => (
        <Chip
          key={option}
          role="checkbox"
          label={getLabel(option)}
          isSelected={selectedValues.includes(option)}
          onPress={() => toggleValue(option)}
        />
      ))}
    </ChipRow>
  );
}
