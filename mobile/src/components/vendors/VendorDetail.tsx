import type { Operator } from '@point-sale/till/operations/operator';
import { listOrders, type OrderSummary } from '@point-sale/till/purchasing/order-queries';
import { readStatement, type StatementLine } from '@point-sale/till/purchasing/statement';
import { readVendor } from '@point-sale/till/purchasing/vendors';
import { topics } from '@point-sale/till/syncing/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToCheckBanner } from '@/components/bills/ToCheckBanner';
import { openBill } from '@/components/purchasing/open-document';
import { openOrder, OrderRow } from '@/components/purchasing/OrderRow';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { Loaded } from '@/components/shared/Loaded';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { usePagedQuery, useTillQuery } from '@/hooks/useTillQuery';
import { StatementRow } from './StatementRow';
import { startOrder, VendorActions } from './VendorActions';
import { VendorSummary } from './VendorSummary';

type Tab = 'statement' | 'orders';
type Activity = { id: string } & ({ line: StatementLine } | { order: OrderSummary });

/** Newest first. One query for both tabs, so that changing tab keeps the list and its place. */
async function listActivity(
  operator: Operator,
  { vendorId, tab, limit }: { vendorId: string; tab: Tab; limit?: number },
): Promise<Activity[]> {
  if (tab === 'orders') {
    return (await listOrders(operator, { vendorId, limit })).map((order) => ({ id: order.id, order }));
  }
  const { lines } = await readStatement(operator, vendorId, { latest: limit });
  return lines.reverse().map((line) => ({ id: `${line.id}:${line.part}`, line }));
}
listActivity.reads = topics('purchasing');

function NoActivity({ vendorId, tab }: { vendorId: string; tab: Tab }) {
  const { t } = useTranslation();
  return tab === 'statement' ? (
    <EmptyState
      icon="book-open"
      title={t('Nothing yet')}
      message={t('Invoices, deliveries, returns and payments appear here, with a running balance.')}
    />
  ) : (
    <EmptyState
      icon="clipboard"
      title={t('No orders yet')}
      message={t('This store has not ordered from this vendor.')}
    >
      <Button label={t('New order')} onPress={() => startOrder(vendorId)} />
    </EmptyState>
  );
}

export function VendorDetail({ vendorId }: { vendorId: string }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('statement');
  const activity = usePagedQuery(listActivity, { vendorId, tab });
  const tabs = [
    { value: 'statement', label: t('Statement') },
    { value: 'orders', label: t('Orders') },
  ] as const;
  const renderRow = (item: Activity) => (
    <View className="px-1 md:px-3">
      {'order' in item ? (
        <OrderRow order={item.order} hideVendor onOpen={openOrder} />
      ) : (
        <StatementRow line={item.line} onOpen={openBill} />
      )}
    </View>
  );
  return (
    <Loaded query={useTillQuery(readVendor, vendorId)}>
      {(vendor) => (
        <>
          <List
            query={activity}
            header={
              <View className="gap-4 p-4 md:px-6 md:pt-6">
                <VendorSummary vendor={vendor} />
                <ToCheckBanner vendorId={vendor.id} />
                <ChipGroup label={t('Show')} options={tabs} value={tab} onChange={setTab} />
              </View>
            }
            renderRow={renderRow}
            empty={<NoActivity vendorId={vendorId} tab={tab} />}
          />
          <View className="border-t border-rule px-4 py-3 md:px-6">
            <VendorActions vendor={vendor} />
          </View>
        </>
      )}
    </Loaded>
  );
}
