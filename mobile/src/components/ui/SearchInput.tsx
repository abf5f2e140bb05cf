import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStableHandler } from '@/hooks/useStableHandler';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';

const ClearButton = memo(function ClearButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <IconButton icon="x" variant="ghost" label={t('Clear search')} onPress={onPress} />;
});

/** Hidden while there is nothing to clear, so that a search's first key need not build it. */
const Clear = memo(function Clear({ isShown, onPress }: { isShown: boolean; onPress: () => void }) {
  return (
    <View style={{ display: isShown ? 'flex' : 'none' }}>
      <ClearButton onPress={onPress} />
    </View>
  );
});

/** Keeps the focus after Enter, so that a keyboard-wedge scanner can scan again through `onSubmitEditing`. */
export function SearchInput(props: InputProps & { value: string; onChangeText: (text: string) => void }) {
  const clear = useStableHandler(() => props.onChangeText(''));
  return (
    <Input
      hideLabel
      placeholder={props.label}
      leading={<Icon name="search" tone="subtle" />}
      trailing={<Clear isShown={props.value !== ''} onPress={clear} />}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      submitBehavior="submit"
      blurOnSubmit={false}
      {...props}
    />
  );
}
