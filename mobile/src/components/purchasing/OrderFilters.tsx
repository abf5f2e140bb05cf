import type { OrderFilter } from '@point-sale/till/purchasing/order-queries';
import { listVendorChoices } from '@point-sale/till/purchasing/vendors';
import { memo, useState } from 'react';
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

interface VendorFilterProps {
  vendorId: string | null;
  onChange: (vendorId: string | null) => void;
}

function ChosenVendor({ vendorId, onChange }: VendorFilterProps) {
  const vendor = useTillQuery(listVendorChoices).data?.find(({ id }) => id === vendorId);
  return (
    <View className="flex-row">
      {vendor && <Chip selected icon="x" label={vendor.name} onPress={() => onChange(null)} />}
    </View>
  );
}

function VendorChoice({ vendorId, ...sheet }: VendorFilterProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { data: vendors = [] } = useTillQuery(listVendorChoices);
  const options = [
    { value: null, label: t('All vendors') },
    ...vendors.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <OptionSheet title={t('Vendor')} options={options} value={vendorId} {...sheet} />;
}

interface OrderFiltersProps {
  filter: Filter;
  onChange: (filter: Filter) => void;
}

export const OrderFilters = memo(function OrderFilters({ filter, onChange }: OrderFiltersProps) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const change = (edit: Partial<Filter>) => onChange({ ...filter, ...edit });
  const byVendor: VendorFilterProps = {
    vendorId: filter.vendorId,
    onChange: (vendorId) => change({ vendorId }),
  };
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
      {!!filter.vendorId && <ChosenVendor {...byVendor} />}
      {choosing && <VendorChoice {...byVendor} onClose={() => setChoosing(false)} />}
    </View>
  );
});
