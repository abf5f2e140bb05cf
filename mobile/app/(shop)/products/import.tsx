import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CatalogFileGuide } from '@/components/catalog-file/CatalogFileGuide';
import { ImportButton } from '@/components/catalog-file/ImportButton';
import { ImportPreviewList } from '@/components/catalog-file/ImportPreviewList';
import { useCatalogFile } from '@/components/catalog-file/useCatalogFile';
import { Screen } from '@/components/shared/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';

export default function ImportProducts() {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { file, overwrites, setOverwrites, progress, message, choose, revise, apply, share } =
    useCatalogFile();

  const chooseAgain = { label: t('Choose file'), disabled: !!progress, onPress: choose };
  const action = isTablet ? (
    <Button variant="outline" {...chooseAgain} />
  ) : (
    <IconButton icon="folder" {...chooseAgain} />
  );
  const footer = progress ? (
    <>
      <Text variant="small">{`${progress.label} ${Math.round(progress.value * 100)}%`}</Text>
      <Progress {...progress} />
    </>
  ) : (
    file &&
    !file.preview.layout.question && (
      <ImportButton preview={file.preview} overwrites={overwrites} onPress={() => apply(file)} />
    )
  );
  return (
    <Screen
      fill
      width="list"
      back="/products"
      title={file ? t('Import preview') : t('Import / export')}
      subtitle={file?.name}
      actions={file && action}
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
        <CatalogFileGuide busy={!!progress} onChoose={choose} onExport={share} />
      )}
    </Screen>
  );
}
