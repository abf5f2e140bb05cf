import type { SkippedRow } from '@point-sale/till/catalog/file/entries';
import type { RowError } from '@point-sale/till/catalog/file/fields';
import type { PlannedRow } from '@point-sale/till/catalog/file/planned-row';
import type { ImportPreview } from '@point-sale/till/catalog/file/preview';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ChipGroup } from '@/components/ui/Chips';
import { Section } from '@/components/ui/Section';
import { useLayout } from '@/hooks/useLayout';
import { FileColumns } from './FileColumns';
import { FileTaxes } from './FileTaxes';
import { ImportOptions, type ImportOptionsProps } from './ImportOptions';
import { actionLabels, ErrorRow, ProductRow, SkipRow } from './PreviewRows';

const PAGE = 200;
const filterLabels = {
  all: 'All',
  ...actionLabels,
  errors: 'Errors',
  flagged: 'To check',
  skipped: 'Skipped',
};
type Filter = keyof typeof filterLabels;
type Item = PlannedRow | RowError | SkippedRow;

const kindOf = (item: Item) => ('refusal' in item ? 'error' : 'product');

/** What each filter shows, and how many of the file's rows that is. One row can have several errors. */
function filtered({
  planned,
  errors,
  skipped,
}: ImportPreview): Record<Filter, { items: Item[]; rows: number }> {
  const faulty = new Set(errors.map(({ number }) => number)).size;
  const listOf = (items: Item[]) => ({ items, rows: items.length });
  const doing = (action: PlannedRow['action']) => listOf(planned.filter((row) => row.action === action));
  return {
    all: { items: [...errors, ...planned], rows: faulty + planned.length },
    create: doing('create'),
    update: doing('update'),
    none: doing('none'),
    errors: { items: errors, rows: faulty },
    flagged: listOf(
      planned.filter(({ row, taxDoubt, barcodeLeftOut }) => taxDoubt || barcodeLeftOut || row.rounded),
    ),
    skipped: listOf(skipped),
  };
}

/** How the file is read, then its errors, then what each other row would do. */
export function ImportPreviewList(props: ImportOptionsProps) {
  const { file, overwrites } = props;
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const [view, setView] = useState({ filter: 'all' as Filter, shown: PAGE });
  const lists = useMemo(() => filtered(file.preview), [file.preview]);
  const sharedBarcodes = useMemo(
    () => file.preview.planned.some(({ barcodeLeftOut }) => barcodeLeftOut),
    [file.preview],
  );
  const filter = lists[view.filter].rows > 0 ? view.filter : 'all';
  const items = useMemo(() => lists[filter].items.slice(0, view.shown), [lists, filter, view.shown]);
  const renderItem = useCallback(
    ({ item }: { item: Item }) => {
      if ('refusal' in item) return <ErrorRow error={item} />;
      return 'reason' in item ? (
        <SkipRow skipped={item} />
      ) : (
        <ProductRow planned={item} overwrites={overwrites} />
      );
    },
    [overwrites],
  );

  const header = (
    <View className="gap-6 py-4">
      <FileColumns {...props} />
      {!file.preview.layout.question && (
        <>
          <FileTaxes {...props} />
          <Section title={t('Products')}>
            <ImportOptions {...props} />
            {lists.errors.rows > 0 && (
              <Banner
                tone="warning"
                text={t('Rows with errors are left out. You can correct them and import the file again.')}
              />
            )}
            {sharedBarcodes && (
              <Banner
                tone="warning"
                text={t(
                  'Some rows share a barcode. The first keeps it, and the others go without. See To check.',
                )}
              />
            )}
            <ChipGroup
              label={t('Show')}
              options={(Object.keys(filterLabels) as Filter[])
                .filter((value) => value === 'all' || lists[value].rows > 0)
                .map((value) => ({ value, label: `${t(filterLabels[value])} ${lists[value].rows}` }))}
              value={filter}
              onChange={(next) => setView({ filter: next, shown: PAGE })}
            />
          </Section>
        </>
      )}
    </View>
  );
  return (
    <FlashList
      data={items}
      getItemType={kindOf}
      renderItem={renderItem}
      onEndReached={() => items.length === view.shown && setView({ filter, shown: view.shown * 2 })}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter }}
    />
  );
}
