import { listDuplicateCodes } from '@point-sale/till/catalog/duplicate-codes';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTillQuery } from '@/hooks/useTillQuery';

const MOST_SHOWN = 30;

/** Flags the SKUs and barcodes that two tablets each gave out while apart. */
export function DuplicateCodes() {
  const { t } = useTranslation();
  const { data: duplicates = [] } = useTillQuery(listDuplicateCodes);
  const [open, setOpen] = useState(false);
  if (duplicates.length === 0) return null;

  function edit(id: string) {
    setOpen(false);
    router.push(`/products/${id}`);
  }
  return (
    <Banner
      tone="warning"
      text={t('{{count}} codes belong to more than one product.', {
        count: duplicates.length,
        defaultValue_one: '1 code belongs to more than one product.',
      })}
    >
      <Button variant="outline" label={t('Review')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('Duplicate codes')} onClose={() => setOpen(false)}>
          <Text tone="subtle">
            {t(
              'Two tablets gave out the same code while apart. Change it on one product in each group, or archive that product.',
            )}
          </Text>
          {duplicates.slice(0, MOST_SHOWN).map(({ field, code, products }) => (
            <Section
              key={`${field}:${code}`}
              title={field === 'sku' ? t('SKU {{code}}', { code }) : t('Barcode {{code}}', { code })}
            >
              {products.map(({ id, name, sku }) => (
                <Row key={id} title={name} subtitle={sku} onPress={() => edit(id)} />
              ))}
            </Section>
          ))}
        </Sheet>
      )}
    </Banner>
  );
}
