import { byId } from '@point-sale/core/collections';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { Invoice } from '@point-sale/core/purchasing/ledger-schemas';
import type { MatchedDelivery } from '@point-sale/till/purchasing/invoice-queries';
import { dequal } from 'dequal';
import { Fragment, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Clipped } from '@/components/shared/Clipped';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { formatDay } from '@/lib/dates';
import { lineKey } from './invoice-form';
import { usePurchaseRateName } from './PurchaseRateField';

const FIRST_LINES = 30;
const columns = {
  counted: 'flex-1 md:w-24 md:flex-none',
  billed: 'w-28 md:w-32',
  amount: 'items-end md:w-28',
};

export type BilledLine = Invoice['lines'][number];

interface Editing {
  /** The field for a line's billed cost. */
  renderCost: (line: BilledLine, deliveredCost: number) => ReactNode;
  onEdit: (line: BilledLine) => void;
}

/** A difference is marked by a sign as well as by its colour. */
function Fact({ differs, children }: { differs?: boolean; children: string }) {
  return (
    <Text variant="small" tone={differs ? 'warning' : 'subtle'} className={differs ? 'font-strong' : ''}>
      {differs ? `≠ ${children}` : children}
    </Text>
  );
}

function Heads({ editing }: { editing: boolean }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const head = (label: string, className: string) => (
    <View className={className}>
      <Text variant="tag" tone="subtle" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
  return (
    <View aria-hidden className="flex-row gap-3 border-b border-foreground pb-2">
      {isTablet && head(t('Product'), 'flex-1')}
      {head(t('Ordered'), columns.counted)}
      {head(t('Delivered'), columns.counted)}
      {head(t('Billed'), columns.billed)}
      {isTablet && head(t('Amount'), columns.amount)}
      {isTablet && editing && <View className="w-12" />}
    </View>
  );
}

interface LineProps {
  line: BilledLine;
  delivered?: MatchedDelivery['data']['lines'][number];
  ordered?: MatchedDelivery['ordered'][number];
  editing?: Editing;
}

/** Its props are compared in depth, since each keystroke prices every line anew. */
const Line = memo(function Line({ line, ordered, editing, ...props }: LineProps) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { money, quantity, costAmount, percent } = useShop().formats;
  const rateName = usePurchaseRateName();
  const { name, units, free, packSize, packCost, rate, discount } = line;
  const delivered = props.delivered ?? line;
  const at = (cost: number) => t('at {{cost}}', { cost: costAmount(cost) });
  const rateDiffers = !dequal(rate, delivered.rate);

  const product = (
    <View className="flex-1">
      <Text variant="strong">{name}</Text>
      <View className="flex-row flex-wrap gap-x-3">
        {packSize !== ONE_UNIT && <Fact>{t('Cost per {{size}}', { size: quantity(packSize) })}</Fact>}
        {(rate ?? rateDiffers) && <Fact differs={rateDiffers}>{rate ? rateName(rate) : t('No tax')}</Fact>}
        {discount && (
          <Fact differs>
            {t('{{amount}} off', {
              amount: 'percent' in discount ? percent(discount.percent) : money(discount.amount),
            })}
          </Fact>
        )}
      </View>
    </View>
  );
  const compared = (
    <>
      <View className={columns.counted}>
        <Fact>{ordered ? quantity(ordered.orderedUnits) : '–'}</Fact>
        {ordered && <Fact>{at(ordered.packCost)}</Fact>}
      </View>
      <View className={columns.counted}>
        <Fact differs={!!ordered && ordered.orderedUnits !== units}>
          {free > 0
            ? t('{{units}} + {{free}} free', { units: quantity(units), free: quantity(free) })
            : quantity(units)}
        </Fact>
        <Fact differs={!!ordered && ordered.packCost !== delivered.packCost}>{at(delivered.packCost)}</Fact>
      </View>
      <View className={columns.billed}>
        {editing ? (
          editing.renderCost(line, delivered.packCost)
        ) : (
          <Fact differs={packCost !== delivered.packCost}>{at(packCost)}</Fact>
        )}
      </View>
    </>
  );
  const amount = (
    <>
      <View className={columns.amount}>
        <Text variant="figure">{money(line.gross - line.lineDiscount)}</Text>
      </View>
      {editing && (
        <IconButton
          icon="percent"
          variant="outline"
          label={t('Discount or tax of {{name}}', { name })}
          onPress={() => editing.onEdit(line)}
        />
      )}
    </>
  );
  return (
    <View role="group" aria-label={name} className="gap-2 border-b border-rule py-2">
      <View className="flex-row items-center gap-3">
        {product}
        {isTablet && compared}
        {amount}
      </View>
      {!isTablet && <View className="flex-row items-center gap-3">{compared}</View>}
    </View>
  );
}, dequal);

interface InvoiceLinesProps {
  lines: BilledLine[];
  deliveries: MatchedDelivery[];
  editing?: Editing;
}

/** Units and cost as they were ordered, delivered and billed, side by side. */
export function InvoiceLines({ lines, deliveries, editing }: InvoiceLinesProps) {
  const deliveryOf = byId(deliveries);
  return (
    <View>
      <Heads editing={!!editing} />
      <Clipped items={lines} first={FIRST_LINES}>
        {(line) => {
          const delivery = deliveryOf.get(line.deliveryId);
          return (
            <Fragment key={lineKey(line)}>
              {delivery && deliveries.length > 1 && line.line === 0 && (
                <Text variant="tag" tone="subtle" className="bg-muted px-2 py-1">
                  {`${delivery.data.number} · ${formatDay(delivery.data.day)}`}
                </Text>
              )}
              <Line
                {...{ line, editing }}
                delivered={delivery?.data.lines[line.line]}
                ordered={delivery?.ordered[line.line]}
              />
            </Fragment>
          );
        }}
      </Clipped>
    </View>
  );
}
