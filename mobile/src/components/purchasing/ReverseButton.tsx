import { reversal } from '@point-sale/core/purchasing/schemas';
import { reverseDocument } from '@point-sale/till/purchasing/undo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { notify } from '@/stores/feedback';

const schema = reversal.pick({ reason: true });

interface ReverseProps {
  label: string;
  targetId: string;
  differenceOnly?: boolean;
}

function ReverseSheet({ label, onClose, ...target }: ReverseProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const form = useZodForm(schema, { reason: '' }, async ({ reason }) => {
    await reverseDocument(operator, { ...target, reason });
    onClose();
    notify(t('Reversed.'));
  });
  return (
    <FormSheet form={form} title={label} submitLabel={t('Reverse')} onClose={onClose}>
      <Text>
        {t(
          'Everything becomes what it would be without it. It stays on the statement, with its reversal dated today. This cannot be undone.',
        )}
      </Text>
      <TextField form={form} name="reason" label={t('Reason')} autoFocus />
    </FormSheet>
  );
}

export function ReverseButton(props: ReverseProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="outline" label={props.label} onPress={() => setOpen(true)} />
      {open && <ReverseSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
