import { distinctName } from '@point-sale/core/access/names';
import { listUsers } from '@point-sale/till/access/users';
import { listManagedStores } from '@point-sale/till/business/stores';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { PinWarnings } from '@/components/users/PinWarnings';
import { roleLabels } from '@/constants/labels';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function Users() {
  const { t } = useTranslation();
  const query = useTillQuery(listUsers);
  const { data: stores = [] } = useTillQuery(listManagedStores);
  const storeNames = (ids: string[]) =>
    stores
      .filter(({ id }) => ids.includes(id))
      .map(({ name, active }) => (active ? name : t('{{name}} (inactive)', { name })))
      .join(', ');
  return (
    <Screen
      title={t('Users & roles')}
      back="/menu"
      width="list"
      actions={<Button icon="plus" label={t('Add user')} onPress={() => router.push('/users/create')} />}
    >
      <PinWarnings />
      <Loaded query={query}>
        {(users) => (
          <View>
            {users.map((user) => (
              <Row
                key={user.id}
                title={distinctName(user, users)}
                subtitle={user.role === 'owner' ? t('All stores') : storeNames(user.storeIds)}
                caption={t(roleLabels[user.role])}
                badges={!user.active && <Badge label={t('Inactive')} />}
                onPress={user.editable ? () => router.push(`/users/${user.id}`) : undefined}
              />
            ))}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
