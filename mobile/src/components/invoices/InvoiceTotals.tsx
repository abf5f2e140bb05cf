import { sumBy } from '@point-sale/core/money/arithmetic';
import { partsNamed, type PricedInvoice } from '@point-sale/core/purchasing/invoice-pricing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureLine } from '@/components/ui/Figures';
import { useShop } from '@/hooks/useShop';

/** The foot of the paper, from the goods down to the last tax. */
export function InvoiceTotals({ invoice: { lines, freight } }: { invoice: PricedInvoice }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const all = [...lines, freight];
  const names = [...new Set(all.flatMap(({ rate }) => rate?.parts.map(({ name }) => name) ?? []))];
  const taxNamed = (name: string, inclusive: boolean) =>
    sumBy(partsNamed(all, [name]), ({ line, tax }) => (line.rate?.inclusive === inclusive ? tax : 0));
  const figures = [
    { label: t('Discount'), amount: -sumBy(lines, ({ cartDiscount }) => cartDiscount) },
    { label: t('Freight'), amount: freight.amount },
    ...names.map((name) => ({ label: name, amount: taxNamed(name, false) })),
    ...names.map((name) => ({ label: t('{{name}} included', { name }), amount: taxNamed(name, true) })),
  ].filter(({ amount }) => amount !== 0);
  return (
    <View>
      <FigureLine
        label={t('Goods')}
        value={money(sumBy(lines, ({ gross, lineDiscount }) => gross - lineDiscount))}
      />
      {figures.map(({ label, amount }) => (
        <FigureLine key={label} label={label} value={money(amount)} />
      ))}
    </View>
  );
}
