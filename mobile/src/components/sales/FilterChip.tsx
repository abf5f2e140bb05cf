import { useState } from 'react';
import { Chip, type Option } from '@/components/ui/Chips';
import { OptionSheet } from '@/components/ui/Select';

interface FilterChipProps<Value> {
  title: string;
  /** The label of the choice that filters nothing out. */
  all: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value>({ all, options, ...choice }: FilterChipProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find(({ value }) => value === choice.value);
  return (
    <>
      <Chip label={chosen?.label ?? all} selected={chosen !== undefined} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          {...choice}
          options={[{ value: null, label: all }, ...options]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
