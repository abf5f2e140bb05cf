import { pinDigits, roles, user as userSchema, type User } from '@point-sale/core/access/schemas';
import { saveUser } from '@point-sale/till/access/users';
import { listOwnStores } from '@point-sale/till/business/stores';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ChipsField, TextField, ToggleField, useField } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/Form';
import { goBack } from '@/components/shared/Screen';
import { Chip } from '@/components/ui/Chips';
import { FieldFrame } from '@/components/ui/Input';
import { roleHints, roleLabels } from '@/constants/labels';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { notify } from '@/stores/feedback';
import { SignInSection } from './SignInSection';

const newUser = userSchema.safeExtend({ pin: pinDigits });
const savedUser = userSchema.safeExtend({
  pin: z.string().refine((pin) => !pin || pinDigits.safeParse(pin).success, 'Use 4 to 6 digits.'),
});

function useUserForm(user?: User) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const [blank] = useState(() => ({
    id: operator.till.newId(),
    displayName: '',
    role: 'cashier' as const,
    storeIds: [operator.storeId],
    active: true,
  }));
  const record = { ...(user ?? blank), pin: '' };
  return useRecordForm(user ? savedUser : newUser, { record, isNew: !user }, async (changed, { values }) => {
    await saveUser(operator, { ...changed, id: record.id });
    notify(t('{{name}} saved.', { name: values.displayName }));
    goBack('/users');
  });
}

function StoreChoices({ form }: { form: ReturnType<typeof useUserForm> }) {
  const { t } = useTranslation();
  const { data: stores = [] } = useTillQuery(listOwnStores);
  const { onChange, error } = useField({ form, name: 'storeIds' });
  const chosen = useWatch({ control: form.control, name: 'storeIds' });
  const toggle = (id: string) =>
    onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  return (
    <FieldFrame label={t('Stores')} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {stores.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            icon={chosen.includes(id) ? 'check' : 'plus'}
            label={name}
            selected={chosen.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function UserEditor({ user }: { user?: User }) {
  const { t } = useTranslation();
  const { can } = useShop();
  const form = useUserForm(user);
  const role = useWatch({ control: form.control, name: 'role' });
  const offered = roles.filter((value) => value !== 'owner' || can('manageBusiness'));

  return (
    <FormScreen form={form} title={user ? t('Edit user') : t('New user')} back="/users">
      <TextField form={form} name="displayName" label={t('Name')} />
      <ChipsField
        form={form}
        name="role"
        label={t('Role')}
        hint={t(roleHints[role])}
        options={offered.map((value) => ({ value, label: t(roleLabels[value]) }))}
      />
      {role !== 'owner' && <StoreChoices form={form} />}
      <TextField
        form={form}
        name="pin"
        label={user ? t('New PIN') : t('PIN')}
        hint={user ? t('Leave it empty to keep their PIN.') : t('4 to 6 digits.')}
        keyboardType="number-pad"
        autoComplete="off"
        secureTextEntry
      />
      {user && (
        <ToggleField
          form={form}
          name="active"
          label={t('Active')}
          hint={t('An inactive user cannot unlock or sign in. Their sales are kept.')}
        />
      )}
      {user?.active && user.role !== 'cashier' && <SignInSection user={user} />}
    </FormScreen>
  );
}
