import { foldText } from '@point-sale/core/catalog/search';
import { isOpen } from '@point-sale/core/purchasing/history';
import { viewPurchase, type PurchaseView } from '@point-sale/till/purchasing/order-queries';
import { receiveDelivery } from '@point-sale/till/purchasing/receiving';
import {
  openDeliveryDraft,
  saveDeliveryDraft,
  type DeliveryDraft,
} from '@point-sale/till/purchasing/delivery-draft';
import { listRates } from '@point-sale/till/tax/rates';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/shared/EmptyState';
import { goBack } from '@/components/shared/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { VendorField } from '@/components/vendors/VendorField';
import { useShop } from '@/hooks/useShop';
import { readAhead, useTillQuery } from '@/hooks/useTillQuery';
import { useZodForm } from '@/hooks/useZodForm';
import { saveAndLeave } from '@/lib/query-client';
import { notify, notifyError } from '@/stores/feedback';
import { CountHeading, CountLine } from './CountLine';
import { CountLineSheet } from './CountLineSheet';
import { LinesLayout } from './LinesLayout';
import { confirmNoCost } from './no-cost';
import { OrderTotals } from './OrderTotals';
import { ProductFinder } from './ProductFinder';
import { PurchaseScreen } from './PurchaseScreen';
import { ReviewSheet } from './ReviewSheet';
import { deliveryOf, draftReader, type CountRow, type DeliveryForm, type DraftReader } from './delivery-form';
import { useCounting } from './useCounting';

interface SummaryProps {
  form: DeliveryForm;
  reader: DraftReader;
  rows: CountRow[];
  orderId: string | null;
  onReview: () => void;
}

/** The one part that follows every keystroke: it adds up the count, and keeps it on the tablet. */
function Summary({ form, reader, rows, orderId, onReview }: SummaryProps) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const draft = useWatch({ control: form.control }) as DeliveryDraft;
  useEffect(
    () => void saveDeliveryDraft(operator, orderId, draft).catch(notifyError),
    [operator, orderId, draft],
  );
  const counted = rows
    .flatMap((row) => reader.figuresOf(row, draft.lines[row.id]) ?? [])
    .filter(({ units }) => units > 0);
  return (
    <>
      <OrderTotals
        pinned
        lines={counted}
        label={
          orderId
            ? t('{{counted}} of {{all}} lines', { counted: counted.length, all: rows.length })
            : undefined
        }
      />
      <Button label={t('Review')} icon="arrow-right" onPress={onReview} />
    </>
  );
}

