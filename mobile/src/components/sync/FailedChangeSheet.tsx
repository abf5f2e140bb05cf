import { withdrawal } from '@point-sale/core/sync/schemas';
import { approveFailed, retryFailed, withdrawFailed } from '@point-sale/till/syncing/failed';
import type { UnsyncedChange } from '@point-sale/till/syncing/unsynced';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { notify } from '@/stores/feedback';
import { ChangeRow } from './ChangeRow';

interface Props {
  change: UnsyncedChange;
  onClose: () => void;
}

const schema = withdrawal.pick({ reason: true });

function WithdrawSheet({ change, onClose }: Props) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const form = useZodForm(schema, { reason: '' }, async ({ reason }) => {
    await withdrawFailed(operator, change.id, reason);
    onClose();
    notify(t('Withdrawn.'));
  });
  return (
    <FormSheet title={t('Withdraw change')} form={form} submitLabel={t('Withdraw')} onClose={onClose}>
      <ChangeRow change={change} />
      <Text>
        {t(
          'It is removed for good, with any void, refund, return or reversal that waits for it. Money that changed hands is for you to put right.',
        )}
      </Text>
      <TextField form={form} name="reason" label={t('Reason')} hint={t('The owner sees this.')} autoFocus />
    </FormSheet>
  );
}

function Choice({ hint, ...button }: ButtonProps & { hint: string }) {
  return (
    <View className="flex-row items-center gap-4">
      <Button className="w-36" {...button} />
      <Text variant="small" tone="subtle" className="flex-1">
        {hint}
      </Text>
    </View>
  );
}

export function FailedChangeSheet({ change, onClose }: Props) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const [withdrawing, setWithdrawing] = useState(false);
  const resend = useAction((send: () => Promise<void>) => send().then(onClose));
  if (withdrawing) return <WithdrawSheet change={change} onClose={onClose} />;

  const { id, counts, mayResolve } = change;
  return (
    <Sheet title={t('Failed change')} onClose={onClose}>
      <ChangeRow change={change} />
      {!counts && (
        <Banner text={t('Another tablet got there first, so this is left out of stock and totals.')} />
      )}
      {!mayResolve && (
        <Banner
          text={t(
            'It belongs to another store. Sign this tablet in with an account of that store to send it.',
          )}
        />
      )}
      {mayResolve && counts && (
        <Choice
          label={t('Approve')}
          hint={t('Send it again under your authority.')}
          onPress={() => resend.run(() => approveFailed(operator, [id]))}
        />
      )}
      <Choice
        variant="outline"
        label={t('Retry')}
        hint={t('Send it again as it is, once the cause is put right.')}
        onPress={() => resend.run(() => retryFailed(operator, id))}
      />
      {mayResolve && (
        <Choice
          variant="danger"
          label={t('Withdraw')}
          hint={t('Undo it here, and tell the owner why.')}
          onPress={() => setWithdrawing(true)}
        />
      )}
    </Sheet>
  );
}
