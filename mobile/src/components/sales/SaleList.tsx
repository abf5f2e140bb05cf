import { listReceipts, type ReceiptSummary, type SaleFilter } from '@point-sale/till/sales/history';
import { dequal } from 'dequal';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { methodLabels } from '@/constants/payment-labels';
import { useShop } from '@/hooks/useShop';
import { useStableHandler } from '@/hooks/useStableHandler';
import { usePagedQuery } from '@/hooks/useTillQuery';
import { formatShortDay, formatTime } from '@/lib/dates';
import { SaleBadges, SyncBadge } from './SaleBadges';

interface SaleListProps {
  filter: SaleFilter;
  selectedId: string | null;
  onOpen: (saleId: string) => void;
  header?: ReactElement;
}

export const saleIdOf = (receipt: ReceiptSummary) => ('saleId' in receipt ? receipt.saleId : receipt.id);

interface ReceiptRowProps extends Pick<SaleListProps, 'onOpen'> {
  receipt: ReceiptSummary;
  selected: boolean;
}

const ReceiptRow = memo(function ReceiptRow({ receipt, selected, onOpen }: ReceiptRowProps) {
  const { t } = useTranslation();
  const { formats, store, users, day } = useShop();
  const isRefund = 'saleId' in receipt;
  const madeBy = isRefund ? receipt.managerId : receipt.cashierId;
  const { methods, syncState } = receipt;
  return (
    <Row
      selected={selected}
      onPress={() => onOpen(saleIdOf(receipt))}
      title={receipt.number}
      subtitle={[
        receipt.day !== day && formatShortDay(receipt.day),
        formatTime(receipt.at, store.timeZone),
        users.find(({ id }) => id === madeBy)?.displayName,
      ]
        .filter(Boolean)
        .join(' · ')}
      figure={formats.money(isRefund ? 0 - receipt.total : receipt.total)}
      caption={methods.length > 1 ? t('Split') : methods.map((method) => t(methodLabels[method])).join()}
      badges={
        isRefund ? (
          <>
            <Badge tone="warning" label={t('Refund')} />
            <SyncBadge state={syncState} />
          </>
        ) : (
          <SaleBadges status={receipt.status} syncState={syncState} />
        )
      }
    />
  );
}, dequal);

/** A search may read every sale, so one runs at a time, and what was typed meanwhile is searched for once. */
function useReceipts(filter: SaleFilter) {
  const [asked, setAsked] = useState(filter);
  const query = usePagedQuery(listReceipts, asked);
  if (!query.isPlaceholderData && !dequal(asked, filter)) setAsked(filter);
  return query;
}

/** A refund has a row of its own, on its own day, which opens its sale. */
export function SaleList({ filter, selectedId, onOpen, header }: SaleListProps) {
  const { t } = useTranslation();
  const open = useStableHandler(onOpen);
  return (
    <List
      query={useReceipts(filter)}
      extraData={selectedId}
      header={header}
      empty={
        <EmptyState
          icon="file-text"
          title={t('No sales')}
          message={
            filter.search
              ? t('None on any day has that number, total or product.')
              : t('None match. Try a longer date range or another filter.')
          }
        />
      }
      renderRow={(receipt) => (
        <ReceiptRow receipt={receipt} selected={saleIdOf(receipt) === selectedId} onOpen={open} />
      )}
    />
  );
}
