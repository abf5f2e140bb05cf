import { readPriceListFile, type ChosenColumns } from '@point-sale/till/purchasing/price-list/columns';
import {
  applyPriceList,
  previewPriceList,
  type PriceListPreview,
} from '@point-sale/till/purchasing/price-list/import';
import { requireImportableSize } from '@point-sale/till/spreadsheet/sheet';
import type { Table } from '@point-sale/till/spreadsheet/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { pickSpreadsheet } from '@/platform/documents';
import { notify } from '@/stores/feedback';

export interface PriceListFile {
  name: string;
  tables: Table[];
  table: Table;
  chosen: ChosenColumns;
  preview: PriceListPreview;
}

/** Choosing, previewing and importing a vendor's price list. */
export function usePriceListFile(vendorId: string) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const [file, setFile] = useState<PriceListFile | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const { run } = useAction((job: () => Promise<void>) => job().finally(() => setProgress(null)));

  async function show(next: Omit<PriceListFile, 'preview'>) {
    setProgress(0);
    setFile({ ...next, preview: await previewPriceList(operator, { ...next, vendorId }, setProgress) });
  }
  async function choose() {
    const picked = await pickSpreadsheet();
    if (!picked) return;
    requireImportableSize(picked.size);
    setProgress(0);
    const tables = await readPriceListFile(await picked.bytes());
    await show({ name: picked.name, tables, table: tables[0], chosen: {} });
  }
  async function apply({ planned }: PriceListPreview) {
    setProgress(0);
    const count = await applyPriceList(operator, { vendorId, planned }, setProgress);
    setFile(null);
    notify(t('{{count}} products imported.', { count, defaultValue_one: '1 product imported.' }));
  }

  return {
    file,
    progress,
    choose: () => run(choose),
    revise: (next: PriceListFile) => run(() => show(next)),
    apply: (preview: PriceListPreview) => run(() => apply(preview)),
    cancel: () => setFile(null),
  };
}
