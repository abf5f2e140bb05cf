import { paymentMethods } from '@point-sale/core/sales/schemas';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, type Bound } from '@/components/form/Fields';
import { methodLabels } from '@/constants/payment-labels';
import { useShop } from '@/hooks/useShop';

/** How a vendor was paid. With `paidNow`, the answer can also be that they were not. */
export function MethodField<V extends FieldValues, O>({
  paidNow,
  ...bound
}: Bound<V, O> & { paidNow?: boolean }) {
  const { t } = useTranslation();
  const { drawer } = useShop();
  const cash = [
    { value: 'drawer', label: t('Drawer cash') },
    { value: 'cash', label: t('Other cash') },
  ];
  const methods = paymentMethods.flatMap((value) =>
    drawer && value === 'cash' ? cash : { value, label: t(methodLabels[value]) },
  );
  const options = paidNow ? [{ value: null, label: t('No') }, ...methods] : methods;
  return <ChipsField {...bound} label={paidNow ? t('Paid now') : t('Method')} options={options} />;
}
