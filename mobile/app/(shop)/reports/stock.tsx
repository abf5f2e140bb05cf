import { readStockValue, stockValueDocument, type StockValue } from '@point-sale/till/reports/stock-value';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportButtons } from '@/components/exports/ExportButtons';
import { HeroFigure } from '@/components/reports/HeroFigure';
import { StorePicker, useReportScope } from '@/components/reports/ScopePicker';
import { EmptyState } from '@/components/shared/EmptyState';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

function Valuation({ value: { atCost, atPrice, categories, withoutCost, negative } }: { value: StockValue }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const onShelves = (amount: number) => t('{{amount}} at shelf prices', { amount: money(amount) });
  const warnings = [
    withoutCost > 0 &&
      t('{{count}} products have no cost, and count as nothing.', {
        count: withoutCost,
        defaultValue_one: '1 product has no cost, and counts as nothing.',
      }),
    negative > 0 &&
      t('{{count}} products are below zero, and are left out. Count them.', {
        count: negative,
        defaultValue_one: '1 product is below zero, and is left out. Count it.',
      }),
  ].filter(Boolean);
  return (
    <>
      <HeroFigure label={t('In stock now, at cost')} value={money(atCost)} caption={onShelves(atPrice)} />
      {warnings.length > 0 && <Banner tone="warning" text={warnings.join('\n')} />}
      {categories.length === 0 ? (
        <EmptyState
          icon="box"
          title={t('Nothing in stock')}
          message={t('Receive a delivery, or count stock.')}
        />
      ) : (
        <Section title={t('By category')}>
          <View>
            {categories.map(({ category, count, ...worth }) => (
              <Row
                key={category}
                title={category ?? t('No category')}
                subtitle={`${t('{{count}} products', { count, defaultValue_one: '1 product' })} · ${onShelves(worth.atPrice)}`}
                figure={money(worth.atCost)}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

export default function StockValueReport() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { storeId, onStore } = useReportScope('Today').picker;
  return (
    <Screen
      title={t('Stock value')}
      back="/reports"
      width="list"
      actions={<ExportButtons build={(job) => stockValueDocument(operator, storeId, job)} />}
    >
      <StorePicker storeId={storeId} onStore={onStore} />
      <Loaded query={useTillQuery(readStockValue, storeId)}>{(value) => <Valuation value={value} />}</Loaded>
    </Screen>
  );
}
