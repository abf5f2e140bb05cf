import { sumBy } from '@point-sale/core/money/arithmetic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { Select } from '@/components/ui/Select';
import type { FileChoiceProps } from './FileColumns';

/** A column with more than these holds amounts, not rates. */
const MOST_TAXES = 12;

/** The rate that each of the file's taxes becomes, and any tax column that is left out. */
export function FileTaxes({ file, onRevise }: FileChoiceProps) {
  const { t } = useTranslation();
  const { choices, preview } = file;
  const { taxes, rates, layout } = preview;
  if (taxes.length + layout.ignoredTaxes.length === 0) return null;
  const unmatched = sumBy(taxes, (tax) => tax.unmatched);
  const choose = (text: string, rateId: string | null) =>
    onRevise({ ...file, choices: { ...choices, taxes: new Map(choices.taxes).set(text, rateId) } });
  const options = [
    { value: null, label: t('The default'), hint: t('A product that you already have keeps its tax.') },
    ...rates.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Section title={t('Taxes')}>
      {layout.ignoredTaxes.length > 0 && (
        <Banner
          tone="warning"
          text={t('These tax columns are not imported: {{names}}. Check the tax beside each product.', {
            names: layout.ignoredTaxes.map(({ heading }) => heading).join(', '),
          })}
        />
      )}
      {unmatched > 0 && (
        <Banner
          tone="warning"
          text={t(
            '{{count}} products would not get the tax that the file gives them. Choose a rate here, or add it in Menu → Taxes and choose the file again.',
            {
              count: unmatched,
              defaultValue_one:
                '1 product would not get the tax that the file gives it. Choose a rate here, or add it in Menu → Taxes and choose the file again.',
            },
          )}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        {taxes.slice(0, MOST_TAXES).map((tax) => (
          <Select<string | null | undefined>
            key={tax.text}
            className="grow basis-56"
            label={t('In the file: {{tax}}', { tax: tax.text })}
            hint={t('{{count}} products', { count: tax.products, defaultValue_one: '1 product' })}
            options={options}
            value={
              choices.taxes?.has(tax.text) || tax.unmatched > 0
                ? choices.taxes?.get(tax.text)
                : (tax.rate?.id ?? null)
            }
            onChange={(rateId = null) => choose(tax.text, rateId)}
          />
        ))}
      </View>
    </Section>
  );
}
