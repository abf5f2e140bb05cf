import * as field from '@point-sale/core/fields';
import { readCashOnCarts, type Drawer } from '@point-sale/till/drawer/drawers';
import { closeDrawer } from '@point-sale/till/drawer/open-and-close';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useZodForm } from '@/hooks/useZodForm';
import { parsedOrNull, typedNumber } from '@/lib/typed-numbers';
import { CashField } from './CashField';

function CountCashSheet({ drawer, onClose }: { drawer: Drawer; onClose: () => void }) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { data: onCarts = 0 } = useTillQuery(readCashOnCarts);
  const form = useZodForm(
    z.object({ counted: typedNumber(formats, 'money', field.amount), note: field.note }),
    { counted: '', note: '' },
    async (typed) => {
      await closeDrawer(operator, { ...typed, drawerId: drawer.id });
      onClose();
      router.navigate(`/drawer/${drawer.id}`);
    },
  );
  const counted = parsedOrNull(formats, 'money', useWatch({ control: form.control, name: 'counted' }));
  const submitLabel =
    counted === null ? t('Close drawer') : t('Close with {{amount}}', { amount: formats.money(counted) });
  return (
    <FormSheet form={form} title={t('Count the drawer')} submitLabel={submitLabel} onClose={onClose}>
      {!drawer.isHere && (
        <Banner
          tone="warning"
          text={t(
            'Close it on tablet {{letters}} if you can. Sales that it has not synced are left out here.',
            { letters: drawer.opening.letters },
          )}
        />
      )}
      {drawer.isHere && onCarts > 0 && (
        <Banner
          tone="warning"
          text={t('{{amount}} in cash has been taken for sales that are not finished. Count it too.', {
            amount: formats.money(onCarts),
          })}
        />
      )}
      <CashField
        form={form}
        name="counted"
        label={t('Cash counted')}
        hint={t('All of it, with the float. You then see whether it is over or short.')}
      />
      <TextField form={form} name="note" label={t('Note')} />
    </FormSheet>
  );
}

export function CloseDrawer({ drawer }: { drawer: Drawer }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button large label={t('Count and close')} onPress={() => setOpen(true)} />
      {open && <CountCashSheet drawer={drawer} onClose={() => setOpen(false)} />}
    </>
  );
}
