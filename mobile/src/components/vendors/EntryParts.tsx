import { sum, sumBy } from '@point-sale/core/money/arithmetic';
import { taxableAmount } from '@point-sale/core/purchasing/pricing';
import { previewEntry, type VendorEntryInput } from '@point-sale/till/purchasing/entries';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldRow, half, NumberField } from '@/components/form/Fields';
import { usePurchaseRates } from '@/components/invoices/PurchaseRateField';
import { AmountLine } from '@/components/purchasing/AmountLine';
import { Clipped } from '@/components/shared/Clipped';
import { RateField } from '@/components/taxes/RateSelect';
import { FieldFrame } from '@/components/ui/Input';
import { Toggle } from '@/components/ui/Toggle';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { toggled } from '@/lib/toggled';
import { parsedOrNull } from '@/lib/typed-numbers';
import type { EntryForm } from './entry-form';

const FIRST_SHOWN = 3;

interface NamesFieldProps {
  form: EntryForm;
  name: 'billIds' | 'returnIds';
  label: string;
  hint?: string;
  options: { id: string; label: string; hint: string }[];
  /** What the ticked ones come to. The amount follows it until another is typed. */
  amountOf?: (ids: string[]) => number;
}

/** The bills or returns that an entry is for. */
export function NamesField({ form, name, options, amountOf, ...frame }: NamesFieldProps) {
  const { editable } = useShop().formats;
  const ids = useWatch({ control: form.control, name });
  if (options.length === 0) return null;
  function toggle(id: string) {
    const next = toggled(ids, id);
    form.setValue(name, next, { shouldDirty: true });
    if (!amountOf || !['', editable('money', amountOf(ids))].includes(form.getValues('amount'))) return;
    form.setValue('amount', next.length > 0 ? editable('money', amountOf(next)) : '');
    form.clearErrors('amount');
  }
  return (
    <FieldFrame {...frame}>
      <View>
        <Clipped
          items={options}
          first={Math.max(FIRST_SHOWN, options.findLastIndex(({ id }) => ids.includes(id)) + 1)}
        >
          {({ id, ...option }) => (
            <Toggle key={id} {...option} value={ids.includes(id)} onChange={() => toggle(id)} />
          )}
        </Clipped>
      </View>
    </FieldFrame>
  );
}

/** The tax in a charge or a credit note, and the part of it that carries none. */
export function TaxFields({
  form,
  ...entry
}: { form: EntryForm } & Pick<VendorEntryInput, 'id' | 'vendorId' | 'type'>) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const hasRates = usePurchaseRates().length > 0;
  const [typed, day, rateId, billIds, returnIds] = useWatch({
    control: form.control,
    name: ['amount', 'day', 'rateId', 'billIds', 'returnIds'],
  });
  const amount = parsedOrNull(formats, 'money', typed) ?? 0;
  const { data: preview } = useTillQuery(previewEntry, { ...entry, amount, day, rateId, billIds, returnIds });
  if (!preview) return null;
  const returned = sumBy(preview.returns, ({ total }) => total);
  const cleared = sumBy(preview.clears, (part) => part.amount);
  const rest = taxableAmount(preview);
  return (
    <>
      {rest !== preview.amount && (
        <View>
          {returned > 0 && (
            <AmountLine label={t('Already credited by the returns')} value={formats.money(returned)} />
          )}
          {cleared > 0 && (
            <AmountLine
              label={t('Clears what was not explained, with no tax')}
              value={formats.money(cleared)}
            />
          )}
          <AmountLine label={t('Difference')} value={formats.money(rest)} />
        </View>
      )}
      {hasRates && (rest !== 0 || amount === 0 || rateId !== null) && (
        <FieldRow>
          <RateField
            form={form}
            name="rateId"
            label={t('Tax included')}
            noneLabel={t('None')}
            className={half}
          />
          {rateId !== null && (
            <NumberField
              form={form}
              name="tax"
              label={t('Tax as printed')}
              placeholder={formats.editable('money', Math.abs(sum(preview.taxes)))}
              className={half}
            />
          )}
        </FieldRow>
      )}
    </>
  );
}
