import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/Screen';
import { VendorDetail } from '@/components/vendors/VendorDetail';

export default function VendorScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('Vendor')} back="/vendors" width="list" fill>
      <VendorDetail key={id} vendorId={id} />
    </Screen>
  );
}
