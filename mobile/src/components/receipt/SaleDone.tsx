import type { SaleHistory } from '@point-sale/core/sales/refunds';
import { changeGiven } from '@point-sale/core/sales/settlement';
import { paperFor } from '@point-sale/till/receipts/tax-invoice';
import { router } from 'expo-router';
import { Activity, memo } from 'react';
import { ScrollView, View } from 'react-native';
import { TaxInvoiceButton } from '@/components/buyers/TaxInvoiceButton';
import { EntryField } from '@/components/checkout/EntryField';
import { useScanning } from '@/components/checkout/useScanning';
import { TapGuard } from '@/components/payment/TapGuard';
import { Footer } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useWording } from '@/hooks/useWording';
import { ReceiptActions } from './ReceiptActions';
import { ReceiptPreview } from './ReceiptPreview';

const newSale = () => router.dismissTo('/checkout');

const NextSale = memo(function NextSale() {
  const { t } = useWording();
  const { isFlat } = useLayout();
  const scan = useScanning();
  return (
    <Footer width="full">
      <View className={isFlat ? 'flex-row items-center gap-4' : 'gap-3'}>
        <EntryField
          className={isFlat ? 'flex-1' : ''}
          label={t('Scan to start the next sale')}
          onEmptyEnter={newSale}
          onEntry={(entry) => {
            newSale();
            scan(entry);
          }}
        />
        <TapGuard>
          <Button large label={t('New sale')} onPress={newSale} />
        </TapGuard>
      </View>
    </Footer>
  );
});

interface SaleDoneProps {
  history: SaleHistory;
  /** It is out of sight, and must not take the focus or say that anything was sold. */
  isDraft: boolean;
}

export const SaleDone = memo(function SaleDone({ history, isDraft }: SaleDoneProps) {
  const wording = useWording();
  const { t, formats } = wording;
  const { isTablet, isFlat } = useLayout();
  const besideReceipt = isTablet && !isFlat;
  const { sale } = history;
  const { receipt } = paperFor(history, wording);
  const change = changeGiven(sale.data.payments);
  const paid = formats.money(sale.data.total + sale.data.rounding);
  return (
    <View className="flex-1 md:flex-row">
      {besideReceipt && (
        <ScrollView className="flex-1 bg-muted" contentContainerClassName="p-6" tabIndex={0}>
          <ReceiptPreview receipt={receipt} />
        </ScrollView>
      )}
      <View className="flex-1">
        <ScrollView
          contentContainerClassName={isFlat ? 'gap-1 px-6 py-1' : 'grow gap-6 p-4 md:justify-center md:p-6'}
          keyboardShouldPersistTaps="handled"
        >
          <View className="flex-row items-center gap-3">
            <Icon name="check-circle" size={28} tone="success" />
            {!isDraft && <Text variant="heading">{t('Sale complete')}</Text>}
          </View>
          <View>
            <Text variant="label">{change > 0 ? t('Change to give') : t('Paid')}</Text>
            <Hero value={change > 0 ? formats.money(change) : paid} />
            {change > 0 && <Text tone="subtle">{t('On a total of {{paid}}', { paid })}</Text>}
          </View>
          <ReceiptActions receipt={receipt}>
            <TaxInvoiceButton history={history} />
          </ReceiptActions>
          {!besideReceipt && <ReceiptPreview receipt={receipt} />}
        </ScrollView>
        <Activity mode={isDraft ? 'hidden' : 'visible'}>
          <NextSale />
        </Activity>
      </View>
    </View>
  );
});
