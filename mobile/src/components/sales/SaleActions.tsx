import type { SaleHistory } from '@point-sale/core/sales/refunds';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TaxInvoiceButton } from '@/components/buyers/TaxInvoiceButton';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { VoidSheet } from './VoidSheet';

export function SaleActions({ history }: { history: SaleHistory }) {
  const { t } = useTranslation();
  const { can, store, day } = useShop();
  const [voiding, setVoiding] = useState(false);
  const { sale, status, taxInvoice } = history;
  const params = { id: sale.id };
  const openReceipt = () => router.push({ pathname: '/sales/[id]/receipt', params });
  const mayUndo = can('undoSales') && sale.storeId === store.id;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        icon="printer"
        label={taxInvoice ? t('Tax invoice') : t('Receipt')}
        className="grow"
        onPress={openReceipt}
      />
      <TaxInvoiceButton history={history} onIssued={openReceipt} />
      {mayUndo && (status === 'completed' || status === 'partially_refunded') && (
        <Button
          variant="outline"
          icon="corner-up-left"
          label={t('Refund')}
          className="grow"
          onPress={() => router.push({ pathname: '/sales/[id]/refund', params })}
        />
      )}
      {mayUndo && status === 'completed' && sale.data.day === day && (
        <Button
          variant="danger"
          icon="slash"
          label={t('Void')}
          className="grow"
          onPress={() => setVoiding(true)}
        />
      )}
      {voiding && <VoidSheet sale={sale} onClose={() => setVoiding(false)} />}
    </View>
  );
}
