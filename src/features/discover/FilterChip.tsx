import { useState, type ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { Sheet } from '@/components/overlay/Sheet';
import { Text } from '@/components/Text';

interface Props<Value> {
  name: string;
  icon?: IconName;
  hint?: string;
  /** The option without a value turns the filter off. */
  options: { value?: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that shows a filter's choice, and opens its options in a sheet. */
export function FilterChip<Value>({ name, icon, hint, options, value, onChange }: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = value && options.find((option) => option.value === value);

  function choose(next: Value | undefined): void {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      <Chip
        role="button"
        icon={icon}
        label={chosen ? chosen.label : name}
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={name} onClose={() => setOpen(false)}>
        {!!hint && <Text color="secondary">{hint}</Text>}
        <ChipGroup label={name}>
          {options.map((option) => (
            <Chip
              key={option.label}
              role="radio"
              icon={option.icon}
              label={option.label}
              selected={option.value === value}
              onPress={() => choose(option.value)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}
