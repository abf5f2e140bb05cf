import { exportCatalog } from '@point-sale/till/catalog/csv/export';
import { applyImport, previewImport } from '@point-sale/till/catalog/csv/import';
import type { ImportPreview } from '@point-sale/till/catalog/csv/preview';
import { requireImportableSize } from '@point-sale/till/catalog/csv/table';
import type { Progress } from '@point-sale/till/catalog/csv/turns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { errorText } from '@/lib/errors';
import { pickCsvFile } from '@/platform/documents';
import { shareFile } from '@/platform/share';
import { notify } from '@/stores/feedback';

/** Previewing, importing and exporting, one at a time. */
export function useCatalogFile() {
  const { t } = useTranslation();
  const { operator, store, day } = useShop();
  const [file, setFile] = useState<{ name: string; preview: ImportPreview } | null>(null);
  const [progress, setProgress] = useState<{ label: string; value: number } | null>(null);
  const [message, setMessage] = useState<{ text: string; tone: 'success' | 'danger' } | null>(null);

  const { run } = useAction(
    async (label: string, job: (onProgress: Progress) => Promise<void>) => {
      setMessage(null);
      await job((value) => setProgress({ label, value })).finally(() => setProgress(null));
    },
    (error) => setMessage({ tone: 'danger', text: errorText(error) }),
  );

  const choose = () =>
    run(t('Checking the file'), async (onProgress) => {
      const picked = await pickCsvFile();
      if (!picked) return;
      setFile(null);
      requireImportableSize(picked.size);
      onProgress(0);
      setFile({
        name: picked.name,
        preview: await previewImport(operator, await picked.bytes(), onProgress),
      });
    });

  const apply = (preview: ImportPreview) =>
    run(t('Importing. You can keep selling meanwhile.'), async (onProgress) => {
      const { imported, skipped } = await applyImport(operator, preview, onProgress);
      const text = skipped
        ? t('Imported: {{imported}}. Skipped, because the catalog changed meanwhile: {{skipped}}.', {
            imported,
            skipped,
          })
        : t('{{count}} products imported.', { count: imported, defaultValue_one: '1 product imported.' });
      setFile(null);
      // Also for someone who has gone back to selling.
      notify(text);
      setMessage({ tone: 'success', text });
    });

  const share = () =>
    run(t('Exporting'), async (onProgress) => {
      const content = await exportCatalog(operator, onProgress);
      await shareFile({ name: `products-${store.code}-${day}.csv`, mimeType: 'text/csv', content });
    });

  return { file, progress, message, choose, apply, share };
}
