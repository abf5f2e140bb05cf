import type { PurchaseDocument } from '@point-sale/core/purchasing/documents';
import { deliveryIdsOf } from '@point-sale/core/purchasing/invoice-pricing';
import { reversal } from '@point-sale/core/purchasing/ledger-schemas';
import { reverseDocument } from '@point-sale/till/purchasing/undo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField, ToggleField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { notify } from '@/stores/feedback';

const schema = reversal.pick({ reason: true }).extend({ withInvoice: z.boolean(), withPayment: z.boolean() });

interface ReverseProps {
  label: string;
  document: PurchaseDocument;
  differenceOnly?: boolean;
  /** To propose. */
  reason?: string;
}

function ReverseSheet({
  label,
  document,
  differenceOnly,
  reason = '',
  onClose,
}: ReverseProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const isInvoice = document.kind === 'invoice';
  const { invoice, paidNow } = document.kind === 'delivery' && !differenceOnly ? document : {};
  const paidForOthers = (paidNow?.data.settles?.length ?? 0) > 1;
  const form = useZodForm(
    schema,
    { reason, withInvoice: !!invoice, withPayment: !!paidNow && !paidForOthers },
    async (values) => {
      await reverseDocument(operator, { ...values, targetId: document.id, differenceOnly });
      onClose();
      notify(isInvoice ? t('Invoice withdrawn.') : t('Reversed.'));
    },
  );
  return (
    <FormSheet
      form={form}
      title={label}
      submitLabel={isInvoice ? t('Withdraw') : t('Reverse')}
      onClose={onClose}
    >
      <Text>
        {isInvoice
          ? t(
              'It counts as never entered, and its deliveries await an invoice again. Payments stay with them.',
            )
          : t(
              'Everything becomes what it would be without it. It stays on the statement, with its reversal dated today. This cannot be undone.',
            )}
      </Text>
      <TextField form={form} name="reason" label={t('Reason')} autoFocus={reason === ''} />
      {invoice && (
        <ToggleField
          form={form}
          name="withInvoice"
          label={t('Withdraw invoice {{number}} too', { number: invoice.data.number })}
          hint={
            deliveryIdsOf(invoice.data).length > 1
              ? t('Its other deliveries will await an invoice again.')
              : undefined
          }
        />
      )}
      {paidNow && (
        <ToggleField
          form={form}
          name="withPayment"
          label={t('Reverse its payment of {{amount}} too', { amount: formats.money(paidNow.data.amount) })}
          hint={
            paidForOthers
              ? t('It paid for other deliveries too.')
              : t('Untick this if the money was really paid.')
          }
        />
      )}
    </FormSheet>
  );
}

/** Reverses a document, or withdraws an invoice. */
export function ReverseButton(props: ReverseProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="outline" label={props.label} onPress={() => setOpen(true)} />
      {open && <ReverseSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
