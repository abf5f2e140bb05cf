import type { VendorEntryType } from '@point-sale/core/purchasing/ledger-schemas';
import { saveVendor, type VendorAccount } from '@point-sale/till/purchasing/vendors';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoreButton } from '@/components/shared/MoreButton';
import { Button, IconButton } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { notify } from '@/stores/feedback';
import { EntrySheet } from './EntrySheet';
import { MergeSheet } from './MergeSheet';
import { StatementSheet } from './ShareSheets';
import { VendorSheet } from './VendorSheet';

export const startOrder = (vendorId: string) =>
  router.push({ pathname: '/orders/create', params: { vendorId } });

export function VendorActions({ vendor }: { vendor: VendorAccount }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const [sheet, setSheet] = useState<VendorEntryType | 'edit' | 'statement' | 'merge' | null>(null);
  const close = () => setSheet(null);
  const { id, name, archived } = vendor;
  const toggleArchived = useAction(async () => {
    await saveVendor(operator, { id, archived: !archived });
    notify(archived ? t('{{name}} restored.', { name }) : t('{{name}} archived.', { name }));
  });

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label={t('Record payment')} onPress={() => setSheet('payment')} className="grow" />
      <IconButton icon="share" label={t('Share statement')} onPress={() => setSheet('statement')} />
      <IconButton icon="edit-2" label={t('Edit vendor')} onPress={() => setSheet('edit')} />
      <MoreButton
        actions={[
          !archived && {
            label: t('New order'),
            onPress: () => startOrder(id),
          },
          {
            label: t('Price list'),
            hint: t('Their codes, packs and costs'),
            onPress: () => router.push(`/price-lists/${id}`),
          },
          {
            label: t('Bills to pay'),
            onPress: () => router.push({ pathname: '/bills', params: { vendorId: id } }),
          },
          {
            label: t('Enter invoice'),
            onPress: () => router.push({ pathname: '/invoices', params: { vendorId: id } }),
          },
          { label: t('Credit note'), hint: t('Lowers what you owe'), onPress: () => setSheet('creditNote') },
          {
            label: t('Charge'),
            hint: t('A fee, or a bill with no goods'),
            onPress: () => setSheet('charge'),
          },
          {
            label: t('Refund from vendor'),
            hint: t('Money paid back to you'),
            onPress: () => setSheet('vendorRefund'),
          },
          {
            label: t('Opening balance'),
            hint: t('What you owed before this app'),
            onPress: () => setSheet('opening'),
          },
          {
            label: t('Merge into another vendor'),
            hint: t('If it was added twice'),
            onPress: () => setSheet('merge'),
          },
          { label: archived ? t('Restore vendor') : t('Archive vendor'), onPress: toggleArchived.run },
        ]}
      />
      {sheet === 'edit' ? (
        <VendorSheet vendor={vendor} onClose={close} />
      ) : sheet === 'merge' ? (
        <MergeSheet vendor={vendor} onClose={close} />
      ) : sheet === 'statement' ? (
        <StatementSheet vendorId={id} onClose={close} />
      ) : (
        sheet && <EntrySheet vendorId={id} type={sheet} onClose={close} />
      )}
    </View>
  );
}
