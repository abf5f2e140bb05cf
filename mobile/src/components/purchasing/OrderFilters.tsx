import type { OrderFilter } from '@point-sale/till/purchasing/order-queries';
import { listVendors } from '@point-sale/till/purchasing/vendors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chips';
import { SearchInput } from '@/components/ui/SearchInput';
import { OptionSheet } from '@/components/ui/Select';
import { orderStatusLabels } from '@/constants/order-labels';
import { useTillQuery } from '@/hooks/useTillQuery';

export type Filter = Required<Omit<OrderFilter, 'limit'>>;
type Status = NonNullable<Filter['status']>;

const statusLabels: Record<Status, string> = { ...orderStatusLabels, late: 'Late', flagged: 'To check' };
const statuses = Object.keys(statusLabels) as Status[];

export const statusFilterOf = (text?: string) => statuses.find((status) => status === text) ?? null;

export function OrderFilters({ filter, onChange }: { filter: Filter; onChange: (filter: Filter) => void }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const vendors = useTillQuery(listVendors).data?.vendors ?? [];
  const vendor = vendors.find(({ id }) => id === filter.vendorId);
  const change = (edit: Partial<Filter>) => onChange({ ...filter, ...edit });
  return (
    <View className="gap-3 border-b border-rule p-4">
      <View className="flex-row gap-2">
        <SearchInput
          label={t('Search orders')}
          value={filter.text}
          onChangeText={(text) => change({ text })}
          className="flex-1"
        />
        <IconButton icon="truck" label={t('Filter by vendor')} onPress={() => setChoosing(true)} />
      </View>
      <ChipGroup<Filter['status']>
        scroll
        label={t('Status')}
        options={[
          { value: null, label: t('All') },
          ...statuses.map((value) => ({ value, label: t(statusLabels[value]) })),
        ]}
        value={filter.status}
        onChange={(status) => change({ status })}
      />
      {vendor && <Chip selected icon="x" label={vendor.name} onPress={() => change({ vendorId: null })} />}
      {choosing && (
        <OptionSheet
          title={t('Vendor')}
          options={[
            { value: null, label: t('All vendors') },
            ...vendors.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.vendorId}
          onChange={(vendorId) => change({ vendorId })}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
