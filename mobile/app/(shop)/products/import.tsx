import { rowsToSave } from '@point-sale/till/catalog/file/selection';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CatalogFileGuide } from '@/components/catalog-file/CatalogFileGuide';
import { ImportPreviewList } from '@/components/catalog-file/ImportPreviewList';
import { useCatalogFile } from '@/components/catalog-file/useCatalogFile';
import { Screen } from '@/components/shared/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';

export default function ImportProducts() {
  const { t } = useTranslation();
  const { file, overwrites, setOverwrites, progress, message, choose, revise, apply, share } =
    useCatalogFile();
  const saving = useMemo(() => rowsToSave(file?.preview.planned ?? [], overwrites), [file, overwrites]);
  const count = saving.length;
  const taxDiffers = useMemo(() => saving.some(({ taxDoubt }) => taxDoubt), [saving]);

  const footer = progress ? (
    <>
      <Text variant="small">{`${progress.label} ${Math.round(progress.value * 100)}%`}</Text>
      <Progress {...progress} />
    </>
  ) : (
    file && (
      <>
        {taxDiffers && (
          <Text variant="small" tone="warning">
            {t("Some products would not get the file's tax. See Taxes above.")}
          </Text>
        )}
        <Button
          large
          disabled={!count}
          label={
            count
              ? t('Import {{count}} products', { count, defaultValue_one: 'Import 1 product' })
              : t('Nothing to import')
          }
          onPress={() => apply(file)}
        />
      </>
    )
  );
  return (
    <Screen
      fill
      width="list"
      back="/products"
      title={file ? t('Import preview') : t('Import / export')}
      subtitle={file?.name}
      actions={
        file && <Button variant="outline" label={t('Choose file')} disabled={!!progress} onPress={choose} />
      }
      footer={footer}
    >
      {message && (
        <View className="px-4 pt-4 md:px-6">
          <Banner {...message} />
        </View>
      )}
      {file ? (
        <ImportPreviewList {...{ file, overwrites }} onRevise={revise} onOverwrite={setOverwrites} />
      ) : (
        <CatalogFileGuide onChoose={choose} onExport={share} />
      )}
    </Screen>
  );
}
