import { isPlausible } from '@point-sale/core/time/clocks';
import { takeServerTime } from '@point-sale/till/access/time';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { formatDateTime } from '@/lib/dates';

export function ServerClockWarning() {
  const { t } = useTranslation();
  const { operator, store } = useShop();
  const error = useSyncStatus((status) => status.serverClockError);
  const { run, busy } = useAction(() => takeServerTime(operator));
  if (error === 0) return null;

  const serverTime = operator.till.clock.now() + error;
  const text = t(
    "The server's clock has jumped to {{when}}, so this tablet keeps its own time. Correct the clock of the server's computer.",
    { when: formatDateTime(serverTime, store.timeZone) },
  );
  return (
    <Banner tone="warning" text={text}>
      {isPlausible(serverTime) && (
        <Button variant="outline" label={t('The server is right')} busy={busy} onPress={run} />
      )}
    </Banner>
  );
}

/** Translation keys. */
const warnings = {
  ahead: "This tablet's clock is ahead. The till allows for that, but correct it in the tablet's settings.",
  behind: "This tablet's clock is behind. The till allows for that, but correct it in the tablet's settings.",
  doubted:
    "This tablet's clock has jumped. The till keeps its own time, and will ask for the right one at the next unlock.",
};

export function ClockWarning() {
  const { t } = useTranslation();
  const warning = useSyncStatus((status) => status.clockWarning);
  if (warning === 'server') return <ServerClockWarning />;
  return warning && <Banner tone="warning" text={t(warnings[warning])} />;
}
