import { priceBreakdown } from '@point-sale/core/tax/breakdown';
import type { AppliedRate, RateKind } from '@point-sale/core/tax/schemas';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipsField, TextField, type Bound } from '@/components/form/Fields';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';

type Details = Pick<AppliedRate, 'name' | 'kind' | 'inclusive'>;

/** Translation keys. */
const kinds: Record<RateKind, { label: string; hint: string }> = {
  standard: { label: 'Standard', hint: 'Charges a percentage.' },
  zero: { label: 'Zero-rated', hint: 'Taxable at 0%. The tax report shows these sales apart.' },
  exempt: { label: 'Exempt', hint: 'Outside the tax. The tax report shows these sales apart.' },
};

export function RateFields<V extends FieldValues & Details, O>({
  form,
  kind,
}: Pick<Bound<V, O>, 'form'> & { kind: RateKind }) {
  const { t } = useTranslation();
  const bound = (name: keyof Details) => ({ form, name: name as Path<V> });
  const pricing = [
    { value: true, label: t('Included in the price') },
    { value: false, label: t('Added at the till') },
  ];
  return (
    <>
      <TextField {...bound('name')} label={t('Name')} hint={t('Receipts and reports show it.')} />
      <ChipsField
        {...bound('kind')}
        label={t('Kind')}
        hint={t(kinds[kind].hint)}
        options={Object.entries(kinds).map(([value, { label }]) => ({ value, label: t(label) }))}
      />
      {kind === 'standard' && (
        <ChipsField {...bound('inclusive')} label={t('The tax is')} options={pricing} />
      )}
    </>
  );
}

/** What the rate being edited does to a round price. */
export function RateExample({ kind, inclusive, parts }: Pick<AppliedRate, 'kind' | 'inclusive' | 'parts'>) {
  const { t } = useTranslation();
  const { money, digits } = useShop().formats;
  const shelf = (digits === 0 ? 10_000 : 100) * 10 ** digits;
  const { withTax, tax, taxes } = priceBreakdown(
    shelf,
    kind === 'standard' ? { id: '', name: '', kind, inclusive, parts } : null,
  );
  return (
    <View className="gap-1 bg-primary p-4" aria-live="polite">
      <Text variant="tag" tone="inverse">
        {t('Example')}
      </Text>
      <Text variant="figure" tone="inverse">
        {t('{{shelf}} on the shelf → customer pays {{total}}, of which tax {{tax}}', {
          shelf: money(shelf),
          total: money(withTax),
          tax: money(tax),
        })}
      </Text>
      {taxes.length > 1 && (
        <Text variant="small" tone="inverse">
          {parts.map(({ name }, index) => `${name} ${money(taxes[index] ?? 0)}`).join(' + ')}
        </Text>
      )}
    </View>
  );
}
