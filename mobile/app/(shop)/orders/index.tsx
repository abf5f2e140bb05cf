import { listOrders, type OrderSummary } from '@point-sale/till/purchasing/order-queries';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderDetail } from '@/components/purchasing/OrderDetail';
import { OrderFilters, statusFilterOf, type Filter } from '@/components/purchasing/OrderFilters';
import { openOrder, OrderRow } from '@/components/purchasing/OrderRow';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { Screen } from '@/components/shared/Screen';
import { SplitView } from '@/components/shared/SplitView';
import { Button } from '@/components/ui/Button';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/useTillQuery';

export default function OrdersScreen() {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { status } = useLocalSearchParams<{ status?: string }>();
  const [filter, setFilter] = useState<Filter>({ status: statusFilterOf(status), vendorId: null, text: '' });
  const [chosenId, setChosenId] = useState<string>();
  const query = usePagedQuery(listOrders, filter);
  const refilter = useCallback((changed: Filter) => {
    setFilter(changed);
    setChosenId(undefined);
  }, []);
  // A filter's first order stays shown once it is, even if a newer one syncs in or it stops matching.
  const firstId = query.isPlaceholderData ? undefined : query.data?.[0]?.id;
  if (!chosenId && firstId) setChosenId(firstId);
  const shownId = isTablet ? chosenId : undefined;
  const renderRow = useCallback(
    (order: OrderSummary) => (
      <OrderRow order={order} selected={order.id === shownId} onOpen={isTablet ? setChosenId : openOrder} />
    ),
    [shownId, isTablet],
  );
  const create = () => router.push('/orders/create');
  const noneYet =
    query.data?.length === 0 && !query.isPlaceholderData && !Object.values(filter).some(Boolean);

  const list = (
    <>
      <OrderFilters filter={filter} onChange={refilter} />
      <List
        query={query}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="search"
            title={t('No orders match')}
            message={t('Try another search or filter.')}
          />
        }
      />
    </>
  );
  return (
    <Screen
      title={t('Purchase orders')}
      back="/menu"
      width="full"
      fill
      actions={
        <>
          <Button
            variant="outline"
            label={t('New delivery')}
            icon="download"
            onPress={() => router.push('/deliveries/create')}
          />
          <Button label={t('New order')} icon="plus" onPress={create} />
        </>
      }
    >
      {noneYet ? (
        <EmptyState
          icon="clipboard"
          title={t('No orders yet')}
          message={t('Order from a vendor, then count the goods in when they come.')}
        >
          <Button label={t('Create first order')} onPress={create} />
        </EmptyState>
      ) : (
        <SplitView list={list} detail={shownId && <OrderDetail key={shownId} id={shownId} />} />
      )}
    </Screen>
  );
}
