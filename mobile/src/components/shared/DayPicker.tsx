import type { Day } from '@point-sale/core/time/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Calendar } from '@/components/ui/Calendar';
import type { FieldFrameProps } from '@/components/ui/Input';
import { PickerField } from '@/components/ui/Select';
import { Sheet } from '@/components/ui/Sheet';
import { useShop } from '@/hooks/useShop';
import { formatDay } from '@/lib/dates';

export interface DayPickerProps extends FieldFrameProps {
  value: Day | null;
  onChange: (day: Day) => void;
  /** Makes the day optional. */
  onClear?: () => void;
  earliest?: Day;
  latest?: Day;
}

export function DayPicker({ value, onChange, onClear, earliest, latest, ...frame }: DayPickerProps) {
  const { t } = useTranslation();
  const { day: today } = useShop();
  const [open, setOpen] = useState(false);
  const closing =
    <Args extends unknown[]>(action: (...args: Args) => void) =>
    (...args: Args) => {
      setOpen(false);
      action(...args);
    };
  return (
    <>
      <PickerField
        {...frame}
        icon="calendar"
        text={value ? formatDay(value) : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={frame.label} onClose={() => setOpen(false)}>
          <Calendar
            selected={{ from: value ?? today, to: value ?? today }}
            onPick={closing(onChange)}
            {...{ earliest, latest }}
          />
          {onClear && <Button variant="outline" label={t('No date')} onPress={closing(onClear)} />}
        </Sheet>
      )}
    </>
  );
}
