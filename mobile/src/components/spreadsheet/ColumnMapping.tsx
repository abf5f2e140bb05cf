import type { FileColumn, Mapping } from '@point-sale/till/spreadsheet/headings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface ColumnMappingProps<Field extends string> {
  /** Each field's English name, in the order to show them. */
  labels: Record<Field, string>;
  required: readonly Field[];
  /** Fields that mean nothing until another has a column. */
  hidden?: readonly Field[];
  columns: FileColumn[];
  mapping: Mapping<Field>;
  /** What to say of a field that is filled from no single column. */
  notes?: Partial<Record<Field, string>>;
  onChange: (field: Field, column: FileColumn | null) => void;
}

export function useColumnName() {
  const { t } = useTranslation();
  return ({ heading, letters }: FileColumn) => heading || t('Column {{letters}}', { letters });
}

/** A tile for each field, with the file's column that fills it and some of that column's values. A tap changes it. */
export function ColumnMapping<Field extends string>(props: ColumnMappingProps<Field>) {
  const { labels, required, hidden = [], columns, mapping, notes, onChange } = props;
  const { t } = useTranslation();
  const nameOf = useColumnName();
  const [open, setOpen] = useState<Field | null>(null);
  const labelOf = (field: Field) => t(labels[field] as string);
  const samplesOf = ({ samples }: FileColumn) => samples.join(' · ') || t('Empty');

  function tile(field: Field) {
    const column = mapping[field];
    const missing = !column && required.includes(field);
    const choice = column ? nameOf(column) : missing ? t('Choose…') : (notes?.[field] ?? t('Not imported'));
    return (
      <View key={field} className="w-1/2 p-1 md:w-1/5">
        <Touchable
          label={t('Column for {{field}}: {{choice}}', { field: labelOf(field), choice })}
          onPress={() => setOpen(field)}
          className={`min-h-12 grow border px-3 py-2 ${missing ? 'border-danger' : 'border-rule'}`}
        >
          <View className="flex-row items-center justify-between">
            <Text variant="tag" tone="subtle" numberOfLines={1} className="shrink">
              {labelOf(field)}
            </Text>
            <Icon name="chevron-down" size={16} tone="subtle" />
          </View>
          <Text
            variant={column ? 'strong' : 'body'}
            tone={column ? 'foreground' : missing ? 'danger' : 'subtle'}
            numberOfLines={2}
          >
            {choice}
          </Text>
          {column && (
            <Text variant="small" tone="subtle" numberOfLines={1}>
              {samplesOf(column)}
            </Text>
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {(Object.keys(labels) as Field[]).filter((field) => !hidden.includes(field)).map(tile)}
      {open && (
        <OptionSheet
          title={t('Column for {{field}}', { field: labelOf(open) })}
          options={[
            ...(required.includes(open) ? [] : [{ value: -1, label: t('Not imported') }]),
            ...columns.map((column) => ({
              value: column.place,
              label: nameOf(column),
              hint: samplesOf(column),
            })),
          ]}
          value={mapping[open]?.place ?? -1}
          onChange={(place) => onChange(open, columns[place] ?? null)}
          onClose={() => setOpen(null)}
        />
      )}
    </View>
  );
}
