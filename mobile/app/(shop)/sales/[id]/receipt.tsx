import { refundReceipt, saleReceipt } from '@point-sale/till/receipts/receipt';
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
      {({ sale, refunds, voided }) => {
        const refund = refunds.find((candidate) => candidate.id === refundId);
        const receipt = refund
          ? refundReceipt(refund, wording)
          : saleReceipt(sale, wording, { voided: voided !== null });
        return (
          <Screen
            title={refund ? t('Refund receipt') : t('Receipt')}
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
