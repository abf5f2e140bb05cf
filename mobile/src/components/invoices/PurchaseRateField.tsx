import { reclaimsTax } from '@point-sale/core/business/schemas';
import { ratePct } from '@point-sale/core/tax/line-tax';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import type { RateChoice } from '@point-sale/till/purchasing/invoices';
import { listRates } from '@point-sale/till/tax/rates';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useField, type Bound } from '@/components/form/Fields';
import { Select } from '@/components/ui/Select';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

const NO_RATES: AppliedRate[] = [];

/** None in a business that does not reclaim tax. */
export function usePurchaseRates() {
  const { data: rates = NO_RATES } = useTillQuery(listRates);
  return reclaimsTax(useShop().business) ? rates : NO_RATES;
}

export function usePurchaseRateName() {
  const { t } = useTranslation();
  return ({ name, inclusive, parts }: AppliedRate) =>
    ratePct({ parts }) === 0
      ? name
      : inclusive
        ? t('{{name}} included', { name })
        : t('{{name}} added', { name });
}

/** A select's props, for a field whose value is a `RateChoice`. Each rate can be added to the cost or included in it. */
export function usePurchaseRateChoice<V extends FieldValues, O>(bound: Bound<V, O>) {
  const { t } = useTranslation();
  const nameOf = usePurchaseRateName();
  const { value, onChange } = useField(bound);
  const chosen = value as RateChoice;
  const rates = usePurchaseRates().flatMap((rate) =>
    (ratePct(rate) === 0 ? [false] : [false, true]).map((inclusive) => ({ ...rate, inclusive })),
  );
  const isChosen = (rate: AppliedRate) =>
    rate.id === chosen?.id && (rate.inclusive === chosen.inclusive || ratePct(rate) === 0);
  return {
    options: [
      { value: null, label: t('None') },
      ...rates.map((rate, value) => ({ value, label: nameOf(rate) })),
    ],
    value: chosen && rates.findIndex(isChosen),
    onChange(index: number | null) {
      const rate = rates[index ?? -1];
      onChange(rate ? { id: rate.id, inclusive: rate.inclusive } : null);
    },
  };
}

/** A shop with no rates is not asked. */
export function PurchaseRateField<V extends FieldValues, O>({
  label,
  className,
  ...bound
}: Bound<V, O> & { label: string; className?: string }) {
  const choice = usePurchaseRateChoice(bound);
  return choice.options.length > 1 && <Select<number | null> {...{ label, className }} {...choice} />;
}
