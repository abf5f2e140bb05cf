import type { SalesTaxRow } from '@point-sale/core/reports/tax-summary';
import { ratePct } from '@point-sale/core/tax/line-tax';
import type { ReportScope } from '@point-sale/till/reports/scope';
import { listTaxRowSales } from '@point-sale/till/reports/tax-row-sales';
import { taxClassName } from '@point-sale/till/reports/wording';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/Loaded';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDateTime, formatRange } from '@/lib/dates';

const PAGE = 40;

/** A row of the report that was opened: one rate, or one period with all of its rates. */
export interface OpenedRow extends ReportScope {
  rates: SalesTaxRow[];
}

export function TaxRowSheet({
  opened: { rates, ...scope },
  onClose,
}: {
  opened: OpenedRow;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const [classKey, setClassKey] = useState(rates[0]?.classKey ?? '');
  const [limit, setLimit] = useState(PAGE);
  const query = useTillQuery(listTaxRowSales, { ...scope, classKey, limit });
  const options = rates.map((row) => ({
    value: row.classKey,
    label:
      row.parts.length > 0
        ? `${taxClassName(row, t)} · ${formats.percent(ratePct(row))}`
        : taxClassName(row, t),
  }));
  // It steps aside while one of its sales is open, and is there again on the way back.
  if (!useIsFocused()) return null;
  return (
    <Sheet title={formatRange(scope.range)} onClose={onClose}>
      <ChipGroup label={t('Rate')} options={options} value={classKey} onChange={setClassKey} />
      <Loaded query={query}>
        {(sales) => (
          <View>
            {sales.map(({ id, saleId, kind, number, at, timeZone, base, tax }) => (
              <Row
                key={id}
                title={number}
                subtitle={formatDateTime(at, timeZone)}
                badges={kind === 'refund' && <Badge tone="warning" label={t('Refund')} />}
                figure={formats.money(base)}
                caption={t('Tax {{amount}}', { amount: formats.money(tax) })}
                onPress={() => router.push(`/sales/${saleId}`)}
              />
            ))}
            {sales.length === limit && (
              <Button variant="ghost" label={t('Show more')} onPress={() => setLimit(limit + PAGE)} />
            )}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
