import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EntrySheet, type EntryStart } from './EntrySheet';

export function EntryButton({
  label,
  variant,
  large,
  ...start
}: EntryStart & Pick<ButtonProps, 'label' | 'variant' | 'large'>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button {...{ label, variant, large }} onPress={() => setOpen(true)} className="grow" />
      {open && <EntrySheet {...start} onClose={() => setOpen(false)} />}
    </>
  );
}
