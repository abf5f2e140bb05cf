import { listReportStores, type ReportScope } from '@point-sale/till/reports/scope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RangePicker, useRange } from '@/components/shared/RangePicker';
import { Chip } from '@/components/ui/Chips';
import { OptionSheet } from '@/components/ui/Select';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

/** The dates and stores of a report, starting from the till's own store or from all. Spread `picker` on a `ScopePicker`. */
export function useReportScope(initial: Parameters<typeof useRange>[0], { allStores = false } = {}) {
  const { store } = useShop();
  const { range, picker: dates } = useRange(initial);
  const [chosenId, onStore] = useState<string | null | undefined>(allStores ? null : undefined);
  const storeId = chosenId === undefined ? store.id : chosenId;
  const scope: ReportScope = { storeId, range };
  return { scope, picker: { dates, storeId, onStore } };
}

type Picker = ReturnType<typeof useReportScope>['picker'];

/** Nothing for someone who has one store. */
export function StorePicker({ storeId, onStore }: Omit<Picker, 'dates'>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const stores = useTillQuery(listReportStores).data ?? [];
  const all = { value: null, label: t('All stores') };
  const options = [all, ...stores.map(({ id, name }) => ({ value: id, label: name }))];
  const chosen = options.find(({ value }) => value === storeId) ?? all;
  if (stores.length < 2) return null;
  return (
    <View className="shrink flex-row">
      <Chip icon="map-pin" label={chosen.label} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet<string | null>
          title={t('Stores')}
          options={options}
          value={storeId}
          onChange={onStore}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

export const ScopePicker = ({ dates, ...stores }: Picker) => (
  <View className="max-w-full flex-row gap-2">
    <RangePicker {...dates} />
    <StorePicker {...stores} />
  </View>
);
