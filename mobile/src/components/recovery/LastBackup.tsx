import { DAY_LENGTH, MINUTE } from '@point-sale/core/time/days';
import { readLastBackup } from '@point-sale/till/syncing/backup';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { FigureLine } from '@/components/ui/Figures';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTillQuery } from '@/hooks/useTillQuery';

function useLastBackup() {
  const { t } = useTranslation();
  const { data, isError } = useTillQuery(readLastBackup);
  if (!data) return { isError };

  function ageText(age: number | null) {
    if (age === null) return t('None yet');
    const [days, hours] = [Math.floor(age / DAY_LENGTH), Math.floor(age / (60 * MINUTE))];
    if (days > 1) return t('{{days}} days ago', { days });
    return hours > 0 ? t('{{hours}} h ago', { hours }) : t('Within the last hour');
  }
  function warning({ lacksRoom, isOverdue, age }: NonNullable<typeof data>) {
    if (lacksRoom) return t("The server's disk is too full for a backup. Free some space on it.");
    if (!isOverdue) return null;
    return age === null
      ? t('The server has no backup. Run “point-sale backup” on it.')
      : t("The server's last backup was {{when}}. Run “point-sale backup” on it.", { when: ageText(age) });
  }
  return { when: ageText(data.age), warning: warning(data) };
}

export function BackupWarning() {
  const { warning } = useLastBackup();
  return !!warning && <Banner tone="warning" text={warning} />;
}

export function LastBackup() {
  const { t } = useTranslation();
  const { when, warning, isError } = useLastBackup();
  if (!when && !isError) return null;
  return (
    <Section title={t('Server')}>
      {when ? (
        <FigureLine label={t('Last good backup')} value={when} />
      ) : (
        <Text tone="subtle">{t('Its last backup shows here when it can be reached.')}</Text>
      )}
      {!!warning && <Banner tone="warning" text={warning} />}
    </Section>
  );
}
