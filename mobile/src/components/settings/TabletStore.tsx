import { currentStore, listOwnStores } from '@point-sale/till/business/stores';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { moveTablet } from '@/components/stores/move-tablet';
import { Select } from '@/components/ui/Select';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

export function TabletStore() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { data: stores = [] } = useTillQuery(listOwnStores);
  const { data: home } = useQuery({ queryKey: ['tabletStore'], queryFn: () => currentStore(operator.till) });
  if (stores.length < 2 || !home) return null;
  return (
    <Select
      label={t("This tablet's store")}
      hint={t('Its staff are on the lock screen.')}
      options={stores.map(({ id, name }) => ({ value: id, label: name }))}
      value={home.id}
      onChange={(storeId) => void moveTablet(operator, storeId)}
    />
  );
}
