import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AwaitingCredit, AwaitingInvoice, EnteredInvoices } from '@/components/invoices/InvoiceLists';
import { Screen } from '@/components/shared/Screen';
import { ChipGroup } from '@/components/ui/Chips';

const lists = {
  'Awaiting invoice': AwaitingInvoice,
  'Awaiting credit': AwaitingCredit,
  Entered: EnteredInvoices,
};
type ListName = keyof typeof lists;

export default function InvoicesScreen() {
  const { t } = useTranslation();
  const filter = useLocalSearchParams<{ vendorId?: string; storeId?: string }>();
  const [shown, setShown] = useState<ListName>('Awaiting invoice');
  const Shown = lists[shown];
  const options = (Object.keys(lists) as ListName[]).map((value) => ({ value, label: t(value) }));
  return (
    <Screen title={t('Vendor invoices')} back="/menu" width="list" fill>
      <View className="border-b border-rule px-4 py-3 md:px-6">
        <ChipGroup label={t('Show')} options={options} value={shown} onChange={setShown} />
      </View>
      <Shown {...filter} />
    </Screen>
  );
}
