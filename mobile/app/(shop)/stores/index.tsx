import { listAllStores } from '@point-sale/till/business/stores';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function Stores() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('Stores')}
      back="/menu"
      width="list"
      actions={<Button icon="plus" label={t('Add store')} onPress={() => router.push('/stores/create')} />}
    >
      <Loaded query={useTillQuery(listAllStores)}>
        {(stores) => (
          <View>
            {stores.map(({ id, name, code, timeZone, active }) => (
              <Row
                key={id}
                title={name}
                subtitle={timeZone}
                caption={code}
                badges={!active && <Badge label={t('Inactive')} />}
                onPress={() => router.push(`/stores/${id}`)}
              />
            ))}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
