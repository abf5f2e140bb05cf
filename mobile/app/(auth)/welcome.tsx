import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Gateway } from '@/components/auth/Gateway';
import { SignInForm } from '@/components/auth/SignInForm';
import { StorageNotice } from '@/components/settings/StorageNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/stores/session';

export default function Welcome() {
  const { t } = useTranslation();
  const expired = useSession((session) => session.expired);
  return (
    <Gateway
      headline={t('The till that never waits')}
      tagline={t('Sales, stock and vendors, with or without a network.')}
      title={t('Welcome')}
    >
      {expired && (
        <Banner
          tone="warning"
          text={t(
            'This tablet was signed out. Unsynced changes are kept, and are sent when you sign in again.',
          )}
        />
      )}
      <StorageNotice />
      <SignInForm />
      <Button
        variant="outline"
        label={t('Create business')}
        onPress={() => router.push('/create-business')}
      />
    </Gateway>
  );
}
