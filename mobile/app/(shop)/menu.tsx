import { useTranslation } from 'react-i18next';
import { ToCheckBanner } from '@/components/bills/ToCheckBanner';
import { MenuSection } from '@/components/shared/MenuGrid';
import { Screen } from '@/components/shared/Screen';
import { Button, IconButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { roleLabels } from '@/constants/labels';
import { menuSections } from '@/constants/menus';
import { useShop } from '@/hooks/useShop';
import { useScheme } from '@/hooks/useTheme';
import { savePreferences } from '@/stores/preferences';
import { lock } from '@/stores/session';

export default function Menu() {
  const { t } = useTranslation();
  const { business, user, can } = useShop();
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
      <ToCheckBanner />
      {menuSections.map((section) => (
        <MenuSection key={section.title} {...section} />
      ))}
      <Section title={t('At the till')}>
        <Text variant="strong">{`${user.displayName} · ${t(roleLabels[user.role])}`}</Text>
        {!can('manageSettings') && (
          <Text tone="subtle">
            {t('For refunds, stock, reports or settings, hand the till to a manager.')}
          </Text>
        )}
        <Button variant="outline" icon="lock" label={t('Switch user')} onPress={lock} />
      </Section>
    </Screen>
  );
}
