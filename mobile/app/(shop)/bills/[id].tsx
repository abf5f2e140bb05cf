import { viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Settlements } from '@/components/bills/Settlements';
import { documentEvents } from '@/components/purchasing/DocumentEvents';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { useTillQuery } from '@/hooks/useTillQuery';

/** One line of a vendor's statement. `id` is a document's, or its reversal's. */
export default function LedgerEntryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTillQuery(viewPurchase, id);
  return (
    <Screen title={query.data?.vendor?.name ?? t('Vendor')} back="/bills" width="list">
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
