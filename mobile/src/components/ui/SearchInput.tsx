import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStableHandler } from '@/hooks/useStableHandler';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';

const Clear = memo(function Clear({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <IconButton icon="x" variant="ghost" label={t('Clear search')} onPress={onPress} />;
});

/** Keeps the focus after Enter, so that a keyboard-wedge scanner can scan again through `onSubmitEditing`. */
export function SearchInput(props: InputProps & { value: string; onChangeText: (text: string) => void }) {
  const clear = useStableHandler(() => props.onChangeText(''));
  return (
    <Input
      hideLabel
      placeholder={props.label}
      leading={<Icon name="search" tone="subtle" />}
      trailing={props.value !== '' && <Clear onPress={clear} />}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      submitBehavior="submit"
      blurOnSubmit={false}
      {...props}
    />
  );
}
