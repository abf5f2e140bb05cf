import type { Expense } from '@point-sale/core/expenses/schemas';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/Screen';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { useShop } from '@/hooks/useShop';
import { formatDay } from '@/lib/dates';

/** A filed return that counted it still leads here. */
export function DeletedExpense({ expense: { category, day, note, amount, tax } }: { expense: Expense }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  return (
    <Screen title={t('Deleted expense')} back="/expenses">
      <Banner text={t('It no longer counts. If its day was filed, a later return takes it back.')} />
      <Row
        title={category}
        subtitle={[formatDay(day), note].filter(Boolean).join(' · ')}
        figure={money(amount)}
        caption={t('Tax {{amount}}', { amount: money(tax) })}
      />
    </Screen>
  );
}
