import { viewInvoice } from '@point-sale/till/purchasing/invoice-queries';
import { useLocalSearchParams } from 'expo-router';
import { InvoicePage } from '@/components/invoices/InvoicePage';
import { PurchaseScreen } from '@/components/purchasing/PurchaseScreen';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function InvoiceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PurchaseScreen query={useTillQuery(viewInvoice, id)}>
      {(view) => <InvoicePage {...view} />}
    </PurchaseScreen>
  );
}
