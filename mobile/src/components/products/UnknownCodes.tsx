import { listUnknownCodes } from '@point-sale/till/sales/unknown-codes';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatShortDay } from '@/lib/dates';

const MOST_SHOWN = 50;

/** The barcodes that cashiers sold at a typed price, for a manager to turn into products. */
export function UnknownCodes() {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { data: codes = [] } = useTillQuery(listUnknownCodes);
  const [open, setOpen] = useState(false);
  if (codes.length === 0) return null;

  function create({ code, unitPrice, categoryId }: (typeof codes)[number]) {
    setOpen(false);
    const params = {
      barcode: code,
      price: formats.editable('money', unitPrice),
      ...(categoryId && { categoryId }),
    };
    router.push({ pathname: '/products/create', params });
  }
  return (
    <Banner
      text={t('{{count}} barcodes were sold with no product.', {
        count: codes.length,
        defaultValue_one: '1 barcode was sold with no product.',
      })}
    >
      <Button variant="outline" label={t('See codes')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('Unknown barcodes')} onClose={() => setOpen(false)}>
          <Text tone="subtle">
            {t('Tap one to make it a product, with the price and category of its last sale.')}
          </Text>
          <View>
            {codes.slice(0, MOST_SHOWN).map((sold) => (
              <Row
                key={sold.code}
                title={sold.code}
                subtitle={t('{{qty}} sold, last on {{day}}', {
                  qty: formats.quantity(sold.qty),
                  day: formatShortDay(sold.day),
                })}
                figure={formats.money(sold.unitPrice)}
                onPress={() => create(sold)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Banner>
  );
}
