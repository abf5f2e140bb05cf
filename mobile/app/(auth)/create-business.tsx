import { useTranslation } from 'react-i18next';
import { CreateBusinessForm } from '@/components/auth/CreateBusinessForm';
import { Gateway } from '@/components/auth/Gateway';
import { goBack } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';

export default function CreateBusiness() {
  const { t } = useTranslation();
  return (
    <Gateway
      headline={t('Open your shop')}
      tagline={t('You will be its owner. Staff and more stores can come later.')}
      title={t('New business')}
    >
      <CreateBusinessForm />
      <Button variant="ghost" label={t('Back')} onPress={() => goBack('/welcome')} />
    </Gateway>
  );
}
