import { exemptionText, parseExemption } from '@point-sale/core/buyers/exemption';
import * as field from '@point-sale/core/fields';
import type { Cart } from '@point-sale/core/sales/cart';
import { rememberBuyer } from '@point-sale/till/buyers/buyers';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { KnownBuyers } from '@/components/buyers/KnownBuyers';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import type { EditorProps } from './CartSheets';

const schema = z.object({ certificate: field.reason, name: field.shortText });

export function ExemptionSheet({ cart, onEdit, onClose }: EditorProps & { cart: Cart }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const change = (exemption: Cart['exemption']) => onEdit((current) => ({ ...current, exemption }));
  const form = useZodForm(schema, parseExemption(cart.exemption), async (buyer) => {
    if (buyer.name) await rememberBuyer(operator, buyer);
    change(exemptionText(buyer));
  });
  const [certificate, name] = useWatch({ control: form.control, name: ['certificate', 'name'] });
  return (
    <FormSheet form={form} title={t('Tax-exempt sale')} submitLabel={t('Apply')} onClose={onClose}>
      <TextField
        form={form}
        name="certificate"
        label={t('Reason or certificate number')}
        hint={t('No tax is charged, and prices that include tax drop by it.')}
        autoFocus
      />
      <TextField
        form={form}
        name="name"
        label={t("Buyer's name")}
        hint={t('Optional. With a name, the certificate is remembered for next time.')}
        autoCapitalize="words"
      />
      <KnownBuyers
        search={name || certificate}
        detail="certificate"
        offers={(known) =>
          known.certificate !== '' && exemptionText(known) !== exemptionText({ certificate, name })
        }
        onPick={(known) => form.reset(schema.parse(known), { keepDefaultValues: true })}
      />
      {cart.exemption !== null && (
        <Button variant="outline" label={t('Charge tax again')} onPress={() => change(null)} />
      )}
    </FormSheet>
  );
}
