import { useTranslation } from 'react-i18next';
import { LastBackup } from '@/components/recovery/LastBackup';
import { AccountLimit } from '@/components/settings/AccountLimit';
import { AccountSection } from '@/components/settings/AccountSection';
import { AddTablet } from '@/components/settings/AddTablet';
import { StorageNotice } from '@/components/settings/StorageNotice';
import { TabletStore } from '@/components/settings/TabletStore';
import { ThemeSection } from '@/components/settings/ThemeSection';
import { MenuSection } from '@/components/shared/MenuGrid';
import { Screen } from '@/components/shared/Screen';
import { settingsSections } from '@/constants/menus';

export default function Settings() {
  const { t } = useTranslation();
  return (
    <Screen title={t('Settings')} back="/menu" width="list" actions={<AddTablet />}>
      <StorageNotice />
      <AccountLimit />
      {settingsSections.map((section) => (
        <MenuSection key={section.title} {...section} />
      ))}
      <LastBackup />
      <TabletStore />
      <ThemeSection />
      <AccountSection />
    </Screen>
  );
}
