import { buyerDetails, type Buyer } from '@point-sale/core/buyers/schemas';
import type { SaleHistory } from '@point-sale/core/sales/refunds';
import { issueTaxInvoice, readInvoiceDraft, type InvoiceDraft } from '@point-sale/till/buyers/tax-invoices';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useWording } from '@/hooks/useWording';
import { useZodForm } from '@/hooks/useZodForm';
import { KnownBuyers } from './KnownBuyers';

interface SheetProps extends InvoiceDraft {
  saleId: string;
  onIssued?: () => void;
  onClose: () => void;
}

function TaxInvoiceSheet({ saleId, buyer, seller, isIssued, onIssued, onClose }: SheetProps) {
  const { t } = useWording();
  const { operator } = useShop();
  const form = useZodForm(buyerDetails, buyer, async (details) => {
    await issueTaxInvoice(operator, saleId, details, buyer);
    onClose();
    onIssued?.();
  });
  const [name, address, taxNumber] = useWatch({
    control: form.control,
    name: ['name', 'address', 'taxNumber'],
  });
  const isUnfilled = !address && !taxNumber;
  const addsDetails = (known: Buyer) =>
    known.name !== name || (isUnfilled && !!(known.address || known.taxNumber));
  return (
    <FormSheet
      form={form}
      title={t('Tax invoice')}
      submitLabel={isIssued ? t('Issue again') : t('Issue tax invoice')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t("Buyer's name")}
        autoCapitalize="words"
        autoFocus={!buyer.name}
        onSubmitEditing={() => form.setFocus('address')}
      />
      <KnownBuyers
        search={name}
        detail="taxNumber"
        offers={addsDetails}
        onPick={(known) => form.reset(buyerDetails.parse(known), { keepDefaultValues: true })}
      />
      <TextField form={form} name="address" label={t('Address')} multiline />
      <TextField
        form={form}
        name="taxNumber"
        label={t("Buyer's tax number")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!seller.taxNumber && seller.registrations.length === 0 && (
        <Banner
          tone="warning"
          text={t("The shop's tax number is missing. An owner adds it in Settings, under Business.")}
        />
      )}
      {!seller.header && (
        <Banner
          tone="warning"
          text={t("The shop's address is missing. A manager adds it in Settings, as the receipt header.")}
        />
      )}
    </FormSheet>
  );
}

/** Gives a sale its tax invoice, or corrects the one that it has. */
export function TaxInvoiceButton({
  history: { sale, voided, taxInvoice },
  onIssued,
}: {
  history: SaleHistory;
  onIssued?: () => void;
}) {
  const { t } = useWording();
  const { operator } = useShop();
  const [draft, setDraft] = useState<InvoiceDraft | null>(null);
  const open = useAction(() => readInvoiceDraft(operator, sale.id).then(setDraft));
  if (voided) return null;
  return (
    <>
      <Button
        variant="outline"
        icon="file-text"
        className="grow"
        label={taxInvoice ? t('Correct tax invoice') : t('Tax invoice')}
        onPress={open.run}
      />
      {draft && (
        <TaxInvoiceSheet {...draft} saleId={sale.id} onIssued={onIssued} onClose={() => setDraft(null)} />
      )}
    </>
  );
}
