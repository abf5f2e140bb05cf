import { addDays, type Day, type DayRange } from '@point-sale/core/time/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { firstWeekday, formatDay, formatMonth, formatWeekday, startOfMonth } from '@/lib/dates';
import { IconButton } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

const run = (length: number) => Array.from({ length }, (_, index) => index);

interface CalendarProps {
  selected: DayRange;
  onPick: (day: Day) => void;
  earliest?: Day;
  latest?: Day;
}

/** One month of business days, which have no time or zone to get wrong. */
export function Calendar({ selected, onPick, earliest, latest }: CalendarProps) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(startOfMonth(selected.to));
  const corner = addDays(month, -((new Date(month).getUTCDay() - firstWeekday + 7) % 7));
  const step = (
    label: string,
    icon: 'chevron-left' | 'chevron-right' | 'chevrons-left' | 'chevrons-right',
    days: number,
  ) => (
    <IconButton
      variant="ghost"
      icon={icon}
      label={label}
      onPress={() => setMonth(startOfMonth(addDays(month, days)))}
    />
  );

  function cell(day: Day) {
    if (startOfMonth(day) !== month) return <View key={day} className="h-12 flex-1" />;
    const isSelected = day >= selected.from && day <= selected.to;
    return (
      <Touchable
        key={day}
        label={formatDay(day)}
        disabled={day < (earliest ?? day) || day > (latest ?? day)}
        onPress={() => onPick(day)}
        className={`h-12 flex-1 items-center justify-center ${isSelected ? 'bg-primary' : ''}`}
      >
        <Text variant="figure" tone={isSelected ? 'inverse' : 'foreground'}>
          {Number(day.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View className="flex-row items-center">
        {step(t('Previous year'), 'chevrons-left', -350)}
        {step(t('Previous month'), 'chevron-left', -1)}
        <Text variant="label" tone="foreground" className="flex-1 text-center">
          {formatMonth(month)}
        </Text>
        {step(t('Next month'), 'chevron-right', 31)}
        {step(t('Next year'), 'chevrons-right', 380)}
      </View>
      <View className="flex-row py-2">
        {run(7).map((column) => (
          <Text key={column} variant="tag" tone="subtle" className="flex-1 text-center">
            {formatWeekday(addDays(corner, column))}
          </Text>
        ))}
      </View>
      {run(6).map((week) => (
        <View key={week} className="flex-row">
          {run(7).map((column) => cell(addDays(corner, week * 7 + column)))}
        </View>
      ))}
    </View>
  );
}
