import { sumBy } from '@point-sale/core/money/arithmetic';
import { readStatement } from '@point-sale/till/purchasing/statement';
import { ageingDocument, statementDocument } from '@point-sale/till/purchasing/vendor-documents';
import { listVendors } from '@point-sale/till/purchasing/vendors';
import { ageingNames } from '@point-sale/till/purchasing/wording';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportButtons } from '@/components/exports/ExportButtons';
import { Loaded } from '@/components/shared/Loaded';
import { RangePicker, useRange } from '@/components/shared/RangePicker';
import { FigureLine } from '@/components/ui/Figures';
import { Sheet } from '@/components/ui/Sheet';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

export function StatementSheet({ vendorId, onClose }: { vendorId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { range, picker } = useRange('This month');
  const query = useTillQuery(readStatement, vendorId, { range });
  const buttons = <ExportButtons build={(job) => statementDocument(operator, { vendorId, range }, job)} />;
  return (
    <Sheet title={t('Share statement')} onClose={onClose} footer={buttons}>
      <View className="flex-row">
        <RangePicker {...picker} />
      </View>
      <Loaded query={query}>
        {({ opening, billed, paid, reversed, closing }) => (
          <View className="gap-2">
            <FigureLine label={t('Brought forward')} value={formats.money(opening)} />
            <FigureLine label={t('Billed')} value={formats.money(billed)} />
            <FigureLine label={t('Paid or credited')} value={formats.money(0 - paid)} />
            {reversed !== 0 && (
              <FigureLine label={t('Reversed in another period')} value={formats.money(reversed)} />
            )}
            <FigureLine
              total
              label={closing < 0 ? t('In credit') : t('Owed')}
              value={formats.money(Math.abs(closing))}
            />
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}

export function AgeingSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const query = useTillQuery(listVendors);
  const buttons = <ExportButtons build={(job) => ageingDocument(operator, job)} />;
  return (
    <Sheet title={t('Vendor ageing')} onClose={onClose} footer={buttons}>
      <Loaded query={query}>
        {({ vendors, owed }) => (
          <View className="gap-2">
            {ageingNames(t).map((label, bucket) => (
              <FigureLine
                key={label}
                label={label}
                value={formats.money(sumBy(vendors, ({ ageing }) => ageing[bucket] ?? 0))}
              />
            ))}
            <FigureLine total label={t('Total owed')} value={formats.money(owed)} />
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
