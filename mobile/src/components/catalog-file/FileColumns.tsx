import { headings, requiredFields, vendorFields } from '@point-sale/till/catalog/file/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnMapping, useColumnName } from '@/components/spreadsheet/ColumnMapping';
import { SheetChoice } from '@/components/spreadsheet/SheetChoice';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { errorText } from '@/lib/errors';
import type { CatalogFile } from './useCatalogFile';

export interface FileChoiceProps {
  file: CatalogFile;
  onRevise: (file: CatalogFile) => void;
}

function IgnoredColumns({ names }: { names: string[] }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const text = t('These columns are not imported: {{names}}.', { names: names.join(', ') });
  return (
    <Touchable
      label={text}
      aria-expanded={open}
      onPress={() => setOpen(!open)}
      className="min-h-12 flex-row items-center gap-3"
    >
      <Text variant="small" tone="subtle" numberOfLines={open ? undefined : 3} className="flex-1">
        {text}
      </Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} tone="subtle" />
    </Touchable>
  );
}

/** Which sheet, which store and which columns are read. */
export function FileColumns({ file, onRevise }: FileChoiceProps) {
  const { t } = useTranslation();
  const nameOf = useColumnName();
  const { tables, table, choices, preview } = file;
  const { stores, mapping, ignored, taxFlags, clues, question } = preview.layout;
  return (
    <>
      <SheetChoice
        {...{ tables, table }}
        onChange={(next) => onRevise({ ...file, table: next, choices: {} })}
      />
      {question && <Banner tone="warning" text={errorText(question)} />}
      {stores.length > 1 && (
        <Select
          label={t('Store in the file')}
          options={stores.map((store) => ({ value: store, label: store }))}
          value={choices.store}
          onChange={(store) => onRevise({ ...file, choices: { store } })}
        />
      )}
      {question?.code !== 'store' && (
        <Section title={t('Columns')}>
          <ColumnMapping
            labels={headings}
            required={requiredFields}
            hidden={mapping.vendor ? [] : vendorFields.filter((field) => field !== 'vendor')}
            columns={table.columns}
            mapping={mapping}
            notes={taxFlags.length + clues.taxable.length > 0 ? { taxRate: t('See Taxes below') } : {}}
            onChange={(field, column) =>
              onRevise({ ...file, choices: { ...choices, columns: { ...choices.columns, [field]: column } } })
            }
          />
          {ignored.length > 0 && <IgnoredColumns names={ignored.map(nameOf)} />}
        </Section>
      )}
    </>
  );
}
