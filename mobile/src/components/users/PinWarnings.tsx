import { listPinsAtRisk } from '@point-sale/till/access/pin-alarms';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDateTime } from '@/lib/dates';

/** Tells an owner of PINs that someone is guessing at, or has found. */
export function PinWarnings() {
  const { t } = useTranslation();
  const { store } = useShop();
  const { data: pins = [] } = useTillQuery(listPinsAtRisk);
  return pins.map(({ user, at, ...alarm }) => {
    const details = { ...alarm, name: user.displayName, when: formatDateTime(at, store.timeZone) };
    const text = alarm.foundBy
      ? t("{{foundBy}} may know {{name}}'s PIN: they tried to give it to someone on {{when}}.", details)
      : t(
          'Wrong PINs have locked {{name}} out {{lockouts}} times this week, last on tablet {{letters}} on {{when}}. Someone may be guessing.',
          details,
        );
    return (
      <Banner key={user.id} tone="warning" text={text}>
        <Button
          variant="outline"
          label={t('Change the PIN')}
          onPress={() => router.push(`/users/${user.id}`)}
        />
      </Banner>
    );
  });
}
