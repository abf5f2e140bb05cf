import * as field from '@point-sale/core/fields';
import { readLastFloat } from '@point-sale/till/drawer/drawers';
import { openDrawer } from '@point-sale/till/drawer/open-and-close';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/form/Form';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useZodForm } from '@/hooks/useZodForm';
import { typedNumber } from '@/lib/typed-numbers';
import { notify } from '@/stores/feedback';
import { CashField } from './CashField';

function FloatSheet({ usual, onClose }: { usual: number | null; onClose: () => void }) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const form = useZodForm(
    z.object({ float: typedNumber(formats, 'money', field.amount) }),
    { float: usual === null ? '' : formats.editable('money', usual) },
    async ({ float }) => {
      await openDrawer(operator, float);
      onClose();
      notify(t('Drawer opened with {{amount}}.', { amount: formats.money(float) }));
    },
  );
  return (
    <FormSheet form={form} title={t('Open drawer')} submitLabel={t('Open')} onClose={onClose}>
      <CashField
        form={form}
        name="float"
        label={t('Opening float')}
        hint={t('All the cash that is in the drawer now.')}
      />
    </FormSheet>
  );
}

export function OpenDrawerSheet({ onClose }: { onClose: () => void }) {
  const { data: usual = null, isPending } = useTillQuery(readLastFloat);
  return !isPending && <FloatSheet usual={usual} onClose={onClose} />;
}
