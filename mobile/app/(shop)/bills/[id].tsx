import { viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Settlements } from '@/components/bills/Settlements';
import { documentEvents } from '@/components/purchasing/DocumentEvents';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { useTillQuery } from '@/hooks/useTillQuery';

/** One line of a vendor's statement. `id` is a document's, or its reversal's. */
export default function LedgerEntryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTillQuery(viewPurchase, id);
  const toOrder = !!query.data?.order && (
    <Button variant="outline" label={t('Open order')} onPress={() => router.push(`/orders/${id}`)} />
  );
  return (
    <Screen title={query.data?.vendor?.name ?? t('Vendor')} back="/bills" width="list" actions={toOrder}>
      <Loaded query={query}>
        {(purchase) =>
          documentEvents(purchase).find(([document]) =>
            [document.id, document.reversal?.id].includes(id),
          )?.[1]
        }
      </Loaded>
      <Settlements id={id} />
    </Screen>
  );
}
