import { resetPin } from '@point-sale/till/access/pin-reset';
import { setOwnPin } from '@point-sale/till/access/pins';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttentionAt } from '@/hooks/useAttention';
import { useBackButton } from '@/hooks/useBackButton';
import { dismissFeedback } from '@/stores/feedback';
import { lockForIdleness, unlock, useSession, type OpenTill } from '@/stores/session';
import type { Gate } from './gate';
import { PinLock } from './PinLock';
import { PinSetup } from './PinSetup';

export function Locked({ open, gate }: { open: OpenTill; gate: Gate }) {
  const { t } = useTranslation();
  const { till, sync } = open;
  const { accountId } = till.session;
  const { passwordProven, pinReset } = useSession();
  useEffect(dismissFeedback, []);
  useAttentionAt(till, 'lock');
  // Setting the clock locks the till, and the server can put the time right before anyone unlocks.
  useEffect(() => void sync.syncNow(), [sync]);
  // The router would go back through the screens that the lock hides.
  useBackButton(() => {});

  if (pinReset) {
    const name = gate.staff.find(({ id }) => id === pinReset.userId)?.displayName;
    const reset = async (pin: string) => {
      await resetPin(till, pinReset, pin);
      await sync.syncNow();
      unlock(pinReset.userId);
    };
    return (
      <PinSetup title={t('New PIN for {{name}}', { name })} onChoose={reset} onCancel={lockForIdleness} />
    );
  }
  if (passwordProven && !gate.withPin.includes(accountId)) {
    const operator = { till, userId: accountId, storeId: gate.store.id };
    return (
      <PinSetup
        title={t('Set your PIN')}
        onChoose={(pin) => setOwnPin(operator, pin).then(() => unlock(accountId))}
      />
    );
  }
  return <PinLock open={open} gate={gate} />;
}
