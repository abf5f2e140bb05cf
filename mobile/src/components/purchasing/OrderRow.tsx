import { isOpen } from '@point-sale/core/purchasing/history';
import type { OrderSummary } from '@point-sale/till/purchasing/order-queries';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { orderStatusLabels } from '@/constants/order-labels';
import { useShop } from '@/hooks/useShop';
import { formatDay } from '@/lib/dates';
import { useGoodsText } from './useGoodsText';

type Standing = Pick<OrderSummary, 'status' | 'hasOrder' | 'closedShort' | 'late' | 'flagged'>;

export function OrderBadges({ status, hasOrder, closedShort, late, flagged }: Standing) {
  const { t } = useTranslation();
  const label = closedShort
    ? t('Closed short')
    : !hasOrder && status === 'cancelled'
      ? t('Reversed')
      : t(orderStatusLabels[status]);
  const tone =
    status === 'partially_received'
      ? 'warning'
      : status === 'received' && !closedShort
        ? 'success'
        : 'subtle';
  return (
    <>
      <Badge label={label} tone={tone} />
      {late && <Badge label={t('Late')} tone="danger" />}
      {flagged && <Badge label={t('To check')} tone="danger" />}
    </>
  );
}

export const openOrder = (id: string) => router.push(`/orders/${id}`);

interface OrderRowProps {
  order: OrderSummary;
  selected?: boolean;
  /** In a list of one vendor's orders, the number takes the place of its name. */
  hideVendor?: boolean;
  onOpen: (orderId: string) => void;
}

export const OrderRow = memo(function OrderRow({ order, selected, hideVendor, onOpen }: OrderRowProps) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const { progress } = useGoodsText();
  return (
    <Row
      title={hideVendor ? order.number : (order.vendorName ?? t('No vendor yet'))}
      subtitle={hideVendor ? formatDay(order.day) : order.number}
      badges={<OrderBadges {...order} />}
      figure={money(order.total)}
      caption={
        isOpen(order.status) || order.closedShort
          ? progress(order.receivedUnits, order.orderedUnits)
          : undefined
      }
      selected={selected}
      onPress={() => onOpen(order.id)}
    />
  );
});
