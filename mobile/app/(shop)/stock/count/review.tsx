import { sumBy } from '@point-sale/core/money/arithmetic';
import {
  listUncounted,
  reviewCount,
  type CountReview,
  type UncountedProduct,
} from '@point-sale/till/stock/count-queries';
import { applyCount } from '@point-sale/till/stock/count-sheet';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { goBack, Screen } from '@/components/shared/Screen';
import { useStockText } from '@/components/stock/useStockText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { FigureLine } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { notify } from '@/stores/feedback';

type Part = 'differences' | 'uncounted';
type Reviewed = CountReview['differences'][number] | UncountedProduct;

const ReviewRow = memo(function ReviewRow({ row }: { row: Reviewed }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const { withUnit, held, change } = useStockText();
  const { name, sku, unit, qty, value } = row;
  if (!('counted' in row))
    return <Row title={name} subtitle={sku} figure={money(value)} caption={held(qty, unit)} />;
  const figures = { counted: withUnit(row.counted, unit), expected: withUnit(row.expected, unit) };
  return (
    <Row
      title={name}
      subtitle={t('{{counted}} counted, {{expected}} expected', figures)}
      figure={money(value)}
      figureTone={qty < 0 ? 'danger' : undefined}
      caption={change(qty)}
    />
  );
});

function Totals({ review: { counted, missing, found, replaced } }: { review: CountReview }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  return (
    <View className="gap-1">
      <FigureLine label={t('Products counted')} value={String(counted)} />
      <FigureLine label={t('Missing, at cost')} value={money(0 - missing)} />
      <FigureLine label={t('Extra, at cost')} value={money(found)} />
      <FigureLine total label={t('Difference')} value={money(found - missing)} />
      {replaced > 0 && (
        <Banner
          text={t('{{count}} products have been counted again since, and keep that later figure.', {
            count: replaced,
            defaultValue_one: '1 product has been counted again since, and keeps that later figure.',
          })}
        />
      )}
    </View>
  );
}

export default function ReviewCount() {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { gutter } = useLayout();
  const { data: review, error, refetch } = useTillQuery(reviewCount);
  const [part, setPart] = useState<Part>('differences');
  const uncounted = useTillQuery(listUncounted, part === 'uncounted');
  const rows = part === 'uncounted' ? uncounted.data : review?.differences;
  const apply = useAction(async () => {
    const count = await applyCount(operator);
    notify(
      t('Count applied to {{count}} products.', { count, defaultValue_one: 'Count applied to 1 product.' }),
    );
    goBack('/stock/count');
  });
  const header = review && (
    <View className="gap-4 pb-2 pt-4">
      <Totals review={review} />
      <ChipGroup<Part>
        label={t('Show')}
        options={[
          {
            value: 'differences',
            label: t('Differences ({{number}})', { number: review.differences.length }),
          },
          { value: 'uncounted', label: t('Not counted ({{number}})', { number: review.left }) },
        ]}
        value={part}
        onChange={setPart}
      />
      {part === 'uncounted' && !!uncounted.data?.length && (
        <Text variant="small" tone="subtle">
          {t('These keep their stock, worth {{value}} at cost. If a shelf is empty, go back and count 0.', {
            value: formats.money(sumBy(uncounted.data, ({ value }) => value)),
          })}
        </Text>
      )}
    </View>
  );
  const nothing = {
    noCount: { title: t('No count under way'), message: t('Go back to start one.') },
    differences: { title: t('No differences'), message: t('All that was counted agrees with stock.') },
    uncounted: { title: t('All counted'), message: t('No product was left out.') },
  }[review ? part : 'noCount'];
  return (
    <Screen
      fill
      width="list"
      title={t('Review count')}
      back="/stock/count"
      footer={
        <Button
          large
          label={t('Apply count')}
          disabled={!review?.counted}
          busy={apply.busy}
          onPress={apply.run}
        />
      }
    >
      <List<Reviewed>
        query={{
          data: review === undefined ? undefined : (rows ?? []),
          error: error ?? uncounted.error,
          refetch: error ? refetch : uncounted.refetch,
        }}
        header={header ?? undefined}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter }}
        renderRow={(row) => <ReviewRow row={row} />}
        empty={(!review || rows) && <EmptyState icon="check" {...nothing} />}
      />
    </Screen>
  );
}
