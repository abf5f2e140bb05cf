import { foldText } from '@point-sale/core/catalog/search';
import type { VendorAccount } from '@point-sale/till/purchasing/vendors';
import { termsName } from '@point-sale/till/purchasing/wording';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { inMemory } from '@/components/shared/Loaded';
import { Badge } from '@/components/ui/Badge';
import { ChipGroup } from '@/components/ui/Chips';
import { FigureLine } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { SearchInput } from '@/components/ui/SearchInput';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';

/** An archived vendor stays in view until its balance is settled. */
export const isListed = ({ archived, balance }: VendorAccount) => !archived || balance !== 0;

const filters = {
  All: isListed,
  Overdue: ({ overdue }: VendorAccount) => overdue > 0,
  Archived: ({ archived }: VendorAccount) => archived,
};
type FilterName = keyof typeof filters;

interface VendorListProps {
  vendors: VendorAccount[];
  owed: number;
  overdue: number;
  selectedId?: string;
  onOpen: (vendorId: string) => void;
}

export function VendorList({ vendors, owed, overdue, selectedId, onOpen }: VendorListProps) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const { isFlat } = useLayout();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<FilterName>('All');
  const shown = vendors
    .filter(filters[filter])
    .filter(({ name, contactName }) => foldText(`${name} ${contactName}`).includes(foldText(search.trim())));

  const renderRow = (vendor: VendorAccount) => (
    <Row
      title={vendor.name}
      subtitle={termsName(vendor.termsDays, t)}
      figure={money(Math.abs(vendor.balance))}
      caption={vendor.balance < 0 ? t('Credit') : undefined}
      badges={
        <>
          {vendor.overdue > 0 && (
            <Badge tone="danger" label={t('{{amount}} overdue', { amount: money(vendor.overdue) })} />
          )}
          {vendor.archived && <Badge label={t('Archived')} />}
        </>
      }
      selected={vendor.id === selectedId}
      onPress={() => onOpen(vendor.id)}
    />
  );
  const overview = (
    <View className="gap-3 border-b border-rule p-4">
      <View>
        <FigureLine total label={t('Total owed')} value={money(owed)} />
        {overdue > 0 && <FigureLine label={t('Overdue')} value={money(overdue)} tone="danger" />}
      </View>
      <SearchInput label={t('Search vendors')} value={search} onChangeText={setSearch} />
      <ChipGroup
        scroll
        label={t('Show')}
        options={(Object.keys(filters) as FilterName[]).map((value) => ({ value, label: t(value) }))}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );
  return (
    <>
      {!isFlat && overview}
      <List
        header={isFlat ? overview : undefined}
        query={inMemory(shown)}
        extraData={selectedId}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="search"
            title={t('No vendors match')}
            message={t('Try another search or filter.')}
          />
        }
      />
    </>
  );
}
