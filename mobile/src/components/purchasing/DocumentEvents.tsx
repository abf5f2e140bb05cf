import { sum, sumBy } from '@point-sale/core/money/arithmetic';
import {
  awaitsInvoice,
  invoiceNumberOf,
  isNotReversed,
  unitsHeld,
  type DeliveryHistory,
  type EntryHistory,
  type InvoiceHistory,
  type PurchaseDocument,
  type ReturnHistory,
} from '@point-sale/core/purchasing/documents';
import type { Purchase } from '@point-sale/core/purchasing/history';
import { deliveryIdsOf } from '@point-sale/core/purchasing/invoice-pricing';
import { signOf } from '@point-sale/core/purchasing/postings';
import { deliveredLine, invoiceDifference } from '@point-sale/core/purchasing/pricing';
import { ledgerTypeName } from '@point-sale/till/purchasing/wording';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { startInvoice } from '@/components/invoices/start-invoice';
import { Clipped } from '@/components/shared/Clipped';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { methodLabels } from '@/constants/payment-labels';
import { useShop } from '@/hooks/useShop';
import { formatDay } from '@/lib/dates';
import { AmountLine } from './AmountLine';
import { ReverseButton } from './ReverseButton';
import { StatedTax } from './StatedTax';
import { ReversalNote, TimelineEvent } from './TimelineEvent';
import { useGoodsText } from './useGoodsText';

const FIRST_LINES = 4;

function DeliveredLines({ delivery: { lines, total, invoice, data } }: { delivery: DeliveryHistory }) {
  const { t } = useTranslation();
  const { money, quantity } = useShop().formats;
  const { price } = useGoodsText();
  const others = invoice
    ? [
        {
          label: t('Freight and the rest of the invoice'),
          amount: total - sumBy(lines, (line) => line.total),
        },
      ]
    : [
        { label: t('Freight'), amount: data.freight },
        { label: t('Invoice difference'), amount: invoiceDifference(data) },
      ];
  return (
    <View className="gap-1">
      <Clipped items={lines} first={FIRST_LINES}>
        {(line, index) => {
          const goods = `${quantity(line.units)} × ${line.name}, ${price(line)}`;
          const label =
            line.free > 0
              ? t('{{units}} + {{free}} free', { units: goods, free: quantity(line.free) })
              : goods;
          return <AmountLine key={index} label={label} value={money(line.total)} />;
        }}
      </Clipped>
      {others.map(
        ({ label, amount }) => amount !== 0 && <AmountLine key={label} label={label} value={money(amount)} />,
      )}
    </View>
  );
}

function DeliveryEvent({ delivery, flagged }: { delivery: DeliveryHistory; flagged: boolean }) {
  const { t } = useTranslation();
  const { store } = useShop();
  const { id, data, invoice, differenceReversal } = delivery;
  const number = invoiceNumberOf(delivery);
  const canReturn =
    delivery.storeId === store.id && data.lines.some((_, line) => unitsHeld(delivery, line) > 0);
  return (
    <TimelineEvent
      icon="download"
      title={t('Delivery')}
      change={delivery}
      amount={delivery.total}
      facts={[
        data.number,
        formatDay(data.day),
        number && t('Invoice {{number}}', { number }),
        awaitsInvoice(delivery) && t('Awaiting invoice'),
      ]}
      actions={
        <>
          {!invoice && (
            <Button variant="outline" label={t('Enter invoice')} onPress={() => startInvoice([id])} />
          )}
          {canReturn && (
            <Button
              variant="outline"
              label={t('Return goods')}
              onPress={() => router.push(`/deliveries/${id}/return`)}
            />
          )}
          {!delivery.returns.some(isNotReversed) && (
            <ReverseButton label={t('Reverse delivery')} document={delivery} />
          )}
          {invoiceDifference(data) !== 0 && !differenceReversal && !invoice && (
            <ReverseButton label={t('Reverse difference')} document={delivery} differenceOnly />
          )}
        </>
      }
    >
      {flagged && (
        <View className="flex-row">
          <Badge tone="danger" label={t('To check')} />
        </View>
      )}
      <DeliveredLines delivery={delivery} />
      {!invoice && <StatedTax document={delivery} />}
      {differenceReversal && <ReversalNote reversal={differenceReversal} />}
    </TimelineEvent>
  );
}

