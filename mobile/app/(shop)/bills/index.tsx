import { listBills } from '@point-sale/till/purchasing/bills';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BillList } from '@/components/bills/BillList';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function BillsScreen() {
  const { t } = useTranslation();
  const { vendorId } = useLocalSearchParams<{ vendorId?: string }>();
  const query = useTillQuery(listBills, vendorId);
  return (
    <Screen
      title={t('Bills to pay')}
      subtitle={vendorId && query.data?.bills[0]?.vendorName}
      back="/menu"
      width="list"
      fill
    >
      <Loaded query={query}>{(open) => <BillList {...open} />}</Loaded>
    </Screen>
  );
}
