import type { Dashboard } from '@point-sale/till/reports/dashboard';
import { useTranslation } from 'react-i18next';
import { FigureTable } from '@/components/reports/FigureTable';
import { Section } from '@/components/ui/Section';
import { useShop } from '@/hooks/useShop';

export function CashierTable({ cashiers }: Pick<Dashboard, 'cashiers'>) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const rows = cashiers.map(({ id, name, saleCount, revenue, averageTicket, voidCount }) => ({
    key: id,
    title: name,
    figures: [
      String(saleCount),
      money(revenue),
      averageTicket === null ? '—' : money(averageTicket),
      String(voidCount),
    ],
  }));
  return (
    <Section title={t('Cashiers')}>
      <FigureTable columns={[t('Sales'), t('Revenue'), t('Average ticket'), t('Voids')]} rows={rows} />
    </Section>
  );
}
