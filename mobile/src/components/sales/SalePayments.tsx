import type { ChangeOf } from '@point-sale/core/log/changes';
import { methodsLabel } from '@point-sale/till/receipts/wording';
import type { SaleDetail } from '@point-sale/till/sales/history';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { methodLabels } from '@/constants/payment-labels';
import { useShop } from '@/hooks/useShop';
import { useWording } from '@/hooks/useWording';
import { formatDateTime } from '@/lib/dates';
import { SyncBadge } from './SaleBadges';

/** One with no `syncState` was refused, and has no receipt to open. */
function RefundRow({
  refund: { id, at, data },
  syncState,
}: {
  refund: ChangeOf<'refund'>;
  syncState?: SaleDetail['syncState'];
}) {
  const { t, formats } = useWording();
  const { number, letterhead, reason, saleId } = data;
  const open = () => router.push({ pathname: '/sales/[id]/receipt', params: { id: saleId, refundId: id } });
  return (
    <Row
      title={t('Refund {{number}}', { number })}
      subtitle={[formatDateTime(at, letterhead.timeZone), letterhead.servedBy, reason]
        .filter(Boolean)
        .join(' · ')}
      figure={formats.money(0 - data.total - data.rounding)}
      caption={methodsLabel(data.payments, t)}
      badges={
        <>
          {data.writtenOff && <Badge label={t('Written off')} />}
          {syncState ? <SyncBadge state={syncState} /> : <Badge tone="danger" label={t('Refused')} />}
        </>
      }
      onPress={syncState && open}
    />
  );
}

export function SalePayments({ sale, refunds, refusedRefunds, syncStates }: SaleDetail) {
  const { t, formats } = useWording();
  const { users } = useShop();
  return (
    <Section title={t('Payments')}>
      <View className="-mt-3">
        {sale.data.payments.map(({ method, amount, tendered, takenBy }, index) => (
          <Row
            key={index}
            title={t(methodLabels[method])}
            subtitle={[
              takenBy &&
                t('Taken by {{name}}', { name: users.find(({ id }) => id === takenBy)?.displayName ?? '' }),
              tendered &&
                tendered > amount &&
                t('{{tendered}} tendered, {{change}} change', {
                  tendered: formats.money(tendered),
                  change: formats.money(tendered - amount),
                }),
            ]
              .filter(Boolean)
              .join(' · ')}
            figure={formats.money(amount)}
          />
        ))}
        {refunds.map((refund) => (
          <RefundRow key={refund.id} refund={refund} syncState={syncStates[refund.id]} />
        ))}
        {refusedRefunds.map((refund) => (
          <RefundRow key={refund.id} refund={refund} />
        ))}
      </View>
      {refusedRefunds.length > 0 && (
        <Banner
          tone="danger"
          text={t(
            'Another tablet refunded or voided this first. The money paid out here is deducted from this tablet’s totals until a manager withdraws the refund in Settings.',
          )}
        />
      )}
    </Section>
  );
}
