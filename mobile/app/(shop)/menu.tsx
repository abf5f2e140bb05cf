import { useTranslation } from 'react-i18next';
import { MenuSection } from '@/components/shared/MenuRow';
import { Screen } from '@/components/shared/Screen';
import { Button, IconButton } from '@/components/ui/Button';
import { menuSections } from '@/constants/screens';
import { useShop } from '@/hooks/useShop';
import { useScheme } from '@/hooks/useTheme';
import { savePreferences } from '@/stores/preferences';
import { lock } from '@/stores/session';

export default function Menu() {
  const { t } = useTranslation();
  const { business } = useShop();
  const dark = useScheme() === 'dark';
  const toggleTheme = () => void savePreferences({ theme: dark ? 'light' : 'dark' });
  return (
    <Screen
      title={t('Menu')}
      subtitle={business.name}
      width="list"
      actions={
        <IconButton
          icon={dark ? 'sun' : 'moon'}
          label={dark ? t('Light theme') : t('Dark theme')}
          onPress={toggleTheme}
        />
      }
    >
      {menuSections.map((section) => (
        <MenuSection key={section.title} {...section} />
      ))}
      <Button variant="outline" icon="lock" label={t('Switch user')} onPress={lock} />
    </Screen>
  );
}
