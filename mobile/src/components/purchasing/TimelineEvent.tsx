import type { ChangeKind, Envelope } from '@point-sale/core/log/changes';
import type { InvoiceHistory } from '@point-sale/core/purchasing/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { formatDateTime } from '@/lib/dates';

export function Byline({ change: { actorId, at } }: { change: Envelope }) {
  const { users, store } = useShop();
  const name = users.find(({ id }) => id === actorId)?.displayName;
  return (
    <Text variant="small" tone="subtle">
      {[name, formatDateTime(at, store.timeZone)].filter(Boolean).join(' · ')}
    </Text>
  );
}

type Undoing = NonNullable<InvoiceHistory['reversal']>;

export function ReversalNote({ reversal, isInvoice }: { reversal: Undoing; isInvoice?: boolean }) {
  const { t } = useTranslation();
  function textOf({ kind, data }: Undoing) {
    if (kind === 'invoice') return t('Corrected, as invoice {{number}}', { number: data.number });
    const { reason, differenceOnly } = data;
    if (isInvoice) return t('Withdrawn: {{reason}}', { reason });
    return differenceOnly
      ? t('Difference reversed: {{reason}}', { reason })
      : t('Reversed: {{reason}}', { reason });
  }
  return (
    <View className="border-l-2 border-danger pl-3">
      <Text variant="small" tone="danger">
        {textOf(reversal)}
      </Text>
      <Byline change={reversal} />
    </View>
  );
}

interface TimelineEventProps {
  icon: IconName;
  title: string;
  change: Envelope & { kind: ChangeKind; reversal?: Undoing | null };
  /** What it added to the vendor's balance. */
  amount?: number;
  /** Its number, reference and the like. Blank ones are left out. */
  facts?: (string | false | null)[];
  /** Offered until it is reversed. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** Something that happened, with who did it and when. */
export function TimelineEvent({
  icon,
  title,
  change,
  amount,
  facts = [],
  actions,
  children,
}: TimelineEventProps) {
  const { money } = useShop().formats;
  const struck = change.reversal ? 'line-through' : '';
  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-1">
        <View className="h-10 w-10 items-center justify-center border border-rule bg-muted">
          <Icon name={icon} size={18} />
        </View>
        <View className="w-px flex-1 bg-rule" />
      </View>
      <View className="flex-1 gap-2 pb-5">
        <View>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="strong" className={struck}>
              {title}
            </Text>
            {amount !== undefined && (
              <Text variant="figure" className={struck}>
                {money(amount)}
              </Text>
            )}
          </View>
          <Byline change={change} />
        </View>
        {facts.some(Boolean) && <Text variant="small">{facts.filter(Boolean).join(' · ')}</Text>}
        {children}
        {change.reversal ? (
          <ReversalNote reversal={change.reversal} isInvoice={change.kind === 'invoice'} />
        ) : (
          actions && <View className="flex-row flex-wrap gap-2">{actions}</View>
        )}
      </View>
    </View>
  );
}
