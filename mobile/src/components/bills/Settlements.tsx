import { readSettlements } from '@point-sale/till/purchasing/bills';
import { remittanceDocument } from '@point-sale/till/purchasing/remittance';
import { documentName } from '@point-sale/till/purchasing/wording';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportButtons } from '@/components/exports/ExportButtons';
import { openBill } from '@/components/purchasing/open-document';
import { Clipped } from '@/components/shared/Clipped';
import { FigureLine } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDay } from '@/lib/dates';

const FIRST_SHOWN = 10;

/** What settled a bill, or which bills a credit settled. */
export function Settlements({ id }: { id: string }) {
  const { t } = useTranslation();
  const { operator, formats, day } = useShop();
  const { data } = useTillQuery(readSettlements, id);
  if (!data || data.entry.amount === 0) return null;
  const { entry, others, left } = data;
  const isDebt = entry.amount > 0;
  const owed = left > 0 ? t('Open, due {{day}}', { day: formatDay(entry.dueDay) }) : t('Open');
  return (
    <Section
      title={isDebt ? t('Settled by') : t('Settles')}
      action={
        entry.type === 'payment' && (
          <ExportButtons formats={['pdf']} build={(job) => remittanceDocument(operator, id, job)} />
        )
      }
    >
      <View>
        <Clipped items={others} first={FIRST_SHOWN}>
          {(other) => (
            <Row
              key={other.id}
              title={documentName(other, t)}
              subtitle={formatDay(other.day)}
              figure={formats.money(other.settled)}
              onPress={other.purchaseId ? () => openBill(other) : undefined}
            />
          )}
        </Clipped>
      </View>
      {(isDebt || left > 0) && (
        <FigureLine
          label={isDebt ? owed : t('On account')}
          value={formats.money(left)}
          tone={isDebt && left > 0 && entry.dueDay < day ? 'danger' : undefined}
        />
      )}
    </Section>
  );
}
