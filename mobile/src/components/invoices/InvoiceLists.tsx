import {
  listAwaitingCredit,
  listAwaitingInvoice,
  type AwaitingFilter,
  type AwaitingPaper,
} from '@point-sale/till/purchasing/awaiting';
import { listInvoices } from '@point-sale/till/purchasing/invoice-queries';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Ticked } from '@/components/bills/Ticked';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { Footer } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SearchInput } from '@/components/ui/SearchInput';
import { EntryButton } from '@/components/vendors/EntryButton';
import { useShop } from '@/hooks/useShop';
import { usePagedQuery } from '@/hooks/useTillQuery';
import { formatDay } from '@/lib/dates';
import { toggled } from '@/lib/toggled';
import { startInvoice } from './start-invoice';

interface AwaitingProps {
  list: typeof listAwaitingInvoice;
  vendorId?: string;
  storeId?: string;
  empty: ReactNode;
  /** The button for the ticked rows, which are all one vendor's. */
  renderAction: (ids: string[], vendorId: string) => ReactNode;
}

function Awaiting({ list, vendorId, storeId, empty, renderAction }: AwaitingProps) {
  const { money } = useShop().formats;
  const query = usePagedQuery<AwaitingFilter, AwaitingPaper>(list, {
    vendorId,
    storeIds: storeId ? [storeId] : undefined,
  });
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const ticked = query.data?.filter(({ id }) => tickedIds.includes(id)) ?? [];
  const ids = ticked.map(({ id }) => id);
  const toggle = (row: AwaitingPaper) =>
    setTickedIds(toggled(row.vendorId === ticked[0]?.vendorId ? ids : [], row.id));
  return (
    <>
      <List
        query={query}
        extraData={tickedIds}
        empty={empty}
        renderRow={(row) => (
          <Ticked
            label={`${row.vendorName}, ${row.number}`}
            value={ids.includes(row.id)}
            onToggle={() => toggle(row)}
          >
            <Row
              title={row.vendorName}
              subtitle={row.number}
              figure={money(row.total)}
              caption={formatDay(row.day)}
              onPress={() => router.push(`/orders/${row.id}`)}
            />
          </Ticked>
        )}
      />
      {ticked[0] && (
        <Footer width="list">
          <View className="mb-3">{renderAction(ids, ticked[0].vendorId)}</View>
        </Footer>
      )}
    </>
  );
}

export function AwaitingInvoice({ vendorId, storeId }: Pick<AwaitingProps, 'vendorId' | 'storeId'>) {
  const { t } = useTranslation();
  return (
    <Awaiting
      list={listAwaitingInvoice}
      storeId={storeId}
      vendorId={vendorId}
      renderAction={(ids) => <Button large label={t('Enter invoice')} onPress={() => startInvoice(ids)} />}
      empty={
        <EmptyState
          icon="check"
          title={t('Every delivery has its invoice')}
          message={t('Goods that you receive without one wait here until it comes.')}
        />
      }
    />
  );
}

export function AwaitingCredit({ vendorId }: { vendorId?: string }) {
  const { t } = useTranslation();
  return (
    <Awaiting
      list={listAwaitingCredit}
      vendorId={vendorId}
      renderAction={(returnIds, id) => (
        <EntryButton
          large
          label={t('Enter credit note')}
          type="creditNote"
          vendorId={id}
          returnIds={returnIds}
        />
      )}
      empty={
        <EmptyState
          icon="check"
          title={t('No credit note is awaited')}
          message={t('Goods that you send back wait here until the vendor credits them.')}
        />
      }
    />
  );
}

export function EnteredInvoices() {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const [text, setText] = useState('');
  return (
    <>
      <View className="border-b border-rule px-4 py-3 md:px-6">
        <SearchInput label={t('Search invoices')} value={text} onChangeText={setText} />
      </View>
      <List
        query={usePagedQuery(listInvoices, { text })}
        renderRow={({ id, vendorName, number, day, total, open }) => (
          <Row
            title={vendorName}
            subtitle={`${number} · ${formatDay(day)}`}
            figure={money(total)}
            caption={open === 0 ? t('Settled') : t('{{amount}} open', { amount: money(open) })}
            onPress={() => router.push(`/invoices/${id}`)}
          />
        )}
        empty={
          <EmptyState
            icon="search"
            title={t('No invoices found')}
            message={t('Enter one with its goods, or from the deliveries that await one.')}
          />
        }
      />
    </>
  );
}
