import {
  listSheetRows,
  readSheetRows,
  type CountProgress,
  type SheetRow,
} from '@point-sale/till/stock/count-queries';
import { discardCount } from '@point-sale/till/stock/count-sheet';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryField } from '@/components/checkout/EntryField';
import { useSearchText } from '@/components/checkout/useSearchText';
import { ScanButton } from '@/components/scanner/ScanButton';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { Screen } from '@/components/shared/Screen';
import { useStockText } from '@/components/stock/useStockText';
import { Button, IconButton } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { useStableHandler } from '@/hooks/useStableHandler';
import { usePagedQuery, useTillQuery } from '@/hooks/useTillQuery';
import { confirm } from '@/stores/feedback';
import { CountLineSheet } from './CountLineSheet';
import { useCountScans } from './useCountScans';

function NoRows({ text, counted }: { text: string; counted: boolean }) {
  const { t } = useTranslation();
  if (text)
    return (
      <EmptyState icon="search" title={t('No match')} message={t('Try another name, SKU or barcode.')} />
    );
  return counted ? (
    <EmptyState
      icon="maximize"
      title={t('Nothing yet')}
      message={t('Scan a product, or tap one to count.')}
    />
  ) : (
    <EmptyState
      icon="check"
      title={t('All counted')}
      message={t('Review the differences, then apply them.')}
    />
  );
}

interface ProductRowProps {
  row: SheetRow;
  isLatest?: boolean;
  onPress: (row: SheetRow) => void;
}

const ProductRow = memo(function ProductRow({ row, isLatest = false, onPress }: ProductRowProps) {
  const { t } = useTranslation();
  const { withUnit } = useStockText();
  return (
    <Row
      title={row.name}
      subtitle={row.sku}
      figure={row.line ? withUnit(row.line.counted, row.unit) : undefined}
      caption={isLatest ? t('Last scanned') : undefined}
      selected={isLatest}
      onPress={() => onPress(row)}
    />
  );
});

function CountActions({ counted }: Pick<CountProgress, 'counted'>) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const discard = useAction(async () => {
    const question = {
      title: t('Discard this count?'),
      message: t('Its figures are lost, and stock stays as it is.'),
      confirmLabel: t('Discard'),
      danger: true,
    };
    if (counted === 0 || (await confirm(question))) await discardCount(operator);
  });
  return (
    <>
      <IconButton icon="trash-2" label={t('Discard count')} onPress={discard.run} />
      <Button
        label={t('Review')}
        disabled={counted === 0}
        onPress={() => router.push('/stock/count/review')}
      />
    </>
  );
}

export function Counting({ progress: { sheet, counted, left } }: { progress: CountProgress }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { gutter } = useLayout();
  const { text, search, entryField } = useSearchText();
  const [showsCounted, setShowsCounted] = useState(false);
  const [latestIds, setLatestIds] = useState<string[]>([]);
  const [asked, setAsked] = useState<{ row: SheetRow; next?: SheetRow } | null>(null);
  const rows = usePagedQuery(listSheetRows, { text, counted: showsCounted });
  const [latest] = useTillQuery(readSheetRows, latestIds).data ?? [];
  const scan = useCountScans({
    onCounted: (id) => setLatestIds([id]),
    async onAsk(id) {
      const [row] = await readSheetRows(operator, [id]);
      if (row) setAsked({ row });
    },
  });

  /** Typing goes on down the list of what is left to count. */
  const ask = useStableHandler((row: SheetRow) => {
    const queue = text || showsCounted ? [] : (rows.data ?? []);
    const place = queue.findIndex(({ id }) => id === row.id);
    if (place >= queue.length - 2) rows.loadMore();
    entryField.current?.clear();
    setAsked({ row, next: place < 0 ? undefined : queue[place + 1] });
  });
  const next = asked?.next;

  return (
    <Screen
      fill
      width="list"
      back="/menu"
      title={t('Count')}
      subtitle={sheet?.categoryName ?? t('Whole shop')}
      actions={<CountActions counted={counted} />}
    >
      <View className="gap-3 px-4 pb-2 pt-4 md:px-6">
        <View className="flex-row gap-2">
          <EntryField
            ref={entryField}
            label={t('Search or scan')}
            className="flex-1"
            onText={search}
            onEntry={(entry, putBack) => scan(entry, { onSeveral: putBack })}
          />
          <ScanButton onCode={(code) => scan(code, { announce: true })} />
        </View>
        <ChipGroup
          label={t('Show')}
          options={[
            { value: false, label: t('To count ({{left}})', { left }) },
            { value: true, label: t('Counted ({{counted}})', { counted }) },
          ]}
          value={showsCounted}
          onChange={setShowsCounted}
        />
        {latest && !text && (
          <View aria-live="polite">
            <ProductRow row={latest} onPress={ask} isLatest />
          </View>
        )}
      </View>
      <List
        query={rows}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter }}
        renderRow={(row) => <ProductRow row={row} onPress={ask} />}
        empty={<NoRows text={text} counted={showsCounted} />}
      />
      {asked && (
        <CountLineSheet
          key={asked.row.id}
          row={asked.row}
          onNext={next && (() => ask(next))}
          onScan={(code) => scan(code, { announce: true })}
          onClose={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}
