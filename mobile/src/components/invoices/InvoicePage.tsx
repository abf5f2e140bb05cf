import type { InvoiceView } from '@point-sale/till/purchasing/invoice-queries';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Settlements } from '@/components/bills/Settlements';
import { Photo } from '@/components/photos/Photo';
import { ReverseButton } from '@/components/purchasing/ReverseButton';
import { Byline, ReversalNote } from '@/components/purchasing/TimelineEvent';
import { Screen } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { FigureLine } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { EntryButton } from '@/components/vendors/EntryButton';
import { useShop } from '@/hooks/useShop';
import { formatDay } from '@/lib/dates';
import { InvoiceLines } from './InvoiceLines';
import { InvoiceTotals } from './InvoiceTotals';

export function InvoicePage({ invoice, vendor, deliveries }: InvoiceView) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const { id, data, reversal } = invoice;
  const named = { vendorId: data.vendorId, billIds: [id] };
  const actions = !reversal && (
    <>
      <Button variant="outline" label={t('Correct')} onPress={() => router.push(`/invoices/${id}/correct`)} />
      <ReverseButton label={t('Withdraw invoice')} document={invoice} />
    </>
  );
  const footer = !reversal && (
    <View className="flex-row gap-2">
      <EntryButton variant="outline" label={t('Credit note')} type="creditNote" {...named} />
      <EntryButton label={t('Record payment')} type="payment" {...named} />
    </View>
  );
  return (
    <Screen
      title={t('Invoice {{number}}', { number: data.number })}
      back="/invoices"
      width="list"
      {...{ actions, footer }}
    >
      <View className="gap-1">
        <Text variant="heading">{vendor?.name}</Text>
        <Text>{t('{{day}} · Due {{due}}', { day: formatDay(data.day), due: formatDay(data.dueDay) })}</Text>
        <Byline change={invoice} />
      </View>
      {reversal && <ReversalNote reversal={reversal} isInvoice />}
      <InvoiceLines lines={data.lines} deliveries={deliveries} />
      <View className="w-full self-end md:max-w-[400px]">
        <InvoiceTotals invoice={data} />
        {data.remainder !== 0 && (
          <FigureLine label={t('Not explained')} value={money(data.remainder)} tone="warning" />
        )}
        <FigureLine total label={t('Total')} value={money(data.total)} />
      </View>
      <Settlements id={id} />
      <Section title={t('Deliveries')}>
        <View>
          {deliveries.map((delivery) => (
            <Row
              key={delivery.id}
              title={delivery.data.number}
              subtitle={formatDay(delivery.data.day)}
              onPress={() => router.push(`/orders/${delivery.id}`)}
            />
          ))}
        </View>
      </Section>
      {!!data.photo && (
        <Section title={t('Photo of the invoice')}>
          <Photo hash={data.photo} icon="image" whole className="aspect-square w-full" />
        </Section>
      )}
    </Screen>
  );
}
