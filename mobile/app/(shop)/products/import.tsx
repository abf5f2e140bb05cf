import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CatalogFileGuide } from '@/components/products/CatalogFileGuide';
import { ImportPreviewList } from '@/components/products/ImportPreviewList';
import { useCatalogFile } from '@/components/products/useCatalogFile';
import { Screen } from '@/components/shared/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';

export default function ImportProducts() {
  const { t } = useTranslation();
  const { file, progress, message, choose, apply, share } = useCatalogFile();
  const count = file?.preview.planned.filter(({ action }) => action !== 'none').length;

  const footer = progress ? (
    <>
      <Text variant="small">{`${progress.label} ${Math.round(progress.value * 100)}%`}</Text>
      <Progress {...progress} />
    </>
  ) : (
    file && (
      <Button
        large
        disabled={!count}
        label={
          count
            ? t('Import {{count}} products', { count, defaultValue_one: 'Import 1 product' })
            : t('Nothing to import')
        }
        onPress={() => apply(file.preview)}
      />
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
        <ImportPreviewList preview={file.preview} />
      ) : (
        <CatalogFileGuide onChoose={choose} onExport={share} />
      )}
    </Screen>
  );
}
