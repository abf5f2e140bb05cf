import { marginOn, priceBreakdown } from '@point-sale/core/tax/breakdown';
import { explainRate } from '@point-sale/till/tax/set-up';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProductForm } from '@/components/products/useProductForm';
import { FigureLine } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { parsedOrNull } from '@/lib/typed-numbers';
import { RateField } from './RateSelect';
import { useRateText } from './useRateText';

/** Translation keys. */
const reasons = {
  product: '{{rate}}, chosen for this product',
  category: '{{rate}}, from category {{category}}',
  store: "{{rate}}, the store's default",
  business: "{{rate}}, the business's default",
};

/** The product's rate, why it applies, and what it makes of the price being typed. */
export function ProductTaxField({ form }: { form: ProductForm }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const text = useRateText();
  const [taxRateId, categoryId, salePrice, unitCost] = useWatch({
    control: form.control,
    name: ['taxRateId', 'categoryId', 'salePrice', 'unitCost'],
  });
  const { data: { rate = null, rateSource, isArchived, categoryName } = {} } = useTillQuery(explainRate, {
    taxRateId,
    categoryId,
  });
  const price = parsedOrNull(formats, 'money', salePrice);
  const cost = parsedOrNull(formats, 'cost', unitCost);
  const figures = price === null ? null : priceBreakdown(price, rate);
  const margin = figures && cost !== null ? marginOn(figures.withoutTax, cost, formats.digits) : null;

  return (
    <View className="gap-3">
      <RateField form={form} name="taxRateId" label={t('Tax rate')} noneLabel={t('Use the default')} />
      <View className="gap-2 border border-rule p-4">
        <Text variant="strong">
          {rate && rateSource
            ? t(reasons[rateSource], { rate: text.name(rate), category: categoryName })
            : t('No tax: neither this product nor a default has a rate')}
        </Text>
        {isArchived && (
          <Text variant="small" tone="warning">
            {t('This rate is archived. It is charged until another is chosen.')}
          </Text>
        )}
        {figures && (
          <>
            <FigureLine label={t('Customer pays')} value={formats.money(figures.withTax)} />
            <FigureLine label={t('Without tax')} value={formats.money(figures.withoutTax)} />
            <FigureLine
              label={t('Margin, on the price without tax')}
              value={margin === null ? '—' : formats.percent(margin)}
              tone={margin !== null && margin < 0 ? 'danger' : undefined}
            />
          </>
        )}
      </View>
    </View>
  );
}
