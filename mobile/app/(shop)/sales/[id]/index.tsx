import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SaleView } from '@/components/sales/SaleView';
import { Screen } from '@/components/shared/Screen';

export default function SaleScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen fill title={t('Sale')} back="/sales">
      <SaleView saleId={id} />
    </Screen>
  );
}
