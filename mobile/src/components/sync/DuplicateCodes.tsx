import { listDuplicateCodes } from '@point-sale/till/sync/duplicate-codes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { MoreChanges } from './ChangeRow';

const SHOWN = 20;

export function DuplicateCodes() {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { data: duplicates = [] } = useTillQuery(listDuplicateCodes);
  if (duplicates.length === 0) return null;
  return (
    <Section title={t('Duplicate SKUs and barcodes')}>
      <Text variant="small" tone="subtle">
        {t(
          'Two tablets gave out the same code while apart. Open a product to change its code or archive it.',
        )}
      </Text>
      <View>
        {duplicates
          .slice(0, SHOWN)
          .flatMap(({ field, code, products }) =>
            products.map(({ id, name, salePrice }) => (
              <Row
                key={`${field}:${id}`}
                title={name}
                subtitle={field === 'sku' ? t('SKU {{code}}', { code }) : t('Barcode {{code}}', { code })}
                figure={formats.money(salePrice)}
                onPress={() => router.push(`/products/${id}`)}
              />
            )),
          )}
        <MoreChanges count={duplicates.length - SHOWN} />
      </View>
    </Section>
  );
}
