import type { ImportPreview } from '@point-sale/till/catalog/file/preview';
import { rowsToSave, type Overwrites } from '@point-sale/till/catalog/file/selection';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface ImportButtonProps {
  preview: ImportPreview;
  overwrites: Overwrites;
  onPress: () => void;
}

/** It repeats the warnings that may be scrolled out of view. */
export function ImportButton({ preview, overwrites, onPress }: ImportButtonProps) {
  const { t } = useTranslation();
  const { count, otherTax, faulty } = useMemo(() => {
    const saving = rowsToSave(preview.planned, overwrites);
    return {
      count: saving.length,
      otherTax: saving.filter(({ taxDoubt }) => taxDoubt).length,
      faulty: new Set(preview.errors.map(({ number }) => number)).size,
    };
  }, [preview, overwrites]);
  const warnings = [
    otherTax > 0 && t("Tax differs from the file's: {{otherTax}}.", { otherTax }),
    preview.layout.ignoredTaxes.length > 0 && t('A tax column is not imported.'),
    faulty > 0 && t('Rows with errors: {{faulty}}.', { faulty }),
  ].filter(Boolean);
  return (
    <>
      {warnings.length > 0 && (
        <Text variant="small" tone="warning">
          {warnings.join(' ')}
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
        onPress={onPress}
      />
    </>
  );
}
