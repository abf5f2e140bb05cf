import { priceBreakdown } from '@point-sale/core/tax/breakdown';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { sampleProducts, type RateView } from '@point-sale/till/tax/set-up';
import { useTranslation } from 'react-i18next';
import { FigureTable } from '@/components/reports/FigureTable';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

/** What an edit would do at the till, on some of the products that the rate reaches. */
export function PricePreview({ before, after }: { before: RateView; after: AppliedRate | null }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const { data: products = [] } = useTillQuery(sampleProducts, before.id);
  const rows = products.map(({ id, name, salePrice }) => {
    const [now, then] = [priceBreakdown(salePrice, before), priceBreakdown(salePrice, after)];
    return {
      key: id,
      title: name,
      figures: [now.withTax, then.withTax, then.tax].map((amount) => money(amount)),
    };
  });
  const more = before.productCount - rows.length;
  return (
    <Section title={t('What customers would pay')}>
      <FigureTable columns={[t('Now'), t('After'), t('Tax after')]} rows={rows} />
      {more > 0 && (
        <Text variant="small" tone="subtle">
          {t('And {{more}} more.', { more })}
        </Text>
      )}
    </Section>
  );
}
