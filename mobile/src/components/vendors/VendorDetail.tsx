import { listOrders } from '@point-sale/till/purchasing/order-queries';
import { readVendor } from '@point-sale/till/purchasing/vendors';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openOrder, OrderRow } from '@/components/purchasing/OrderRow';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { Loaded } from '@/components/shared/Loaded';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { usePagedQuery, useTillQuery } from '@/hooks/useTillQuery';
import { StatementList } from './StatementList';
import { VendorActions } from './VendorActions';
import { VendorSummary } from './VendorSummary';

function VendorOrders({ vendorId, header }: { vendorId: string; header: ReactElement }) {
  const { t } = useTranslation();
  return (
    <List
      query={usePagedQuery(listOrders, { vendorId })}
      header={header}
      renderRow={(order) => (
        <View className="px-1 md:px-3">
          <OrderRow order={order} onOpen={openOrder} />
        </View>
      )}
      empty={
        <EmptyState
          icon="clipboard"
          title={t('No orders yet')}
          message={t('This store has not ordered from this vendor.')}
        >
          <Button
            label={t('New order')}
            onPress={() => router.push({ pathname: '/orders/create', params: { vendorId } })}
          />
        </EmptyState>
      }
    />
  );
}

export function VendorDetail({ vendorId }: { vendorId: string }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'statement' | 'orders'>('statement');
  const Tab = tab === 'statement' ? StatementList : VendorOrders;
  const tabs = [
    { value: 'statement', label: t('Statement') },
    { value: 'orders', label: t('Orders') },
  ] as const;
  return (
    <Loaded query={useTillQuery(readVendor, vendorId)}>
      {(vendor) => (
        <>
          <Tab
            vendorId={vendorId}
            header={
              <View className="gap-4 p-4 md:px-6 md:pt-6">
                <VendorSummary vendor={vendor} />
                <ChipGroup label={t('Show')} options={tabs} value={tab} onChange={setTab} />
              </View>
            }
          />
          <View className="border-t border-rule px-4 py-3 md:px-6">
            <VendorActions vendor={vendor} />
          </View>
        </>
      )}
    </Loaded>
  );
}
