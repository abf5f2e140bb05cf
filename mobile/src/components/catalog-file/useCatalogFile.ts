import { applyImport } from '@point-sale/till/catalog/file/apply';
import { exportCatalog } from '@point-sale/till/catalog/file/export';
import {
  previewImport,
  readCatalogFile,
  type ImportChoices,
  type ImportPreview,
} from '@point-sale/till/catalog/file/preview';
import type { Overwrites } from '@point-sale/till/catalog/file/selection';
import { requireImportableSize } from '@point-sale/till/spreadsheet/sheet';
import type { Table } from '@point-sale/till/spreadsheet/table';
import type { Progress } from '@point-sale/till/spreadsheet/turns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePricePreview } from '@/components/taxes/usePricePreview';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { errorText } from '@/lib/errors';
import { pickSpreadsheet } from '@/platform/documents';
import { shareFile } from '@/platform/share';
import { notify, notifyError } from '@/stores/feedback';

export interface CatalogFile {
  name: string;
  tables: Table[];
  table: Table;
  choices: ImportChoices;
  preview: ImportPreview;
}

/** The products that a file gives another rate or category. */
const retaxedBy = ({ planned }: ImportPreview) =>
  planned.flatMap(({ before, product, changes }) =>
    before && (changes.includes('taxRate') || changes.includes('category'))
      ? { ...product, id: before.id }
      : [],
  );

/** Previewing, importing and exporting, one at a time. */
export function useCatalogFile() {
  const { t } = useTranslation();
  const { operator, store, day } = useShop();
  const agreesToPrices = usePricePreview();
  const [file, setFile] = useState<CatalogFile | null>(null);
  const [overwrites, setOverwrites] = useState<Overwrites>({});
  const [progress, setProgress] = useState<{ label: string; value: number } | null>(null);
  const [message, setMessage] = useState<{ text: string; tone: 'success' | 'danger' } | null>(null);

  const { run } = useAction(
    async (label: string, job: (onProgress: Progress) => Promise<void>) => {
      setMessage(null);
      await job((value) => setProgress({ label, value })).finally(() => setProgress(null));
    },
    (error) => setMessage({ tone: 'danger', text: errorText(error) }),
  );

  async function show(next: Omit<CatalogFile, 'preview'>, onProgress: Progress) {
    onProgress(0);
    setFile({ ...next, preview: await previewImport(operator, next.table, next.choices, onProgress) });
  }

  const choose = () =>
    run(t('Checking the file'), async (onProgress) => {
      const picked = await pickSpreadsheet();
      if (!picked) return;
      setFile(null);
      setOverwrites({});
      requireImportableSize(picked.size);
      onProgress(0);
      const tables = await readCatalogFile(await picked.bytes());
      await show({ name: picked.name, tables, table: tables[0], choices: {} }, onProgress);
    });

  const revise = (next: CatalogFile) => run(t('Checking the file'), (onProgress) => show(next, onProgress));

  const apply = ({ name, preview }: CatalogFile) =>
    run(t('Importing. You can keep selling meanwhile.'), async (onProgress) => {
      if (!(await agreesToPrices({ products: retaxedBy(preview) }))) return;
      // The preview's choices are made, and progress should not redraw its list.
      onProgress(0);
      setFile(null);
      const options = { ...overwrites, fileName: name };
      // The notices are for someone who has gone back to selling.
      const { imported, skipped } = await applyImport(operator, preview.planned, options, onProgress).catch(
        (error) => {
          notifyError(error);
          throw error;
        },
      );
      const text = skipped
        ? t('Imported: {{imported}}. Skipped, because the catalog changed meanwhile: {{skipped}}.', {
            imported,
            skipped,
          })
        : t('{{count}} products imported.', { count: imported, defaultValue_one: '1 product imported.' });
      notify(text);
      setMessage({ tone: 'success', text });
    });

  const share = () =>
    run(t('Exporting'), async (onProgress) => {
      const content = await exportCatalog(operator, onProgress);
      await shareFile({ name: `products-${store.code}-${day}.csv`, mimeType: 'text/csv', content });
    });

  return { file, overwrites, setOverwrites, progress, message, choose, revise, apply, share };
}
