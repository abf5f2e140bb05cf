import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { bestMatches } from '@/lib/best-matches';
import type { Option } from './Chips';
import { Icon, type IconName } from './Icon';
import { fieldBox, FieldFrame, type FieldFrameProps } from './Input';
import { Row } from './Row';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCH_FROM = 9;
const MOST_SHOWN = 40;

interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = bestMatches(options, search);
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= SEARCH_FROM && (
        <SearchInput label={t('Search')} value={search} onChangeText={setSearch} />
      )}
      <View>
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <Row
            key={String(option.value)}
            title={option.label}
            subtitle={option.hint}
            selected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
      {matches.length === 0 && <Text tone="subtle">{t('Nothing to choose from.')}</Text>}
      {matches.length > MOST_SHOWN && <Text tone="subtle">{t('Search to see the rest.')}</Text>}
    </Sheet>
  );
}

/** A field that opens something instead of taking text. */
export function PickerField({
  text,
  icon = 'chevron-down',
  onPress,
  ...frame
}: FieldFrameProps & { text?: string; icon?: IconName; onPress: () => void }) {
  const { t } = useTranslation();
  const shown = text ?? t('Choose…');
  return (
    <FieldFrame {...frame}>
      <Touchable
        label={`${frame.label}: ${shown}`}
        onPress={onPress}
        className={`${fieldBox(frame.error)} gap-3 px-4 py-3`}
      >
        <Text variant="strong" tone={text ? 'foreground' : 'subtle'} numberOfLines={1} className="flex-1">
          {shown}
        </Text>
        <Icon name={icon} tone="subtle" />
      </Touchable>
    </FieldFrame>
  );
}

export type SelectProps<Value> = FieldFrameProps & ChoiceProps<Value>;

export function Select<Value>({ options, value, onChange, ...frame }: SelectProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...frame}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet title={frame.label} {...{ options, value, onChange }} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
