import { listUsers } from '@point-sale/till/access/users';
import { listOwnStores } from '@point-sale/till/business/stores';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { roleLabels } from '@/constants/labels';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function Users() {
  const { t } = useTranslation();
  const query = useTillQuery(listUsers);
  const { data: stores = [] } = useTillQuery(listOwnStores);
  const storeNames = (ids: string[]) =>
    stores
      .filter(({ id }) => ids.includes(id))
      .map(({ name }) => name)
      .join(', ');
  return (
    <Screen
      title={t('Users & roles')}
      back="/menu"
      width="list"
      actions={<Button icon="plus" label={t('Add user')} onPress={() => router.push('/users/create')} />}
    >
      <Loaded query={query}>
        {(users) => (
          <View>
            {users.map(({ id, displayName, role, storeIds, active, editable }) => (
              <Row
                key={id}
                title={displayName}
                subtitle={role === 'owner' ? t('All stores') : storeNames(storeIds)}
                caption={t(roleLabels[role])}
                badges={!active && <Badge label={t('Inactive')} />}
                onPress={editable ? () => router.push(`/users/${id}`) : undefined}
              />
            ))}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
