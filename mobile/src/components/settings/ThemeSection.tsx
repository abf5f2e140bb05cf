import { useTranslation } from 'react-i18next';
import { ChipGroup, type Option } from '@/components/ui/Chips';
import { Section } from '@/components/ui/Section';
import { savePreferences, usePreferences, type ThemeChoice } from '@/stores/preferences';

export function ThemeSection() {
  const { t } = useTranslation();
  const chosen = usePreferences((preferences) => preferences.theme);
  const options: Option<ThemeChoice>[] = [
    { value: 'system', label: t('Follow the device') },
    { value: 'light', label: t('Light') },
    { value: 'dark', label: t('Dark') },
  ];
  return (
    <Section title={t('Theme')}>
      <ChipGroup
        label={t('Theme')}
        options={options}
        value={chosen}
        onChange={(theme) => void savePreferences({ theme })}
      />
    </Section>
  );
}
