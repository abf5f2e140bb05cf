import * as field from '@point-sale/core/fields';
import { marginOn, priceBreakdown } from '@point-sale/core/tax/breakdown';
import {
  readPriceOffers,
  type MovedCost,
  type PriceOffer,
  type ShelfPrices,
} from '@point-sale/till/purchasing/shelf-prices';
import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Field, NumberField, type Bound } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Clipped } from '@/components/shared/Clipped';
import { Button, IconButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useZodForm } from '@/hooks/useZodForm';
import { parsedOrNull, typedNumber } from '@/lib/typed-numbers';

const FIRST_OFFERS = 4;

/** Gives the margin at a price, on the new cost unless another is given. */
function useMargin({ rate, cost }: PriceOffer) {
  const { digits, percent } = useShop().formats;
  return (price: number, unitCost = cost.after) => {
    const margin = marginOn(priceBreakdown(price, rate).withoutTax, unitCost, digits);
    return margin === null ? '—' : percent(margin);
  };
}

interface OfferProps {
  offer: PriceOffer;
  accepted?: number;
  onChange: (price: number | undefined) => void;
}

function PriceSheet({
  offer,
  accepted = offer.offered,
  onChange,
  onClose,
}: OfferProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const marginAt = useMargin(offer);
  const form = useZodForm(
    z.object({ price: typedNumber(formats, 'money', field.positiveAmount) }),
    { price: formats.editable('money', accepted) },
    ({ price }) => {
      onChange(price);
      onClose();
    },
  );
  const typed = parsedOrNull(formats, 'money', useWatch({ control: form.control, name: 'price' }));
  return (
    <FormSheet form={form} title={offer.name} submitLabel={t('Use this price')} onClose={onClose}>
      <NumberField
        form={form}
        name="price"
        autoFocus
        label={t('Shelf price')}
        hint={t('Margin {{margin}}', { margin: marginAt(typed ?? 0) })}
      />
    </FormSheet>
  );
}

function Offer(props: OfferProps) {
  const { offer, accepted, onChange } = props;
  const { t } = useTranslation();
  const { formats } = useShop();
  const marginAt = useMargin(offer);
  const [editing, setEditing] = useState(false);
  const { name, price, cost, offered } = offer;
  const next = accepted ?? offered;
  return (
    <View role="group" aria-label={t('Price of {{name}}', { name })}>
      <Text variant="strong">{name}</Text>
      <Text variant="small" tone={cost.after > cost.before ? 'warning' : 'subtle'}>
        {t('Cost {{from}} → {{to}} · Margin {{before}} → {{after}} at {{price}}', {
          from: formats.cost(cost.before),
          to: formats.cost(cost.after),
          before: marginAt(price, cost.before),
          after: marginAt(price),
          price: formats.money(price),
        })}
      </Text>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Toggle
            label={t('Sell at {{price}}', { price: formats.money(next) })}
            hint={t('Margin {{margin}}', { margin: marginAt(next) })}
            value={accepted !== undefined}
            onChange={(ticked) => onChange(ticked ? offered : undefined)}
          />
        </View>
        <IconButton
          icon="edit-2"
          label={t('Another price for {{name}}', { name })}
          onPress={() => setEditing(true)}
        />
      </View>
      {editing && <PriceSheet {...props} onClose={() => setEditing(false)} />}
    </View>
  );
}

interface OffersProps {
  products: readonly MovedCost[];
  prices: ShelfPrices;
  onChange: (prices: ShelfPrices) => void;
}

function Offers({ products, prices, onChange }: OffersProps) {
  const { t } = useTranslation();
  const isAccepted = ({ productId }: MovedCost) => productId in prices;
  const { data = [] } = useTillQuery(
    readPriceOffers,
    products.filter((moved) => moved.cost.before !== moved.cost.after || isAccepted(moved)),
  );
  const offers = data.filter((offer) => offer.offered !== offer.price || isAccepted(offer));
  if (offers.length === 0) return null;

  function setPrice(productId: string, price?: number) {
    const others = Object.entries(prices).filter(([id]) => id !== productId);
    onChange(Object.fromEntries(price === undefined ? others : [...others, [productId, price]]));
  }
  const acceptAll = () =>
    onChange({
      ...Object.fromEntries(offers.map(({ productId, offered }) => [productId, offered])),
      ...prices,
    });
  return (
    <Section title={t('Margins')}>
      <Clipped items={offers} first={FIRST_OFFERS}>
        {(offer) => (
          <Offer
            key={offer.productId}
            offer={offer}
            accepted={prices[offer.productId]}
            onChange={(price) => setPrice(offer.productId, price)}
          />
        )}
      </Clipped>
      {offers.length > 1 && !offers.every(isAccepted) && (
        <Button
          variant="outline"
          label={t('Accept {{count}} prices', { count: offers.length })}
          onPress={acceptAll}
        />
      )}
    </Section>
  );
}

/** The margins that a document moves, each with the price that would keep it. The field holds those that are accepted. */
export function CostChanges<V extends FieldValues, O>({
  products,
  ...bound
}: Bound<V, O> & Pick<OffersProps, 'products'>) {
  return (
    <Field {...bound}>{({ value, onChange }) => <Offers {...{ products, onChange }} prices={value} />}</Field>
  );
}
