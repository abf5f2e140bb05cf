import type { Expense } from '@point-sale/core/expenses/schemas';
import { carryTypedTaxes, holdsTax, lacksRate, taxesPaid, typedTaxesOf } from '@point-sale/core/expenses/tax';
import { listExpenseRates } from '@point-sale/till/expenses/tax';
import { dequal } from 'dequal';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow, NumberField, useField, wideHalf } from '@/components/form/Fields';
import { useRateText } from '@/components/taxes/useRateText';
import { Select } from '@/components/ui/Select';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { parsedOrNull } from '@/lib/typed-numbers';
import { taxTexts, type ExpenseForm } from './useExpenseForm';

/** The rate, and a field for each of its taxes. One that is left blank is worked out from the amount. */
export function ExpenseTaxFields({ form, stored }: { form: ExpenseForm; stored?: Expense }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const text = useRateText();
  const { onChange, error } = useField({ form, name: 'rate' });
  const [day, amount, chosen, texts] = useWatch({
    control: form.control,
    name: ['day', 'amount', 'rate', 'typedTaxes'],
  });
  const { data: rates = [] } = useTillQuery(listExpenseRates, day, stored?.rate?.id ?? null);
  const isAsStored =
    stored &&
    dequal([day, chosen, texts], [stored.day, stored.rate, taxTexts(formats, typedTaxesOf(stored))]);
  const rate = (!isAsStored && rates.find(({ id }) => id === chosen?.id)) || chosen;
  const offered = rate && !rates.some(({ id }) => id === rate.id) ? [rate, ...rates] : rates;
  const hasStatedTax = stored && lacksRate(stored);
  if (offered.length === 0 && !hasStatedTax) return null;

  function chooseRate(rateId: string | null) {
    const next = offered.find(({ id }) => id === rateId) ?? null;
    const typed = texts.map((figure) => parsedOrNull(formats, 'money', figure));
    onChange(next);
    form.setValue('typedTaxes', taxTexts(formats, carryTypedTaxes(typed, rate, next)), { shouldDirty: true });
  }
  const workedOut = taxesPaid(parsedOrNull(formats, 'money', amount) ?? 0, rate);
  const field = { form, trailing: formats.currency, className: wideHalf };

  return (
    <>
      <Select<string | null>
        label={t('Tax rate')}
        options={[
          { value: null, label: t('None') },
          ...offered.map((option) => ({ value: option.id, label: text.name(option) })),
        ]}
        value={rate?.id ?? null}
        onChange={chooseRate}
        error={error}
        hint={t('If the amount includes tax that you can reclaim.')}
      />
      {holdsTax(rate) ? (
        <FieldRow>
          {rate.parts.map((part, index) => {
            const tax = workedOut[index] ?? 0;
            const figure = formats.money(tax);
            return (
              <NumberField
                {...field}
                key={index}
                name={`typedTaxes.${index}`}
                label={text.parts([part])}
                placeholder={formats.editable('money', tax)}
                hint={
                  texts[index]?.trim()
                    ? t('Stays as typed. Clear it to use {{figure}}.', { figure })
                    : t('{{figure}}, unless you type what the receipt says.', { figure })
                }
              />
            );
          })}
        </FieldRow>
      ) : (
        hasStatedTax && (
          <NumberField
            form={form}
            name="typedTaxes.0"
            label={t('Tax included')}
            trailing={formats.currency}
            hint={t('This belongs to no tax until you choose its rate.')}
          />
        )
      )}
    </>
  );
}
