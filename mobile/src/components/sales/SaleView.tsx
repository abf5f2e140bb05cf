import { discountLabel, quantityLabel } from '@point-sale/till/receipts/wording';
import { readSaleDetail, type SaleDetail } from '@point-sale/till/sales/history';
import { View } from 'react-native';
import { Totals } from '@/components/checkout/Totals';
import { Loaded } from '@/components/shared/Loaded';
import { Body } from '@/components/shared/Screen';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { FigureLine } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useWording } from '@/hooks/useWording';
import { formatDateTime } from '@/lib/dates';
import { SaleActions } from './SaleActions';
import { SaleBadges } from './SaleBadges';
import { SalePayments } from './SalePayments';

function Heading({ sale, voided, status, syncState, syncStates }: SaleDetail) {
  const { t } = useWording();
  const { users } = useShop();
  const { number, letterhead } = sale.data;
  const nameOf = (userId: string) => users.find(({ id }) => id === userId)?.displayName ?? '';
  const when = (at: number) => formatDateTime(at, letterhead.timeZone);
  const approval = sale.approverId && t('Approved by {{name}}', { name: nameOf(sale.approverId) });
  return (
    <View className="gap-2">
      <Text variant="heading">{number}</Text>
      <Text variant="small" tone="subtle">
        {[when(sale.at), letterhead.storeName, letterhead.servedBy, approval].filter(Boolean).join(' · ')}
      </Text>
      <View className="flex-row gap-2">
        <SaleBadges status={status} syncState={syncState} />
      </View>
      {syncStates[sale.id] === 'failed' && (
        <Banner
          tone="danger"
          text={t('The server refused this sale. It is kept here, and a manager can resolve it in Settings.')}
        />
      )}
      {voided && (
        <Banner
          text={t('Voided by {{name}}, {{when}}. {{reason}}', {
            name: nameOf(voided.actorId),
            when: when(voided.at),
            reason: voided.data.reason,
          })}
        />
      )}
    </View>
  );
}

function Lines({ sale: { data: sale }, refundedQty }: SaleDetail) {
  const wording = useWording();
  const { t, formats } = wording;
  return (
    <Section title={t('Items')}>
      <View className="-mt-3">
        {sale.lines.map((line, index) => (
          <Row
            key={index}
            title={line.name}
            subtitle={[
              `${quantityLabel(line, wording)} × ${formats.money(line.unitPrice)}`,
              line.lineDiscount > 0 && discountLabel(t('Discount'), line.discount, wording),
            ]
              .filter(Boolean)
              .join(' · ')}
            figure={formats.money(line.gross)}
            caption={line.lineDiscount > 0 ? formats.money(-line.lineDiscount) : undefined}
            badges={
              !!refundedQty[index] && (
                <Badge
                  tone="warning"
                  label={t('{{qty}} refunded', { qty: formats.quantity(refundedQty[index]) })}
                />
              )
            }
          />
        ))}
      </View>
      <View className="gap-1 px-3">
        <Totals priced={sale} exemption={sale.exemption} />
        {sale.rounding !== 0 && (
          <FigureLine label={t('Cash rounding')} value={formats.money(sale.rounding)} />
        )}
        <FigureLine total label={t('Total')} value={formats.money(sale.total + sale.rounding)} />
      </View>
    </Section>
  );
}

export function SaleView({ saleId }: { saleId: string }) {
  return (
    <Loaded query={useTillQuery(readSaleDetail, saleId)}>
      {(detail) => (
        <Body key={detail.sale.id}>
          <Heading {...detail} />
          <SaleActions history={detail} />
          <Lines {...detail} />
          <SalePayments {...detail} />
        </Body>
      )}
    </Loaded>
  );
}
