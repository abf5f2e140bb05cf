import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OrderDetail } from '@/components/purchasing/OrderDetail';
import { Screen } from '@/components/shared/Screen';

export default function OrderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('Purchase')} back="/orders" width="list" fill>
      <OrderDetail key={id} id={id} />
    </Screen>
  );
}
