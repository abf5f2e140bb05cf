import { ONE_UNIT, scale } from '@point-sale/core/money/arithmetic';
import type { Dashboard } from '@point-sale/till/reports/dashboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import theme from '@/constants/theme.json';
import { useShop } from '@/hooks/useShop';
import { useColors } from '@/hooks/useTheme';
import { useWidth } from '@/hooks/useWidth';
import { formatMonth, formatShortDay } from '@/lib/dates';
import { axisTicks } from './chart-geometry';

const HEIGHT = 232;
const [TOP, BOTTOM] = [22, 26];
const CHARACTER = 7.5;
const TICK_GAP = 8;
const WIDEST_BAR = 56;
const lettering = { fontFamily: theme.fonts.body, fontSize: 12 };

/** Revenue as bars. Days before the range are hollow. Touching a bar shows its figure. */
export function TrendChart({ trend: { unit, points } }: Pick<Dashboard, 'trend'>) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const colors = useColors();
  const { width, onLayout } = useWidth();
  const [touched, setTouched] = useState<string>();
  const nameOf = unit === 'day' ? formatShortDay : formatMonth;
  const bars = points.map((point) => ({
    ...point,
    name: nameOf(point.period),
    figure: formats.amount(point.revenue),
  }));
  const chosen = bars.find(({ period }) => period === touched) ?? bars.at(-1);

  const ticks = axisTicks(bars.map(({ revenue }) => revenue));
  const tickText = (tick: number) => formats.quantity(scale(tick, ONE_UNIT, 10 ** formats.digits));
  const widthOf = (texts: string[]) => CHARACTER * Math.max(...texts.map(({ length }) => length)) + 8;
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const yOf = (value: number) => TOP + ((high - value) / (high - low)) * (HEIGHT - TOP - BOTTOM);
  const left = widthOf(ticks.map(tickText)) + TICK_GAP;
  const slot = (width - left) / bars.length;
  const barWidth = Math.min(slot * 0.7, WIDEST_BAR);
  const nameWidth = widthOf(bars.map(({ name }) => name));
  const nameEvery = Math.ceil(nameWidth / slot);
  const figuresFit = widthOf(bars.map(({ figure }) => figure)) <= slot;

  const touch = ({ nativeEvent }: GestureResponderEvent) =>
    setTouched(bars[Math.floor((nativeEvent.locationX - left) / slot)]?.period);

  function bar({ period, revenue, inRange, name, figure }: (typeof bars)[number], index: number) {
    const middle = left + slot * (index + 0.5);
    const top = yOf(Math.max(revenue, 0));
    const named = index % nameEvery === 0 && (nameEvery === 1 || middle + nameWidth / 2 <= width);
    return (
      <G key={period}>
        {period === chosen?.period && (
          <Rect
            x={middle - slot / 2}
            width={slot}
            height={HEIGHT - BOTTOM}
            fill={colors.foreground}
            opacity={0.08}
          />
        )}
        {revenue !== 0 && (
          <Rect
            x={middle - barWidth / 2}
            y={top}
            width={barWidth}
            height={Math.abs(yOf(revenue) - yOf(0))}
            fill={inRange ? colors.foreground : colors.background}
            stroke={inRange ? colors.foreground : colors.outline}
          />
        )}
        {figuresFit && revenue !== 0 && (
          <SvgText {...lettering} x={middle} y={top - 6} textAnchor="middle" fill={colors.foreground}>
            {figure}
          </SvgText>
        )}
        {named && (
          <SvgText {...lettering} x={middle} y={HEIGHT - 6} textAnchor="middle" fill={colors.subtle}>
            {name}
          </SvgText>
        )}
      </G>
    );
  }

  const title = unit === 'day' ? t('Revenue by day') : t('Revenue by month');
  return (
    <Section
      title={title}
      action={chosen && <Text variant="small">{`${chosen.name} · ${formats.money(chosen.revenue)}`}</Text>}
    >
      <View
        accessible
        role="img"
        aria-label={`${title}: ${bars.map(({ name, figure }) => `${name} ${figure}`).join('; ')}`}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        style={{ height: HEIGHT }}
      >
        {width > 0 && (
          <View className="pointer-events-none absolute">
            <Svg width={width} height={HEIGHT}>
              {ticks.map((tick) => (
                <G key={tick}>
                  <Line
                    x1={left}
                    x2={width}
                    y1={yOf(tick)}
                    y2={yOf(tick)}
                    stroke={tick === 0 ? colors.foreground : colors.rule}
                  />
                  <SvgText
                    {...lettering}
                    x={left - TICK_GAP}
                    y={yOf(tick) + 4}
                    textAnchor="end"
                    fill={colors.subtle}
                  >
                    {tickText(tick)}
                  </SvgText>
                </G>
              ))}
              {bars.map(bar)}
            </Svg>
          </View>
        )}
      </View>
    </Section>
  );
}
