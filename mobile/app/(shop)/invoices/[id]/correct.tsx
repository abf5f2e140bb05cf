import { viewInvoice } from '@point-sale/till/purchasing/invoice-queries';
import { useLocalSearchParams } from 'expo-router';
import { InvoiceEditor } from '@/components/invoices/InvoiceEditor';
import { PurchaseScreen } from '@/components/purchasing/PurchaseScreen';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function CorrectInvoiceScreen() {
  const { id: replacesId } = useLocalSearchParams<{ id: string }>();
  return (
    <PurchaseScreen query={useTillQuery(viewInvoice, replacesId)}>
      {({ details, deliveries }) => (
        <InvoiceEditor start={{ ...details, replacesId, deliveryIds: deliveries.map(({ id }) => id) }} />
      )}
    </PurchaseScreen>
  );
}
