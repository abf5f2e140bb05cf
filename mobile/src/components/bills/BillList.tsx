import { sumBy } from '@point-sale/core/money/arithmetic';
import { urgencies, type Urgency } from '@point-sale/core/purchasing/ageing';
import { daysBetween } from '@point-sale/core/time/days';
import type { Bill } from '@point-sale/till/purchasing/bills';
import { documentName } from '@point-sale/till/purchasing/wording';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openBill } from '@/components/purchasing/open-document';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { inMemory } from '@/components/shared/Loaded';
import { Footer } from '@/components/shared/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useShop } from '@/hooks/useShop';
import { formatShortDay } from '@/lib/dates';
import { toggled } from '@/lib/toggled';
import { PayBillsSheet } from './PayBillsSheet';
import { Ticked } from './Ticked';

const urgencyLabels = { overdue: 'Overdue', thisWeek: 'This week', later: 'Later' };

interface TotalProps {
  urgency: Urgency;
  amount: number;
  ticked: boolean;
  onToggle: () => void;
}

/** Tapping it ticks all its bills. */
function Total({ urgency, amount, ticked, onToggle }: TotalProps) {
  const { t } = useTranslation();
  const [label, figure] = [t(urgencyLabels[urgency]), useShop().formats.money(amount)];
  const tone = amount === 0 ? 'subtle' : urgency === 'overdue' ? 'danger' : 'foreground';
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      label={`${label}, ${figure}`}
      onPress={onToggle}
      className={`min-w-24 grow border p-3 ${ticked ? 'border-primary bg-primary' : 'border-rule'}`}
    >
      <Text variant="tag" tone={ticked ? 'inverse' : 'subtle'}>
        {label}
      </Text>
      <Text variant="figure" tone={ticked ? 'inverse' : tone}>
        {figure}
      </Text>
    </Touchable>
  );
}

function BillRow({ bill, ticked, onToggle }: { bill: Bill; ticked: boolean; onToggle: () => void }) {
  const { t } = useTranslation();
  const { day, formats } = useShop();
  const { vendorName, dueDay, open, amount } = bill;
  const name = documentName(bill, t);
  const count = daysBetween(dueDay, day);
  return (
    <Ticked label={`${vendorName}, ${name}`} value={ticked} onToggle={onToggle}>
      <Row
        title={vendorName}
        subtitle={name}
        badges={
          count > 0 ? (
            <Badge
              tone="danger"
              label={t('{{count}} days late', { count, defaultValue_one: '1 day late' })}
            />
          ) : (
            <Badge
              tone={bill.urgency === 'thisWeek' ? 'warning' : 'subtle'}
              label={count === 0 ? t('Due today') : t('Due {{day}}', { day: formatShortDay(dueDay) })}
            />
          )
        }
        figure={formats.money(open)}
        caption={open < amount ? t('of {{amount}}', { amount: formats.money(amount) }) : undefined}
        onPress={bill.purchaseId ? () => openBill(bill) : undefined}
      />
    </Ticked>
  );
}

export function BillList({ bills, totals }: { bills: Bill[]; totals: Record<Urgency, number> }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [paying, setPaying] = useState<Bill[] | null>(null);
  const ticked = bills.filter(({ id }) => tickedIds.includes(id));

  const header = (
    <View className="flex-row flex-wrap gap-2 border-b border-rule p-4">
      {urgencies.map((urgency) => {
        const ids = bills.filter((bill) => bill.urgency === urgency).map(({ id }) => id);
        const all = ids.length > 0 && ids.every((id) => tickedIds.includes(id));
        const toggle = () =>
          setTickedIds([...tickedIds.filter((id) => !ids.includes(id)), ...(all ? [] : ids)]);
        return (
          <Total key={urgency} urgency={urgency} amount={totals[urgency]} ticked={all} onToggle={toggle} />
        );
      })}
    </View>
  );
  const payLabel = t('Pay {{count}} bills · {{amount}}', {
    count: ticked.length,
    amount: money(sumBy(ticked, ({ open }) => open)),
    defaultValue_one: 'Pay 1 bill · {{amount}}',
  });
  return (
    <>
      <List
        query={inMemory(bills)}
        extraData={tickedIds}
        header={header}
        renderRow={(bill) => (
          <BillRow
            bill={bill}
            ticked={tickedIds.includes(bill.id)}
            onToggle={() => setTickedIds((ids) => toggled(ids, bill.id))}
          />
        )}
        empty={
          <EmptyState
            icon="check"
            title={t('Nothing to pay')}
            message={t('Invoices and deliveries appear here, earliest due first, until they are paid.')}
          />
        }
      />
      {ticked.length > 0 && (
        <Footer width="list">
          <Button large label={payLabel} onPress={() => setPaying(ticked)} className="mb-3" />
        </Footer>
      )}
      {paying && (
        <PayBillsSheet bills={paying} onPaid={() => setTickedIds([])} onClose={() => setPaying(null)} />
      )}
    </>
  );
}
