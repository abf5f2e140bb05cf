import type { LossReason } from '@point-sale/core/stock/schemas';
import type { Losses } from '@point-sale/till/reports/losses';
import { lossName, profitDocument, profitLines, readProfit } from '@point-sale/till/reports/profit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportButtons } from '@/components/exports/ExportButtons';
import { GapWarnings } from '@/components/reports/GapWarnings';
import { HeroFigure } from '@/components/reports/HeroFigure';
import { ScopePicker, useReportScope } from '@/components/reports/ScopePicker';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { useStockText } from '@/components/stock/useStockText';
import { FigureLine } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatRange } from '@/lib/dates';

const MOST_SHOWN = 50;

function LossesByReason({ losses }: { losses: Losses }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const { withUnit } = useStockText();
  const [reason, setReason] = useState<LossReason | null>(null);
  const opened = losses.find((loss) => loss.reason === reason);
  return (
    <Section title={t('Losses by reason')}>
      <View>
        {losses.map(({ reason, value, products: { length: count } }) => (
          <Row
            key={reason}
            title={lossName(reason, t)}
            subtitle={t('{{count}} products', { count, defaultValue_one: '1 product' })}
            figure={money(value)}
            onPress={count > 0 ? () => setReason(reason) : undefined}
          />
        ))}
      </View>
      {opened && (
        <Sheet title={lossName(opened.reason, t)} onClose={() => setReason(null)}>
          <View>
            {opened.products.slice(0, MOST_SHOWN).map(({ id, name, unit, qty, value }) => {
              const quantity = withUnit(Math.abs(qty), unit);
              const what =
                qty < 0 ? t('{{quantity}} found', { quantity }) : t('{{quantity}} lost', { quantity });
              return <Row key={id} title={name} subtitle={what} figure={money(value)} />;
            })}
          </View>
          {opened.products.length > MOST_SHOWN && (
            <Text tone="subtle">{t('These are the costliest. Export the report to see them all.')}</Text>
          )}
        </Sheet>
      )}
    </Section>
  );
}

export default function ProfitReport() {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { scope, picker } = useReportScope('This month');
  return (
    <Screen
      title={t('Profit and losses')}
      back="/reports"
      width="list"
      actions={<ExportButtons build={(job) => profitDocument(operator, scope, job)} />}
    >
      <ScopePicker {...picker} />
      <GapWarnings scope={scope} />
      <Loaded query={useTillQuery(readProfit, scope)}>
        {(report) => (
          <>
            <HeroFigure
              label={t('Profit after expenses and losses')}
              value={formats.money(report.profit)}
              caption={formatRange(scope.range)}
            />
            <View className="gap-2">
              {profitLines(report, t).map(([label, amount]) => (
                <FigureLine key={label} label={label} value={formats.money(amount)} />
              ))}
            </View>
            <LossesByReason losses={report.losses} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
