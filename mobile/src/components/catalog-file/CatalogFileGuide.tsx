import { headings } from '@point-sale/till/catalog/file/fields';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Body } from '@/components/shared/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { UnfinishedImport } from './UnfinishedImport';

interface CatalogFileGuideProps {
  busy: boolean;
  onChoose: () => void;
  onExport: () => void;
}

export function CatalogFileGuide({ busy, onChoose, onExport }: CatalogFileGuideProps) {
  const { t } = useTranslation();
  return (
    <Body width="list">
      {!busy && <UnfinishedImport />}
      <Section title={t('Import')}>
        <Text>
          {t(
            "Choose an .xlsx or CSV file: an export from Loyverse, Square, Shopify, WooCommerce or Lightspeed, a supplier's list, or your own sheet. It needs a name and a price, and can have any of these.",
          )}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {Object.values(headings).map((heading) => (
            <Badge key={heading} label={t(heading)} />
          ))}
        </View>
        <Text variant="small" tone="subtle">
          {t('A SKU that you already have updates that product. You see a preview before anything changes.')}
        </Text>
        <Button
          icon="upload"
          label={t('Choose file')}
          className="self-start"
          disabled={busy}
          onPress={onChoose}
        />
      </Section>
      <Section title={t('Export')}>
        <Text>{t("This store's products in the same columns, to edit and import again.")}</Text>
        <Button
          variant="outline"
          icon="download"
          label={t('Export CSV')}
          className="self-start"
          disabled={busy}
          onPress={onExport}
        />
      </Section>
    </Body>
  );
}
