import { receiptPage } from '@point-sale/till/receipts/html';
import type { Receipt } from '@point-sale/till/receipts/receipt';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { printPage, sharePdf } from '@/platform/share';

export function ReceiptActions({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const share = useAction(() => sharePdf(receiptPage(receipt)));
  const print = useAction(() => printPage(receiptPage(receipt)));
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        icon="printer"
        label={t('Print')}
        busy={print.busy}
        onPress={print.run}
        className="grow"
      />
      <Button
        variant="outline"
        icon="share"
        label={t('Share PDF')}
        busy={share.busy}
        onPress={share.run}
        className="grow"
      />
    </View>
  );
}
