import type { Receipt, ReceiptRow } from '@point-sale/till/receipts/receipt';
import { dequal } from 'dequal';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';

const PreviewRow = memo(function PreviewRow({ row }: { row: ReceiptRow }) {
  if (row.kind === 'rule') return <View className="my-3 mr-3 border-t border-rule" />;
  // It is for paper. Drawing it here would only hold up the next sale.
  if (row.kind === 'code') return null;
  if (row.kind !== 'pair') {
    return (
      <Text variant={row.kind === 'title' ? 'heading' : 'small'} className="pr-3 text-center">
        {row.text}
      </Text>
    );
  }
  const isDetail = row.style === 'detail';
  const look = {
    variant: row.style === 'total' ? 'figure' : 'small',
    tone: isDetail ? 'subtle' : 'foreground',
  } as const;
  return (
    <View className={`flex-row ${isDetail ? 'pl-3' : 'pt-1'} ${row.mark ? '' : 'pr-5'}`}>
      <Text {...look} className="min-w-0 flex-1 pr-3">
        {row.label}
      </Text>
      {!!row.value && (
        <Text {...look} className="max-w-[68%] text-right">
          {row.value}
        </Text>
      )}
      {!!row.mark && (
        <Text {...look} className="w-5 text-right">
          {row.mark}
        </Text>
      )}
    </View>
  );
}, dequal);

export function ReceiptPreview({ receipt }: { receipt: Receipt }) {
  const { t } = useWording();
  return (
    <View
      role="region"
      aria-label={t('Receipt')}
      className="w-full max-w-[400px] self-center border border-outline bg-background py-6 pl-6 pr-3"
    >
      {receipt.rows.map((row, index) => (
        <PreviewRow key={index} row={row} />
      ))}
    </View>
  );
}
