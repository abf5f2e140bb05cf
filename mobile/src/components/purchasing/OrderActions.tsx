import { isOpen } from '@point-sale/core/purchasing/history';
import { orderDocument } from '@point-sale/till/purchasing/order-document';
import type { PurchaseView } from '@point-sale/till/purchasing/order-queries';
import {
  cancelOrder,
  discardDraft,
  duplicateOrder,
  reopenOrder,
  sendOrder,
} from '@point-sale/till/purchasing/orders';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExport } from '@/components/exports/useExport';
import { MoreButton } from '@/components/shared/MoreButton';
import { Button, IconButton } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { confirm, notify } from '@/stores/feedback';

export function OrderActions({ purchase }: { purchase: PurchaseView }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { id, status, cancelled, vendorId } = purchase;
  const { start, dialog } = useExport();
  const { run, busy } = useAction((action: () => Promise<unknown>) => action());
  const edit = (orderId: string) => router.push(`/orders/${orderId}/edit`);
  const duplicate = () => run(async () => edit(await duplicateOrder(operator, id)));

  const cancelLabel = status === 'ordered' ? t('Cancel order') : t('Cancel remainder');
  async function cancel() {
    const message =
      status === 'ordered'
        ? t('Nothing can be received on it unless you reopen it. Tell the vendor too.')
        : t('What has arrived stays. The rest is no longer awaited. Tell the vendor too.');
    if (await confirm({ title: cancelLabel, message, confirmLabel: cancelLabel, danger: true }))
      await cancelOrder(operator, id);
  }
  async function reopen() {
    await reopenOrder(operator, id);
    notify(t('Order reopened.'));
  }

  return (
    <View className="w-full max-w-list flex-row flex-wrap gap-2 self-center px-4 py-3 md:px-6">
      {vendorId === null ? (
        <Button label={t('Choose a vendor')} onPress={() => edit(id)} className="grow" />
      ) : status === 'draft' ? (
        <Button
          label={t('Send')}
          icon="send"
          busy={busy}
          onPress={() => run(() => sendOrder(operator, id))}
          className="grow"
        />
      ) : isOpen(status) ? (
        <Button
          label={t('Receive')}
          icon="download"
          onPress={() => router.push(`/orders/${id}/receive`)}
          className="grow"
        />
      ) : cancelled ? (
        <Button
          variant="outline"
          label={t('Reopen')}
          busy={busy}
          onPress={() => run(reopen)}
          className="grow"
        />
      ) : (
        <Button variant="outline" label={t('Order again')} busy={busy} onPress={duplicate} className="grow" />
      )}
      <IconButton
        icon="share"
        label={t('Share order')}
        onPress={() => start('pdf', (job) => orderDocument(operator, id, job))}
      />
      {!cancelled && (
        <IconButton
          icon="edit-2"
          label={status === 'draft' ? t('Edit order') : t('Amend order')}
          onPress={() => edit(id)}
        />
      )}
      <MoreButton
        actions={[
          { label: t('Duplicate'), hint: t('A new draft with the same lines'), onPress: duplicate },
          vendorId !== null && {
            label: t('Open vendor'),
            onPress: () => router.push(`/vendors/${vendorId}`),
          },
          isOpen(status) && { label: cancelLabel, onPress: () => run(cancel) },
          status === 'draft' && {
            label: t('Discard draft'),
            onPress: () => run(() => discardDraft(operator, id)),
          },
        ]}
      />
      {dialog}
    </View>
  );
}
