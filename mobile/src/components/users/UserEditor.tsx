import { roles } from '@point-sale/core/access/permissions';
import { pinDigits, user as userSchema, type User } from '@point-sale/core/access/schemas';
import { saveUser } from '@point-sale/till/access/users';
import { listManagedStores } from '@point-sale/till/business/stores';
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
import { toggled } from '@/lib/toggled';
import { confirm, notify } from '@/stores/feedback';
import { SignInSection } from './SignInSection';

const newUser = userSchema.safeExtend({ pin: pinDigits });
const savedUser = userSchema.safeExtend({
  pin: z.string().refine((pin) => !pin || pinDigits.safeParse(pin).success, 'Use 4 to 6 digits.'),
});

const losesRights = (before: User, after: User) =>
  before.active && (!after.active || roles.indexOf(after.role) > roles.indexOf(before.role));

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
  async function confirmStepDown(before: User, { role, active }: User) {
    const isSelf = before.id === operator.userId;
    const signsOut = before.id === operator.till.session.accountId && (!active || role === 'cashier');
    const consequences = [
      isSelf && t('You cannot undo this yourself.'),
      signsOut && t('This tablet, and every other that uses this account, will be signed out.'),
    ].filter(Boolean);
    return (
      consequences.length === 0 ||
      confirm({
        title: isSelf ? t('Give up your own rights?') : t('Sign this tablet out?'),
        message: consequences.join(' '),
        confirmLabel: active ? t('Change role') : t('Deactivate'),
        danger: true,
      })
    );
  }

  const record = { ...(user ?? blank), pin: '' };
  return useRecordForm(user ? savedUser : newUser, { record, isNew: !user }, async (changed, { values }) => {
    if (user && losesRights(user, values) && !(await confirmStepDown(user, values))) return;
    await saveUser(operator, { ...changed, id: record.id });
    notify(t('{{name}} saved.', { name: values.displayName }));
    goBack('/users');
  });
}

function StoreChoices({ form, user }: { form: ReturnType<typeof useUserForm>; user?: User }) {
  const { t } = useTranslation();
  const { data: managed = [] } = useTillQuery(listManagedStores);
  const stores = managed.filter(({ id, active }) => active || user?.storeIds.includes(id));
  const { onChange, error } = useField({ form, name: 'storeIds' });
  const chosen = useWatch({ control: form.control, name: 'storeIds' });
  return (
    <FieldFrame label={t('Stores')} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {stores.map(({ id, name, active }) => (
          <Chip
            key={id}
            role="checkbox"
            icon={chosen.includes(id) ? 'check' : 'plus'}
            label={active ? name : t('{{name}} (inactive)', { name })}
            selected={chosen.includes(id)}
            onPress={() => onChange(toggled(chosen, id))}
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
  const isPromoted = user && roles.indexOf(role) < roles.indexOf(user.role);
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
      {role !== 'owner' && <StoreChoices form={form} user={user} />}
      <TextField
        form={form}
        name="pin"
        label={user ? t('New PIN') : t('PIN')}
        hint={
          !user
            ? t('4 to 6 digits.')
            : isPromoted
              ? t('Give them a new one: whoever set the old one would gain these rights too.')
              : t('Leave it empty to keep their PIN.')
        }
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
