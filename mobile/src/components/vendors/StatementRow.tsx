import type { StatementLine } from '@point-sale/till/purchasing/statement';
import { entryName } from '@point-sale/till/purchasing/wording';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useShop } from '@/hooks/useShop';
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
