import { headings } from '@point-sale/till/catalog/csv/columns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Body } from '@/components/shared/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function CatalogFileGuide({ onChoose, onExport }: { onChoose: () => void; onExport: () => void }) {
  const { t } = useTranslation();
  return (
    <Body width="list">
      <Section title={t('Import')}>
        <Text>
          {t(
            'Save your spreadsheet as CSV UTF-8, with these columns in any order. Name, SKU and Price are required.',
          )}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {Object.values(headings).map((heading) => (
            <Badge key={heading} label={heading} />
          ))}
        </View>
        <Text variant="small" tone="subtle">
          {t(
            'A SKU that you already have updates that product. Stock and cost apply only to new products. You see a preview before anything changes.',
          )}
        </Text>
        <Button icon="upload" label={t('Choose file')} className="self-start" onPress={onChoose} />
      </Section>
      <Section title={t('Export')}>
        <Text>{t("This store's products in the same columns, to edit and import again.")}</Text>
        <Button
          variant="outline"
          icon="download"
          label={t('Export CSV')}
          className="self-start"
          onPress={onExport}
        />
      </Section>
    </Body>
  );
}
