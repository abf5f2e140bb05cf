import type { Table } from '@point-sale/till/spreadsheet/table';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/ui/Select';

/** Asked only of a workbook with several sheets. */
export function SheetChoice({
  tables,
  table,
  onChange,
}: {
  tables: Table[];
  table: Table;
  onChange: (table: Table) => void;
}) {
  const { t } = useTranslation();
  if (tables.length < 2) return null;
  return (
    <Select
      label={t('Sheet')}
      options={tables.map(({ name, rows }, value) => ({
        value,
        label: name,
        hint: t('{{count}} rows', { count: rows.length, defaultValue_one: '1 row' }),
      }))}
      value={tables.indexOf(table)}
      onChange={(index) => onChange(tables[index] ?? table)}
    />
  );
}
