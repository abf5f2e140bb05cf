import { pricesToSave } from '@point-sale/till/purchasing/price-list/import';
import { readVendor } from '@point-sale/till/purchasing/vendors';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceListPreview } from '@/components/price-lists/PriceListPreview';
import { usePriceListFile } from '@/components/price-lists/usePriceListFile';
import { VendorProducts } from '@/components/price-lists/VendorProducts';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { Button, IconButton } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function PriceList() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const vendor = useTillQuery(readVendor, id);
  const { file, progress, choose, revise, apply, cancel } = usePriceListFile(id);
  const count = useMemo(() => pricesToSave(file?.preview.planned ?? []).length, [file]);

  const disabled = progress !== null;
  const action = file ? (
    <IconButton icon="x" label={t('Cancel')} onPress={cancel} disabled={disabled} />
  ) : (
    <Button variant="outline" label={t('Import file')} onPress={choose} disabled={disabled} />
  );
  const footer =
    progress === null ? (
      file && (
        <Button
          large
          disabled={count === 0}
          label={
            count
              ? t('Import {{count}} products', { count, defaultValue_one: 'Import 1 product' })
              : t('Nothing to import')
          }
          onPress={() => apply(file.preview)}
        />
      )
    ) : (
      <Progress label={t('Importing')} value={progress} />
    );
  return (
    <Screen
      fill
      width="list"
      back={`/vendors/${id}`}
      title={t('Price list')}
      subtitle={[vendor.data?.name, file?.name].filter(Boolean).join(' · ')}
      actions={action}
      footer={footer}
    >
      <Loaded query={vendor}>
        {(found) =>
          file ? <PriceListPreview file={file} onRevise={revise} /> : <VendorProducts vendorId={found.id} />
        }
      </Loaded>
    </Screen>
  );
}
