import { listSales, type SaleFilter } from '@point-sale/till/sales/history';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { Row } from '@/components/ui/Row';
import { methodLabels } from '@/constants/payment-labels';
import { useShop } from '@/hooks/useShop';
import { usePagedQuery } from '@/hooks/useTillQuery';
import { formatShortDay, formatTime } from '@/lib/dates';
import { SaleBadges } from './SaleBadges';

interface SaleListProps {
  filter: SaleFilter;
  selectedId: string | null;
  onOpen: (saleId: string) => void;
}

export function SaleList({ filter, selectedId, onOpen }: SaleListProps) {
  const { t } = useTranslation();
  const { formats, store, users, day } = useShop();
  const sales = usePagedQuery(listSales, filter);
  return (
    <List
      query={sales}
      extraData={selectedId}
      empty={
        <EmptyState
          icon="file-text"
          title={t('No sales')}
          message={t('None match. Try a longer date range or another filter.')}
        />
      }
      renderRow={(sale) => (
        <Row
          title={sale.number}
          subtitle={[
            sale.day !== day && formatShortDay(sale.day),
            formatTime(sale.at, store.timeZone),
            users.find(({ id }) => id === sale.cashierId)?.displayName,
          ]
            .filter(Boolean)
            .join(' · ')}
          figure={formats.money(sale.total)}
          caption={
            sale.methods.length > 1
              ? t('Split')
              : sale.methods.map((method) => t(methodLabels[method])).join()
          }
          badges={<SaleBadges status={sale.status} syncState={sale.syncState} />}
          selected={sale.id === selectedId}
          onPress={() => onOpen(sale.id)}
        />
      )}
    />
  );
}
