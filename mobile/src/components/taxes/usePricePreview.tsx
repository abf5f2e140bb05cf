import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { rateLabel } from '@point-sale/till/receipts/wording';
import { previewPrices, type PricePreview } from '@point-sale/till/tax/price-preview';
import type { Proposal } from '@point-sale/till/tax/proposal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureTable } from '@/components/reports/FigureTable';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useWording } from '@/hooks/useWording';
import { formatDay } from '@/lib/dates';
import { confirm } from '@/stores/feedback';
import { useRateText } from './useRateText';

interface Asking {
  /** What is being done. With it, the question is put even where no tax changes. */
  lead?: string;
  /** "Change it" unless given. */
  confirmLabel?: string;
}

/** Call its result before saving anything that could change a product's tax. It resolves to whether to go ahead. */
export function usePricePreview() {
  const { t } = useTranslation();
  const wording = useWording();
  const { operator, formats, day: today } = useShop();
  const { reach } = useRateText();
  const nameOf = (rate: AppliedRate | null) => (rate ? rateLabel(rate, wording) : t('No tax'));

  const summaryOf = ({ day, count, archivedCount, ownRatesLost, moves }: PricePreview) => [
    count > 0 &&
      (day > today
        ? t('The tax changes on {{reach}}, from {{day}}.', { reach: reach(count), day: formatDay(day) })
        : t('The tax changes on {{reach}}, at once.', { reach: reach(count) })),
    archivedCount > 0 &&
      t('{{count}} archived products would be restored at another tax.', {
        count: archivedCount,
        defaultValue_one: '1 archived product would be restored at another tax.',
      }),
    ownRatesLost > 0 &&
      t('{{count}} products lose a rate of their own.', {
        count: ownRatesLost,
        defaultValue_one: '1 product loses a rate of its own.',
      }),
    moves.length > 0 ? t('Past sales stay as they are.') : t('Customers pay the same as now.'),
  ];

  const detailsOf = ({ day, moves, examples }: PricePreview) => (
    <>
      <View className="gap-3 bg-muted p-4">
        {moves.map(({ before, after, count }, index) => (
          <View key={index}>
            <Text variant="strong">
              {t('{{before}} → {{after}}', { before: nameOf(before), after: nameOf(after) })}
            </Text>
            {moves.length > 1 && (
              <Text variant="small" tone="subtle">
                {reach(count)}
              </Text>
            )}
          </View>
        ))}
      </View>
      <FigureTable
        columns={[day > today ? t('Before') : t('Now'), t('After'), t('Tax after')]}
        rows={examples.map(({ id, name, archived, now, after, taxAfter }) => ({
          key: id,
          title: name,
          subtitle: archived ? t('Archived') : undefined,
          figures: [now, after, taxAfter].map((amount) => formats.money(amount)),
        }))}
      />
    </>
  );

  return async (proposal: Proposal, { lead, confirmLabel }: Asking = {}): Promise<boolean> => {
    const preview = await previewPrices(operator, proposal);
    const changesTax = preview.moves.length > 0;
    if (!changesTax && !lead) return true;
    return confirm({
      title: t('What customers would pay'),
      message: [lead, ...summaryOf(preview)].filter(Boolean).join(' '),
      details: changesTax && detailsOf(preview),
      confirmLabel: confirmLabel ?? t('Change it'),
    });
  };
}
