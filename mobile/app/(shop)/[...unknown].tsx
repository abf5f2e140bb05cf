import { useTranslation } from 'react-i18next';
import { switchTo } from '@/components/navigation/TabBar';
import { EmptyState } from '@/components/shared/EmptyState';
import { Button } from '@/components/ui/Button';

export default function UnknownAddress() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="compass" title={t('No such page')} message={t('Nothing is at this address.')}>
      <Button label={t('Go to start')} onPress={() => switchTo('/')} />
    </EmptyState>
  );
}
