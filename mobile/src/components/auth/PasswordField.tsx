import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type Bound } from '@/components/form/Fields';
import { IconButton } from '@/components/ui/Button';
import type { InputProps } from '@/components/ui/Input';

export function PasswordField<V extends FieldValues, O>({
  isNew,
  ...props
}: Bound<V, O> & Pick<InputProps, 'label' | 'hint' | 'autoFocus'> & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      hint={isNew ? t('At least 8 characters.') : undefined}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={shown ? 'eye-off' : 'eye'}
          label={shown ? t('Hide password') : t('Show password')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
