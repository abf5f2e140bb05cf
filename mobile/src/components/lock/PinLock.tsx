import type { User } from '@point-sale/core/access/schemas';
import type { Store } from '@point-sale/core/business/schemas';
import { verifyPin } from '@point-sale/till/access/pins';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gateway } from '@/components/auth/Gateway';
import { SignInForm } from '@/components/auth/SignInForm';
import { SyncState } from '@/components/navigation/SyncState';
import { PinPad } from '@/components/shared/PinPad';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { unlock, useSession, type OpenTill } from '@/stores/session';
import { StaffTiles } from './StaffTiles';

export function PinLock({
  open: { till, sync },
  store,
  staff,
}: {
  open: OpenTill;
  store: Store;
  staff: User[];
}) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(useSession.getState().userId);
  const [forgot, setForgot] = useState(false);
  const chosen = staff.length === 1 ? staff[0] : staff.find(({ id }) => id === chosenId);
  const frame = { headline: store.name, tagline: t('The till is locked.') };

  if (forgot) {
    return (
      <Gateway {...frame} title={t('Forgot PIN')}>
        <Text tone="subtle">
          {t(
            'Sign in to choose a new PIN. If you have no password, a manager can reset your PIN in Users & roles.',
          )}
        </Text>
        <SignInForm resettingPin />
        <Button variant="ghost" label={t('Back')} onPress={() => setForgot(false)} />
      </Gateway>
    );
  }
  return (
    <Gateway {...frame} title={t('Who is at the till?')}>
      <StaffTiles staff={staff} chosen={chosen} onChoose={setChosenId} />
      {chosen && (
        <PinPad
          key={chosen.id}
          label={t('PIN')}
          submitLabel={t('Unlock')}
          onSubmit={(pin) => verifyPin(till, chosen.id, pin).then(() => unlock(chosen.id))}
        />
      )}
      <View className="flex-row items-center justify-between gap-4">
        <SyncState sync={sync} />
        <Button variant="ghost" label={t('Forgot PIN')} onPress={() => setForgot(true)} />
      </View>
    </Gateway>
  );
}
