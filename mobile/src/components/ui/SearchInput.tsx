import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';

/** Keeps the focus after Enter, so that a keyboard-wedge scanner can scan again through `onSubmitEditing`. */
export function SearchInput(props: InputProps & { value: string; onChangeText: (text: string) => void }) {
  const { t } = useTranslation();
  const clear = (
    <IconButton icon="x" variant="ghost" label={t('Clear search')} onPress={() => props.onChangeText('')} />
  );
  return (
    <Input
      hideLabel
      placeholder={props.label}
      leading={<Icon name="search" tone="subtle" />}
      trailing={props.value !== '' && clear}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      submitBehavior="submit"
      blurOnSubmit={false}
      {...props}
    />
  );
}
