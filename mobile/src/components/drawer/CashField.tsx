import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NumberField } from '@/components/form/Fields';
import { beep } from '@/components/scanner/beep';
import { GuardedNumberField } from '@/components/scanner/GuardedNumberField';
import { useShop } from '@/hooks/useShop';
import { notify } from '@/stores/feedback';

/** The amount in one of the drawer's sheets. The scanner beside the drawer must not fill it in. */
export function CashField<V extends FieldValues, O>(props: ComponentProps<typeof NumberField<V, O>>) {
  const { t } = useTranslation();
  const { currency } = useShop().formats;
  function refuseScan() {
    beep('miss');
    notify(t('That was a scan. Type the amount.'));
  }
  return <GuardedNumberField {...props} trailing={currency} autoFocus onScan={refuseScan} />;
}
