import { sumBy } from '@point-sale/core/money/arithmetic';
import { shareOf } from '@point-sale/core/reports/takings';
import type { PaymentMethod } from '@point-sale/core/sales/schemas';
import type { Dashboard } from '@point-sale/till/reports/dashboard';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern } from 'react-native-svg';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { methodLabels } from '@/constants/payment-labels';
import { useShop } from '@/hooks/useShop';
import { useColors } from '@/hooks/useTheme';
import { pieSlices } from './chart-geometry';

const RADIUS = 88;
const SWATCH = 'M -9 -9 H 9 V 9 H -9 Z';

interface PatternedProps {
  /** Half the drawing's width. Outlines are drawn around its centre. */
  reach: number;
  shapes: { method: PaymentMethod; outline: string | null }[];
}

/** Solid, striped, dotted and plain, so that the methods differ without colour. */
function Patterned({ reach, shapes }: PatternedProps) {
  const { foreground, background } = useColors();
  const id = useId().replace(/\W/g, '');
  const fills = {
    cash: foreground,
    card: `url(#${id}stripes)`,
    wallet: `url(#${id}dots)`,
    other: background,
  };
  const tile = { width: 6, height: 6, patternUnits: 'userSpaceOnUse' } as const;
  return (
    <Svg width={2 * reach} height={2 * reach} viewBox={`${-reach} ${-reach} ${2 * reach} ${2 * reach}`}>
      <Defs>
        <Pattern id={`${id}stripes`} {...tile}>
          <Path d="M -1 1 L 1 -1 M 0 6 L 6 0 M 5 7 L 7 5" stroke={foreground} strokeWidth={1.25} />
        </Pattern>
        <Pattern id={`${id}dots`} {...tile}>
          <Circle cx={3} cy={3} r={1} fill={foreground} />
        </Pattern>
      </Defs>
      {shapes.map(
        ({ method, outline }) =>
          outline && (
            <Path
              key={method}
              d={outline}
              fill={fills[method]}
              stroke={foreground}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          ),
      )}
    </Svg>
  );
}

export function MethodPie({ byMethod }: Pick<Dashboard, 'byMethod'>) {
  const { t } = useTranslation();
  const { money, percent } = useShop().formats;
  const used = byMethod.filter(({ amount }) => amount !== 0);
  const outlines = pieSlices(
    used.map(({ amount }) => amount),
    RADIUS,
  );
  const drawn = sumBy(used, ({ amount }) => Math.max(amount, 0));
  const total = money(sumBy(used, ({ amount }) => amount));
  return (
    <Section title={t('Payment methods')}>
      <View className="flex-row flex-wrap items-center justify-center gap-6 pt-2">
        {drawn > 0 && (
          <View aria-hidden>
            <Patterned
              reach={RADIUS + 1}
              shapes={used.map(({ method }, index) => ({ method, outline: outlines[index] ?? null }))}
            />
          </View>
        )}
        <View role="list" aria-label={t('Payment methods')} className="grow basis-64">
          {used.map(({ method, amount }) => {
            const share = amount > 0 ? shareOf(amount, drawn) : null;
            return (
              <View
                key={method}
                accessible
                role="listitem"
                className="min-h-11 flex-row items-center gap-3 border-b border-rule"
              >
                <View>
                  <Patterned reach={10} shapes={[{ method, outline: SWATCH }]} />
                </View>
                <View className="flex-1 flex-row flex-wrap items-baseline gap-x-3 py-1">
                  <Text variant="strong">{t(methodLabels[method])}</Text>
                  <Text variant="small" tone="subtle">
                    {share !== null && percent(share)}
                  </Text>
                </View>
                <Text variant="figure">{money(amount)}</Text>
              </View>
            );
          })}
          <View accessible role="listitem" className="min-h-11 flex-row items-center justify-between">
            <Text variant="label" tone="foreground">
              {t('Total')}
            </Text>
            <Text variant="figure">{total}</Text>
          </View>
        </View>
      </View>
    </Section>
  );
}