function Counting({ purchase, draft }: { purchase: PurchaseView | null; draft: DeliveryDraft }) {
  const { t } = useTranslation();
  const shop = useShop();
  const { operator, formats } = shop;
  const reader = useMemo(() => draftReader(formats), [formats]);
  const [search, setSearch] = useState('');
  const [reviewing, setReviewing] = useState(false);
  const [opened, setOpened] = useState<CountRow | null>(null);
  const ordered = purchase?.lines ?? [];

  const form = useZodForm(reader.schema, draft, async (values) => {
    const costless = [...ordered, ...values.extras].filter(({ id, packCost }) => {
      const line = values.lines[id];
      return line && line.packs + line.looseUnits > 0 && (line.packCost ?? packCost) === 0;
    });
    if (!(await confirmNoCost(costless, t('Receive anyway')))) {
      setSearch(costless.length === 1 ? (costless[0]?.name ?? '') : '');
      return setReviewing(false);
    }
    await saveAndLeave(async () => {
      // The review has shown any excess, and its button says so.
      const id = await receiveDelivery(operator, { ...deliveryOf(values, purchase), acceptExcess: true });
      await readAhead(shop, viewPurchase, purchase?.id ?? id);
      if (purchase) goBack(`/orders/${purchase.id}`);
      else router.replace(`/orders/${id}`);
    });
    notify(t('Delivery received.'));
  });
  const { data: rates = [] } = useTillQuery(listRates);
  const { vendorId, extras, focusOf, fill, countOne, removeExtra, startAgain } = useCounting(
    form,
    reader,
    purchase,
  );
  const rows = reader.rowsOf(ordered, extras, rates);

  async function review() {
    const readable = await form.trigger(['lines', 'extras']);
    const lines = form.getValues('lines');
    if (!readable) {
      const wrong = rows.find((row) => !reader.figuresOf(row, lines[row.id]));
      if (wrong) setSearch(wrong.name);
      return notify(t('Check the numbers that are marked.'));
    }
    if (!rows.some((row) => reader.figuresOf(row, lines[row.id])?.units))
      return notify(t('Count at least one product first.'));
    const forgotten = rows.find(
      (row) => (!row.ordered || lines[row.id]?.free) && !reader.figuresOf(row, lines[row.id])?.units,
    );
    if (forgotten) {
      setSearch(forgotten.name);
      return notify(
        t('Enter how many of {{name}} came. If all were free, give them a cost of 0.', {
          name: forgotten.name,
        }),
      );
    }
    if (!purchase && !vendorId) return form.setError('vendorId', { message: 'Choose a vendor.' });
    form.clearErrors();
    setReviewing(true);
  }

  const details = (
    <>
      {!purchase && <VendorField form={form} name="vendorId" />}
      {purchase && !isOpen(purchase.status) && (
        <Banner
          tone="warning"
          text={t(
            'This order is not awaited any more. Amend or reopen it, or make a new delivery with no order.',
          )}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {purchase && (
          <Button
            variant="outline"
            label={t('Receive all')}
            icon="check"
            onPress={() => fill(ordered)}
            className="grow"
          />
        )}
        <Button variant="ghost" label={t('Start again')} onPress={startAgain} className="grow" />
      </View>
    </>
  );
  const wanted = foldText(search.trim());
  const shown = wanted ? rows.filter(({ name }) => foldText(name).includes(wanted)) : rows;
  return (
    <>
      <LinesLayout
        title={purchase ? t('Receive') : t('New delivery')}
        subtitle={
          purchase
            ? `${purchase.order?.data.number} · ${purchase.vendor?.name}`
            : t('For goods that came with no order')
        }
        back="/orders"
        finder={
          <ProductFinder
            text={search}
            onText={setSearch}
            onProduct={countOne}
            vendorId={vendorId}
            isListed={(id) =>
              rows.some(({ productId, name }) => productId === id && foldText(name).includes(wanted))
            }
          />
        }
        heading={<CountHeading />}
        lines={shown}
        renderLine={(row) => (
          <CountLine
            key={`${row.id}:${row.extraIndex}`}
            {...{ form, reader, row }}
            below={shown.slice(shown.indexOf(row) + 1)}
            focus={focusOf(row.id)}
            onMore={() => setOpened(row)}
            onFill={() => fill(ordered.filter(({ id }) => id === row.id))}
            onRemove={() => removeExtra(row.id)}
          />
        )}
        empty={
          <EmptyState
            icon="package"
            title={wanted ? t('No line matches') : t('Nothing counted yet')}
            message={t('Search or scan to add products.')}
          />
        }
        details={details}
        summary={<Summary {...{ form, reader, rows }} orderId={purchase?.id ?? null} onReview={review} />}
      />
      {opened && <CountLineSheet count={form} row={opened} onClose={() => setOpened(null)} />}
      {reviewing && <ReviewSheet {...{ form, reader, purchase }} onClose={() => setReviewing(false)} />}
    </>
  );
}

/** Counts in a delivery, of an order or with none. */
export function Receive({ orderId }: { orderId: string | null }) {
  return (
    <PurchaseScreen query={useTillQuery(openDeliveryDraft, orderId)}>
      {({ purchase, draft }) => (
        // Opens afresh, from the stored count, when another tablet adds a line to the order.
        <Counting key={purchase?.lines.map(({ id }) => id).join()} purchase={purchase} draft={draft} />
      )}
    </PurchaseScreen>
  );
}
