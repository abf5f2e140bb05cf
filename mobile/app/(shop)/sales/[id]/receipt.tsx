import { paperFor } from '@point-sale/till/receipts/tax-invoice';
import { readSale } from '@point-sale/till/sales/history';
import { useLocalSearchParams } from 'expo-router';
import { ReceiptActions } from '@/components/receipt/ReceiptActions';
import { ReceiptPreview } from '@/components/receipt/ReceiptPreview';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useWording } from '@/hooks/useWording';

/** A sale's receipt again, or that of one of its refunds. */
export default function ReprintScreen() {
  const wording = useWording();
  const { t } = wording;
  const { id, refundId } = useLocalSearchParams<{ id: string; refundId?: string }>();
  return (
    <Loaded query={useTillQuery(readSale, id)}>
      {(history) => {
        const { name, receipt } = paperFor(history, wording, refundId);
        return (
          <Screen
            title={t(name)}
            back={{ pathname: '/sales/[id]', params: { id } }}
            footer={<ReceiptActions receipt={receipt} />}
          >
            <ReceiptPreview receipt={receipt} />
          </Screen>
        );
      }}
    </Loaded>
  );
}
