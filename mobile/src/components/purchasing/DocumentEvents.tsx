import { sum } from '@point-sale/core/money/arithmetic';
import {
  invoiceNumberOf,
  isNotReversed,
  unitsHeld,
  type DeliveryHistory,
  type Reversible,
} from '@point-sale/core/purchasing/documents';
import { signOf } from '@point-sale/core/purchasing/postings';
import { deliveredLine, invoiceDifference } from '@point-sale/core/purchasing/pricing';
import { ledgerTypeName } from '@point-sale/till/purchasing/wording';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { methodLabels } from '@/constants/payment-labels';
import { useShop } from '@/hooks/useShop';
import { formatDay } from '@/lib/dates';
import { AmountLine } from './AmountLine';
import { Clipped } from './Clipped';
import { ReverseButton } from './ReverseButton';
import { ReversalNote, TimelineEvent } from './TimelineEvent';
import { useGoodsText } from './useGoodsText';

const FIRST_LINES = 4;

export function DeliveryEvent({ delivery, flagged }: { delivery: DeliveryHistory; flagged: boolean }) {
  const { t } = useTranslation();
  const { store, formats } = useShop();
  const { money, quantity } = formats;
  const { price } = useGoodsText();
  const { id, data, differenceReversal } = delivery;
  const difference = invoiceDifference(data);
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
        invoiceNumberOf(delivery) && t('Invoice {{number}}', { number: invoiceNumberOf(delivery) }),
      ]}
      actions={
        <>
          {canReturn && (
            <Button
              variant="outline"
              label={t('Return goods')}
              onPress={() => router.push(`/deliveries/${id}/return`)}
            />
          )}
          {!delivery.returns.some(isNotReversed) && (
            <ReverseButton label={t('Reverse delivery')} targetId={id} />
          )}
          {difference !== 0 && !differenceReversal && (
            <ReverseButton label={t('Reverse difference')} targetId={id} differenceOnly />
          )}
        </>
      }
    >
      {flagged && (
        <View className="flex-row">
          <Badge tone="danger" label={t('To check')} />
        </View>
      )}
      <View className="gap-1">
        <Clipped items={data.lines} first={FIRST_LINES}>
          {(line, index) => (
            <AmountLine
              key={index}
              label={`${quantity(line.units)} × ${line.name}, ${price(line)}`}
              value={money(line.total)}
            />
          )}
        </Clipped>
        {data.freight > 0 && <AmountLine label={t('Freight')} value={money(data.freight)} />}
        {difference !== 0 && <AmountLine label={t('Invoice difference')} value={money(difference)} />}
      </View>
      {differenceReversal && <ReversalNote reversal={differenceReversal} />}
    </TimelineEvent>
  );
}

export function ReturnEvent({
  made,
  delivery,
}: {
  made: Reversible<'vendorReturn'>;
  delivery: DeliveryHistory;
}) {
  const { t } = useTranslation();
  const { money, quantity } = useShop().formats;
  const { number, replace, reason, lines, total } = made.data;
  return (
    <TimelineEvent
      icon="upload"
      title={t('Return')}
      change={made}
      amount={0 - total}
      facts={[number, replace && t('Replacement expected'), reason]}
      actions={<ReverseButton label={t('Reverse return')} targetId={made.id} />}
    >
      <View className="gap-1">
        <Clipped items={lines} first={FIRST_LINES}>
          {({ line, units, total: credit }) => (
            <AmountLine
              key={line}
              label={`${quantity(units)} × ${deliveredLine(delivery.data, line).name}`}
              value={money(0 - credit)}
            />
          )}
        </Clipped>
      </View>
    </TimelineEvent>
  );
}

export function EntryEvent({ entry }: { entry: Reversible<'vendorEntry'> }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const { type, day, amount, taxes, method, reference, note } = entry.data;
  return (
    <TimelineEvent
      icon={method ? 'credit-card' : 'file-text'}
      title={ledgerTypeName(type, t)}
      change={entry}
      amount={signOf(entry.data) * amount}
      facts={[formatDay(day), method && t(methodLabels[method]), reference, note]}
      actions={<ReverseButton label={t('Reverse entry')} targetId={entry.id} />}
    >
      {sum(taxes) > 0 && <AmountLine label={t('Tax included')} value={money(sum(taxes))} />}
    </TimelineEvent>
  );
}
