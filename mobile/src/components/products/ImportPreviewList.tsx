import { headings, type LineError } from '@point-sale/till/catalog/csv/columns';
import type { PlannedRow } from '@point-sale/till/catalog/csv/plan';
import type { ImportPreview } from '@point-sale/till/catalog/csv/preview';
import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStockText } from '@/components/stock/useStockText';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Stat } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { errorText } from '@/lib/errors';

const actionLabels: Record<PlannedRow['action'], string> = {
  create: 'New',
  update: 'Changed',
  none: 'Unchanged',
};
const actions = Object.keys(actionLabels) as PlannedRow['action'][];
const PAGE = 200;

function ErrorRow({ error: { line, column, value, refusal } }: { error: LineError }) {
  const { t } = useTranslation();
  const place = [t('Line {{line}}', { line }), column && headings[column]].filter(Boolean).join(', ');
  return (
    <View className="gap-1 border-b border-rule py-3">
      <Text variant="strong" tone="danger" numberOfLines={2}>
        {value ? `${place}: ${value}` : place}
      </Text>
      <Text variant="small">{errorText(refusal)}</Text>
    </View>
  );
}

function PlannedProduct({ planned: { row, action, product, rate } }: { planned: PlannedRow }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { held } = useStockText();
  const details = [
    product.sku,
    product.barcode,
    row.category,
    action === 'create' && row.cost && t('cost {{cost}}', { cost: formats.cost(row.cost) }),
    action === 'create' && row.stock && held(row.stock, product.unit),
  ];
  return (
    <Row
      title={product.name}
      subtitle={details.filter(Boolean).join(' · ')}
      badges={
        <>
          <Badge label={t(actionLabels[action])} tone={action === 'none' ? 'subtle' : 'success'} />
          {product.archived && <Badge tone="warning" label={t('Archived')} />}
        </>
      }
      figure={formats.money(product.salePrice)}
      caption={rate?.name ?? t('No tax')}
    />
  );
}

function Summary({ preview: { planned, errors, ignoredColumns } }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const faulty = new Set(errors.map(({ line }) => line)).size;
  return (
    <View className="gap-3 py-4">
      <View className="flex-row flex-wrap gap-3">
        {actions.map((action) => (
          <Stat
            key={action}
            label={t(actionLabels[action])}
            value={String(planned.filter((row) => row.action === action).length)}
          />
        ))}
        <Stat label={t('With errors')} value={String(faulty)} tone={faulty > 0 ? 'danger' : undefined} />
      </View>
      {faulty > 0 && (
        <Banner
          tone="warning"
          text={t('Lines with errors are left out. You can correct them and import the file again.')}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Banner
          tone="warning"
          text={t('These columns are not imported: {{names}}.', { names: ignoredColumns.join(', ') })}
        />
      )}
    </View>
  );
}

/** The errors first, then what each other line would do. Progress does not redraw it. */
export const ImportPreviewList = memo(function ImportPreviewList({ preview }: { preview: ImportPreview }) {
  const { gutter } = useLayout();
  const [shown, setShown] = useState(PAGE);
  const items = useMemo(() => [...preview.errors, ...preview.planned].slice(0, shown), [preview, shown]);
  const header = useMemo(() => <Summary preview={preview} />, [preview]);
  return (
    <FlashList
      data={items}
      getItemType={(item) => ('refusal' in item ? 'error' : 'product')}
      renderItem={({ item }) =>
        'refusal' in item ? <ErrorRow error={item} /> : <PlannedProduct planned={item} />
      }
      onEndReached={() => items.length === shown && setShown(shown * 2)}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter }}
    />
  );
});
