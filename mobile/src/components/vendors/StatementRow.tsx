import { viewPurchase } from '@point-sale/till/purchasing/order-queries';
import type { StatementLine } from '@point-sale/till/purchasing/statement';
import { entryName } from '@point-sale/till/purchasing/wording';
import { useTranslation } from 'react-i18next';
import { EntryEvent } from '@/components/purchasing/DocumentEvents';
import { Loaded } from '@/components/shared/Loaded';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDay } from '@/lib/dates';

export function StatementRow({
  line,
  onOpen,
}: {
  line: StatementLine;
  onOpen: (line: StatementLine) => void;
}) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  return (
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
      onPress={line.purchaseId ? () => onOpen(line) : undefined}
    />
  );
}

/** `id` is the entry's, or its reversal's. */
export function EntryDocument({ id, onClose }: { id: string; onClose: () => void }) {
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
