import { worksIn } from '@point-sale/core/access/permissions';
import { paymentMethods, type PaymentMethod } from '@point-sale/core/sales/schemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DrawerTotals } from '@/components/sales/DrawerTotals';
import { FilterChip } from '@/components/sales/FilterChip';
import { ReceiptSearchField, searchFor } from '@/components/sales/ReceiptSearchField';
import { SaleList } from '@/components/sales/SaleList';
import { SaleView } from '@/components/sales/SaleView';
import { EmptyState } from '@/components/shared/EmptyState';
import { RangePicker, useRange } from '@/components/shared/RangePicker';
import { Screen } from '@/components/shared/Screen';
import { SplitView } from '@/components/shared/SplitView';
import { Chip } from '@/components/ui/Chips';
import { methodLabels } from '@/constants/payment-labels';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';

export default function SalesScreen() {
  const { t } = useTranslation();
  const { can, users, store, formats } = useShop();
  const { isTablet, isFlat } = useLayout();
  const { range, picker } = useRange('Today');
  const [cashierId, setCashierId] = useState<string | null>(null);
  const [method, setMethod] = useState<PaymentMethod | null>(null);
  const [text, setText] = useState('');
  // A customer seldom knows the day, so a search looks through them all.
  const search = text.trim() ? searchFor(text, formats) : undefined;
  const totals = search ? undefined : <DrawerTotals range={range} cashierId={cashierId} />;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const open = (id: string) =>
    isTablet ? setSelectedId(id) : router.push({ pathname: '/sales/[id]', params: { id } });
  const cashiers = users
    .filter((user) => worksIn(user, store.id))
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  const methods = paymentMethods.map((value) => ({ value, label: t(methodLabels[value]) }));

  const filters = (
    <>
      {search ? (
        <Chip icon="x" label={t('All days')} onPress={() => setText('')} />
      ) : (
        <RangePicker {...picker} />
      )}
      {can('viewAllSales') && (
        <FilterChip
          title={t('Cashier')}
          all={t('All staff')}
          options={cashiers}
          value={cashierId}
          onChange={setCashierId}
        />
      )}
      <FilterChip
        title={t('Payment method')}
        all={t('All methods')}
        options={methods}
        value={method}
        onChange={setMethod}
      />
    </>
  );
  return (
    <Screen fill width="full" title={can('viewAllSales') ? t('Sales') : t('My sales')} actions={filters}>
      {isTablet && !isFlat && totals}
      <SplitView
        list={
          <>
            <ReceiptSearchField text={text} onChangeText={setText} onFound={open} />
            <SaleList
              header={isTablet && !isFlat ? undefined : totals}
              filter={{ ...(search ? { search } : { range }), cashierId, method }}
              selectedId={isTablet ? selectedId : null}
              onOpen={open}
            />
          </>
        }
        detail={
          selectedId ? (
            <SaleView saleId={selectedId} />
          ) : (
            <EmptyState
              icon="file-text"
              title={t('Choose a sale')}
              message={t('Its items, payments and receipt appear here.')}
            />
          )
        }
      />
    </Screen>
  );
}
