import { worksIn } from '@point-sale/core/access/permissions';
import { paymentMethods, type PaymentMethod } from '@point-sale/core/sales/schemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DrawerTotals } from '@/components/sales/DrawerTotals';
import { FilterChip } from '@/components/sales/FilterChip';
import { SaleList } from '@/components/sales/SaleList';
import { SaleView } from '@/components/sales/SaleView';
import { EmptyState } from '@/components/shared/EmptyState';
import { RangePicker, useRange } from '@/components/shared/RangePicker';
import { Screen } from '@/components/shared/Screen';
import { SplitView } from '@/components/shared/SplitView';
import { methodLabels } from '@/constants/payment-labels';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';

export default function SalesScreen() {
  const { t } = useTranslation();
  const { can, users, store } = useShop();
  const { isTablet } = useLayout();
  const { range, picker } = useRange('Today');
  const [cashierId, setCashierId] = useState<string | null>(null);
  const [method, setMethod] = useState<PaymentMethod | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const open = (id: string) =>
    isTablet ? setSelectedId(id) : router.push({ pathname: '/sales/[id]', params: { id } });
  const cashiers = users
    .filter((user) => worksIn(user, store.id))
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  const methods = paymentMethods.map((value) => ({ value, label: t(methodLabels[value]) }));

  const filters = (
    <>
      <RangePicker {...picker} />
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
      <DrawerTotals range={range} cashierId={cashierId} />
      <SplitView
        list={
          <SaleList
            filter={{ range, cashierId, method }}
            selectedId={isTablet ? selectedId : null}
            onOpen={open}
          />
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
