import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gateway } from '@/components/auth/Gateway';
import { Progress } from '@/components/ui/Progress';
import { useSession } from '@/stores/session';

/** Covers the app while the data of an older version is brought up to date. */
export function Upgrading() {
  const { t } = useTranslation();
  const upgraded = useSession((session) => session.upgraded);
  if (upgraded === null) return null;

  return (
    <View className="absolute inset-0 bg-background">
      <Gateway
        headline={t('A new version')}
        tagline={t('This happens once. If the tablet is switched off, it carries on from where it was.')}
        title={t('Updating your shop')}
      >
        <Progress label={t('Updating your shop')} value={upgraded} />
      </Gateway>
    </View>
  );
}
