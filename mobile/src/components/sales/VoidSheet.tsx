import { note } from '@point-sale/core/fields';
import type { ChangeOf } from '@point-sale/core/log/changes';
import { voidSale } from '@point-sale/till/sales/undo';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';

export function VoidSheet({ sale, onClose }: { sale: ChangeOf<'sale'>; onClose: () => void }) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const form = useZodForm(z.object({ reason: note }), { reason: '' }, ({ reason }) =>
    voidSale(operator, sale.id, reason).then(onClose),
  );
  const amount = formats.money(sale.data.total + sale.data.rounding);
  return (
    <FormSheet form={form} title={t('Void this sale?')} submitLabel={t('Void sale')} onClose={onClose}>
      <Text>
        {t('Its goods go back into stock and {{amount}} leaves the day’s takings. This cannot be undone.', {
          amount,
        })}
      </Text>
      <TextField form={form} name="reason" label={t('Reason (optional)')} />
    </FormSheet>
  );
}