function InvoiceEvent({ invoice }: { invoice: InvoiceHistory }) {
  const { t } = useTranslation();
  const { number, day, dueDay, total } = invoice.data;
  const count = deliveryIdsOf(invoice.data).length;
  return (
    <TimelineEvent
      icon="file-text"
      title={t('Invoice {{number}}', { number })}
      change={invoice}
      amount={total}
      facts={[
        t('{{day}} · Due {{due}}', { day: formatDay(day), due: formatDay(dueDay) }),
        count > 1 && t('Covers {{count}} deliveries', { count }),
      ]}
      actions={
        <Button
          variant="outline"
          label={t('Open invoice')}
          onPress={() => router.push(`/invoices/${invoice.id}`)}
        />
      }
    />
  );
}

function ReturnEvent({ made, delivery }: { made: ReturnHistory; delivery: DeliveryHistory }) {
  const { t } = useTranslation();
  const { money, quantity } = useShop().formats;
  const { number, replace, reason } = made.data;
  return (
    <TimelineEvent
      icon="upload"
      title={t('Return')}
      change={made}
      amount={0 - made.credit.total}
      facts={[
        number,
        replace && t('Replacement expected'),
        reason,
        isNotReversed(made) && !made.creditNote && t('Awaiting credit'),
      ]}
      actions={<ReverseButton label={t('Reverse return')} document={made} />}
    >
      <View className="gap-1">
        <Clipped items={made.credit.lines} first={FIRST_LINES}>
          {({ line, units, total }) => (
            <AmountLine
              key={line}
              label={`${quantity(units)} × ${deliveredLine(delivery, line).name}`}
              value={money(0 - total)}
            />
          )}
        </Clipped>
      </View>
    </TimelineEvent>
  );
}

function EntryEvent({ entry }: { entry: EntryHistory }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const { type, day, amount, rate, taxes, method, reference, note, returns } = entry.data;
  const count = returns.length;
  const isFor = t('For {{count}} returns, so only its difference from them counts', {
    count,
    defaultValue_one: 'For a return, so only its difference from that counts',
  });
  return (
    <TimelineEvent
      icon={method ? 'credit-card' : 'file-text'}
      title={ledgerTypeName(type, t)}
      change={entry}
      amount={signOf(entry.data) * amount}
      facts={[formatDay(day), method && t(methodLabels[method]), reference, note, count > 0 && isFor]}
      actions={<ReverseButton label={t('Reverse entry')} document={entry} />}
    >
      {rate && <AmountLine label={t('{{name}} included', { name: rate.name })} value={money(sum(taxes))} />}
      <StatedTax document={entry} />
    </TimelineEvent>
  );
}

/** Each of a purchase's documents, with how the timeline shows it. */
export function documentEvents({ deliveries, invoices, entries, flaggedDeliveryIds }: Purchase) {
  const events = new Map<PurchaseDocument, ReactElement>();
  for (const delivery of deliveries) {
    events.set(
      delivery,
      <DeliveryEvent delivery={delivery} flagged={flaggedDeliveryIds.includes(delivery.id)} />,
    );
    for (const made of delivery.returns) events.set(made, <ReturnEvent made={made} delivery={delivery} />);
    for (const invoice of invoices.filter(({ data }) => deliveryIdsOf(data).includes(delivery.id)))
      events.set(invoice, <InvoiceEvent invoice={invoice} />);
  }
  for (const entry of entries) events.set(entry, <EntryEvent entry={entry} />);
  return [...events];
}
