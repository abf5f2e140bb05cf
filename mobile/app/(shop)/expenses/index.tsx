import { reclaimsTax } from '@point-sale/core/business/schemas';
import { lacksRate } from '@point-sale/core/expenses/tax';
import { listExpenses, sumExpenses } from '@point-sale/till/expenses/expenses';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { RangePicker, useRange } from '@/components/shared/RangePicker';
import { Screen } from '@/components/shared/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { usePagedQuery, useTillQuery } from '@/hooks/useTillQuery';
import { formatDay } from '@/lib/dates';

export default function Expenses() {
  const { t } = useTranslation();
  const { business, formats } = useShop();
  const { money } = formats;
  const showsTax = reclaimsTax(business);
  const { gutter } = useLayout();
  const { range, picker } = useRange('Last 30 days');
  const query = usePagedQuery(listExpenses, { range });
  const totals = useTillQuery(sumExpenses, range).data;
  const taxText = (tax = 0) =>
    showsTax && tax > 0 ? t('Tax {{amount}}', { amount: money(tax) }) : undefined;
  return (
    <Screen
      title={t('Expenses')}
      back="/menu"
      width="list"
      fill
      actions={
        <Button icon="plus" label={t('Add expense')} onPress={() => router.push('/expenses/create')} />
      }
    >
      <View className="mx-4 flex-row flex-wrap items-center justify-between gap-3 border-b border-foreground py-4 md:mx-6">
        <RangePicker {...picker} />
        <View className="grow items-end">
          <Text variant="total">{totals && money(totals.amount)}</Text>
          <Text variant="small" tone="subtle">
            {taxText(totals?.tax)}
          </Text>
        </View>
      </View>
      <List
        query={query}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter }}
        renderRow={({ id, category, day, note, amount, tax, rate, photo }) => (
          <Row
            title={category}
            subtitle={[formatDay(day), note].filter(Boolean).join(' · ')}
            badges={
              <>
                {photo !== null && <Badge label={t('Receipt')} />}
                {showsTax && lacksRate({ tax, rate }) && <Badge tone="warning" label={t('Needs a rate')} />}
              </>
            }
            figure={money(amount)}
            caption={taxText(tax)}
            onPress={() => router.push(`/expenses/${id}`)}
          />
        )}
        empty={
          <EmptyState
            icon="credit-card"
            title={t('No expenses in this range')}
            message={t(
              'Add rent, power and other running costs here. Payments to vendors go on the vendor’s page.',
            )}
          />
        }
      />
    </Screen>
  );
}
