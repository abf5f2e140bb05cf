import { isFlagged } from '@point-sale/core/purchasing/history';
import { orderDocument } from '@point-sale/till/purchasing/order-document';
import { viewPurchase, type PurchaseView } from '@point-sale/till/purchasing/order-queries';
import { keepFlaggedDeliveries, saveOrder } from '@point-sale/till/purchasing/orders';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportButtons } from '@/components/exports/ExportButtons';
import { Clipped } from '@/components/shared/Clipped';
import { EmptyState } from '@/components/shared/EmptyState';
import { Loaded } from '@/components/shared/Loaded';
import { Body } from '@/components/shared/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDay } from '@/lib/dates';
import { LateEditNotice } from './LateEdits';
import { LineText } from './LineFrame';
import { OrderActions } from './OrderActions';
import { OrderBadges } from './OrderRow';
import { OrderTotals } from './OrderTotals';
import { Timeline } from './Timeline';
import { useGoodsText } from './useGoodsText';

const FIRST_LINES = 8;

function Heading({ purchase }: { purchase: PurchaseView }) {
  const { t } = useTranslation();
  const { order, vendor } = purchase;
  const { number = t('Delivered with no order'), expectedOn, note } = order?.data ?? {};
  return (
    <View className="gap-2">
      <Text variant="heading">{vendor?.name ?? t('No vendor yet')}</Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="small" tone="subtle" selectable className="shrink">
          {expectedOn ? t('{{number}} · Expected {{day}}', { number, day: formatDay(expectedOn) }) : number}
        </Text>
        <OrderBadges {...purchase} hasOrder={order !== null} flagged={isFlagged(purchase)} />
      </View>
      {!!note && <Text>{note}</Text>}
    </View>
  );
}

function Notices({ purchase }: { purchase: PurchaseView }) {
  const { t } = useTranslation();
  const { operator, day } = useShop();
  const { id, status, sent, storeId, deliveries, flaggedDeliveryIds } = purchase;
  const keep = useAction(() => keepFlaggedDeliveries(operator, id));
  if (storeId !== operator.storeId)
    return <Banner text={t('This belongs to another store. Switch to it to receive, return or amend.')} />;
  if (purchase.flaggedEdits.length > 0) return <LateEditNotice orderId={id} />;
  if (flaggedDeliveryIds.length > 0) {
    return (
      <Banner
        tone="warning"
        text={t(
          'Goods were received here while another tablet filled or cancelled this order. Reverse a duplicate below, or keep the deliveries.',
        )}
      >
        <Button variant="outline" label={t('Keep deliveries')} busy={keep.busy} onPress={keep.run} />
      </Banner>
    );
  }
  if (status !== 'ordered' || sent?.data.day !== day || deliveries.length > 0) return null;
  return (
    <Banner tone="success" text={t('Marked as ordered. Share it with the vendor.')}>
      <ExportButtons formats={['pdf']} build={(job) => orderDocument(operator, id, job)} />
    </Banner>
  );
}

function Lines({ purchase }: { purchase: PurchaseView }) {
  const { t } = useTranslation();
  const { money, quantity } = useShop().formats;
  const { price, progress } = useGoodsText();
  const factsOf = ({ packs, rate, ...pack }: PurchaseView['lines'][number]) => [
    `${quantity(packs)} × ${price(pack)}`,
    rate && (rate.inclusive ? rate.name : t('plus {{name}}', { name: rate.name })),
  ];
  return (
    <Section title={t('Lines')}>
      <Clipped items={purchase.lines} first={FIRST_LINES}>
        {(line) => (
          <View key={line.id} className="border-b border-rule pb-3">
            <LineText
              name={line.name}
              facts={factsOf(line).filter(Boolean).join(' · ')}
              figure={money(line.total)}
              caption={purchase.sent ? progress(line.receivedUnits, line.orderedUnits) : undefined}
            />
          </View>
        )}
      </Clipped>
      <OrderTotals lines={purchase.lines} />
    </Section>
  );
}

function Discarded({ id }: { id: string }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const restore = useAction(() => saveOrder(operator, { id }));
  return (
    <EmptyState icon="trash-2" title={t('Draft discarded')} message={t('It was never sent.')}>
      <Button variant="outline" label={t('Restore draft')} busy={restore.busy} onPress={restore.run} />
    </EmptyState>
  );
}

const PurchasePage = memo(function PurchasePage({ purchase }: { purchase: PurchaseView }) {
  const { store } = useShop();
  if (purchase.status === 'draft' && purchase.order?.data.archived) return <Discarded id={purchase.id} />;
  return (
    <>
      <Body width="list">
        <Heading purchase={purchase} />
        <Notices purchase={purchase} />
        {purchase.order && <Lines purchase={purchase} />}
        <Timeline purchase={purchase} />
      </Body>
      {purchase.order && purchase.storeId === store.id && (
        <View className="border-t border-rule">
          <OrderActions purchase={purchase} />
        </View>
      )}
    </>
  );
});

/** `id` is an order's, or that of any document in it. */
export function OrderDetail({ id }: { id: string }) {
  return (
    <Loaded query={useTillQuery(viewPurchase, id)}>
      {(purchase) => <PurchasePage purchase={purchase} />}
    </Loaded>
  );
}
