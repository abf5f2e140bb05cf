import type { SkippedRow, SkipReason } from '@point-sale/till/catalog/file/entries';
import { headings, type Field, type RowError } from '@point-sale/till/catalog/file/fields';
import type { PlannedRow } from '@point-sale/till/catalog/file/planned-row';
import { isApplied, type Overwrites } from '@point-sale/till/catalog/file/selection';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FaultyRow } from '@/components/spreadsheet/FaultyRow';
import { useStockText } from '@/components/stock/useStockText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';

export const actionLabels: Record<PlannedRow['action'], string> = {
  create: 'New',
  update: 'Changed',
  none: 'Unchanged',
};

const skipReasons: Record<SkipReason, string> = {
  parent: 'Its variants are imported in its place.',
  image: 'An extra image of a product.',
  part: 'A part of a bundle.',
  note: 'A heading, a note or a total.',
};

export const ErrorRow = ({ error: { field, value = '', ...row } }: { error: RowError }) => (
  <FaultyRow {...row} value={value} column={field && headings[field]} />
);

export function SkipRow({ skipped: { number, text, reason } }: { skipped: SkippedRow }) {
  const { t } = useTranslation();
  return <Row title={`${t('Row {{number}}', { number })} · ${text}`} subtitle={t(skipReasons[reason])} />;
}

interface ProductRowProps {
  planned: PlannedRow;
  overwrites: Overwrites;
}

function Changes({ planned, before, overwrites }: ProductRowProps & { before: ProductView }) {
  const { t } = useTranslation();
  const { money, cost, quantity } = useShop().formats;
  const { row, product, rate, changes, vendorTerms } = planned;
  const yesOrNo = (isSet: boolean) => (isSet ? t('Yes') : t('No'));
  const values: Record<Field, () => (string | null | undefined)[]> = {
    name: () => [before.name, product.name],
    sku: () => [before.sku, product.sku],
    barcode: () => [before.barcode, product.barcode],
    category: () => [before.categoryName, row.category],
    cost: () => [cost(before.unitCost ?? 0), cost(row.cost ?? 0)],
    price: () => [money(before.salePrice), money(product.salePrice)],
    taxRate: () => [before.taxRateId ? before.rate?.name : t('The default'), rate?.name],
    unit: () => [before.unit, product.unit],
    stock: () => [quantity(before.stockQty), quantity(row.stock ?? 0)],
    reorderLevel: () => [quantity(before.reorderLevel), quantity(product.reorderLevel)],
    fractional: () => [before.fractional, product.fractional].map(yesOrNo),
    asksPrice: () => [before.asksPrice, product.asksPrice].map(yesOrNo),
    vendor: () => [null, row.vendor],
    vendorCode: () => [vendorTerms?.code || null, row.vendorCode],
    packSize: () => [vendorTerms?.packSize, row.packSize].map((size) => (size ? quantity(size) : null)),
    packCost: () => [vendorTerms?.packCost, row.packCost].map((amount) => (amount ? cost(amount) : null)),
  };
  return (
    <View className="w-full">
      {changes.map((field) => {
        const [from, to] = values[field]().map((value) => value ?? t('None'));
        const change = `${t(headings[field])}: ${from} → ${to}`;
        const applied = isApplied(field, overwrites);
        return (
          <Text key={field} variant="small" tone={applied ? 'foreground' : 'subtle'}>
            {applied ? change : t('{{change}} (not applied)', { change })}
          </Text>
        );
      })}
    </View>
  );
}

export function ProductRow({ planned, overwrites }: ProductRowProps) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { held } = useStockText();
  const { row, action, before, product, rate, taxDoubt } = planned;
  const details = [
    product.sku,
    product.barcode,
    row.category,
    row.vendor,
    !before && row.cost && t('cost {{cost}}', { cost: formats.cost(row.cost) }),
    !before && row.stock && held(row.stock, product.unit),
  ];
  return (
    <Row
      title={product.name}
      subtitle={details.filter(Boolean).join(' · ')}
      badges={
        <>
          <Badge label={t(actionLabels[action])} tone={action === 'none' ? 'subtle' : 'success'} />
          {product.archived && <Badge tone="warning" label={t('Archived')} />}
          {taxDoubt && <Badge tone="warning" label={t('Tax differs')} />}
          {planned.barcodeLeftOut && <Badge tone="warning" label={t('Barcode left out')} />}
          {row.rounded && <Badge label={t('Rounded')} />}
          {before && action === 'update' && <Changes {...{ planned, before, overwrites }} />}
        </>
      }
      figure={formats.money(product.salePrice)}
      caption={rate?.name ?? t('No tax')}
    />
  );
}
