import type { Day, DayRange } from '@point-sale/core/time/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from '@/components/ui/Calendar';
import { Chip, ChipGroup } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { formatRange, rangePresets } from '@/lib/dates';

type Preset = keyof typeof rangePresets;
type RangeChoice = Preset | DayRange;

/** A range that follows the business day while it is a preset. Spread `picker` on a `RangePicker`. */
export function useRange(initial: RangeChoice) {
  const { day } = useShop();
  const [choice, onChange] = useState(initial);
  const range = typeof choice === 'string' ? rangePresets[choice](day) : choice;
  return { range, picker: { choice, range, onChange } };
}

export function RangePicker({ choice, range, onChange }: ReturnType<typeof useRange>['picker']) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [firstDay, setFirstDay] = useState<Day | null>(null);
  const presets = (Object.keys(rangePresets) as Preset[]).map((value) => ({ value, label: t(value) }));

  function choose(chosen: RangeChoice) {
    setOpen(false);
    setFirstDay(null);
    onChange(chosen);
  }
  function pick(day: Day) {
    if (!firstDay) return setFirstDay(day);
    choose(day < firstDay ? { from: day, to: firstDay } : { from: firstDay, to: day });
  }

  return (
    <>
      <Chip
        icon="calendar"
        label={typeof choice === 'string' ? t(choice) : formatRange(range)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('Date range')} onClose={() => choose(choice)}>
          <ChipGroup<RangeChoice>
            label={t('Date range')}
            options={presets}
            value={choice}
            onChange={choose}
          />
          <Text variant="label">{firstDay ? t('Now tap the last day') : t('Or tap the first day')}</Text>
          <Calendar selected={firstDay ? { from: firstDay, to: firstDay } : range} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
