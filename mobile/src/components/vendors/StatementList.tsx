import { vendorEntryTypes } from '@point-sale/core/purchasing/schemas';
import type { Operator } from '@point-sale/till/access/operator';
import { viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { readStatement, type StatementLine } from '@point-sale/till/purchasing/statement';
import { entryName } from '@point-sale/till/purchasing/wording';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryEvent } from '@/components/purchasing/DocumentEvents';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { Loaded } from '@/components/shared/Loaded';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useShop } from '@/hooks/useShop';
import { usePagedQuery, useTillQuery } from '@/hooks/useTillQuery';
import { formatDay } from '@/lib/dates';

async function listNewestFirst(
  operator: Operator,
  { vendorId, limit }: { vendorId: string; limit?: number },
) {
  const { lines } = await readStatement(operator, vendorId, { latest: limit });
  return lines.reverse().map((line) => ({ id: `${line.id}:${line.part}`, line }));
}

/** `id` is the entry's, or its reversal's. */
function EntryDocument({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('Ledger entry')} onClose={onClose}>
      <Loaded query={useTillQuery(viewPurchase, id)}>
        {({ entries }) =>
          entries
            .filter((entry) => entry.id === id || entry.reversal?.id === id)
            .map((entry) => <EntryEvent key={entry.id} entry={entry} />)
        }
      </Loaded>
    </Sheet>
  );
}

export function StatementList({ vendorId, header }: { vendorId: string; header: ReactElement }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const query = usePagedQuery(listNewestFirst, { vendorId });
  const [entryId, setEntryId] = useState<string | null>(null);
  const open = ({ id, type }: StatementLine) =>
    vendorEntryTypes.some((entryType) => entryType === type) ? setEntryId(id) : router.push(`/orders/${id}`);

  const renderRow = ({ line }: { line: StatementLine }) => (
    <View className="px-1 md:px-3">
      <Row
        title={entryName(line, t)}
        subtitle={[formatDay(line.day), line.invoiceNumber || line.reference].filter(Boolean).join(' · ')}
        badges={line.state === 'reversed' && <Badge label={t('Reversed')} />}
        figure={money(line.amount)}
        figureTone={line.state === 'standing' ? 'foreground' : 'subtle'}
        caption={
          line.balance < 0
            ? t('Credit {{amount}}', { amount: money(-line.balance) })
            : t('Balance {{amount}}', { amount: money(line.balance) })
        }
        onPress={line.purchaseId ? () => open(line) : undefined}
      />
    </View>
  );
  return (
    <>
      <List
        query={query}
        header={header}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="book-open"
            title={t('Nothing yet')}
            message={t('Deliveries, returns and payments appear here, with a running balance.')}
          />
        }
      />
      {entryId && <EntryDocument id={entryId} onClose={() => setEntryId(null)} />}
    </>
  );
}
