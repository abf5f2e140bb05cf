import * as field from '@point-sale/core/fields';
import type { Cart } from '@point-sale/core/sales/cart';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Button } from '@/components/ui/Button';
import { useZodForm } from '@/hooks/useZodForm';
import type { EditorProps } from './CartSheets';

export function ExemptionSheet({ cart, onEdit, onClose }: EditorProps & { cart: Cart }) {
  const { t } = useTranslation();
  const change = (values: Pick<Cart, 'exemption'>) => onEdit((current) => ({ ...current, ...values }));
  const form = useZodForm(z.object({ exemption: field.reason }), { exemption: cart.exemption ?? '' }, change);
  return (
    <FormSheet form={form} title={t('Tax-exempt sale')} submitLabel={t('Apply')} onClose={onClose}>
      <TextField
        form={form}
        name="exemption"
        label={t('Reason or certificate number')}
        hint={t('No tax is charged, and prices that include tax drop by it.')}
        autoFocus
      />
      {cart.exemption !== null && (
        <Button variant="outline" label={t('Charge tax again')} onPress={() => change({ exemption: null })} />
      )}
    </FormSheet>
  );
}
