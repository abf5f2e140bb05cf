import { receiptPage } from '@point-sale/till/receipts/html';
import type { Receipt } from '@point-sale/till/receipts/receipt';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PrinterTrouble } from '@/components/printing/PrinterTrouble';
import { usePrinting } from '@/components/printing/usePrinting';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useWording } from '@/hooks/useWording';
import { printPage, sharePdf } from '@/platform/share';

export function ReceiptActions({ receipt, children }: { receipt: Receipt; children?: ReactNode }) {
  const { t } = useWording();
  const { print, busy, error } = usePrinting();
  const share = useAction(() => sharePdf(receiptPage(receipt)));
  const dialog = useAction(() => printPage(receiptPage(receipt)));
  const look = { variant: 'outline', className: 'grow' } as const;
  return (
    <View className="gap-3">
      {!!error && <PrinterTrouble error={error} />}
      <View className="flex-row flex-wrap gap-2">
        <Button {...look} icon="printer" label={t('Print')} busy={busy} onPress={() => print(receipt)} />
        <Button {...look} icon="share" label={t('Share PDF')} busy={share.busy} onPress={share.run} />
        <Button {...look} icon="wifi" label={t('Other printer')} busy={dialog.busy} onPress={dialog.run} />
        {children}
      </View>
    </View>
  );
}
