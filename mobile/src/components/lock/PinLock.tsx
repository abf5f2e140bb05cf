import { verifyPin } from '@point-sale/till/access/pins';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gateway } from '@/components/auth/Gateway';
import { SyncState } from '@/components/navigation/SyncState';
import { PinPad } from '@/components/shared/PinPad';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { unlock, useSession, type OpenTill } from '@/stores/session';
import { ForgotPin } from './ForgotPin';
import type { Gate } from './gate';
import { StaffTiles } from './StaffTiles';

export function PinLock({
  open: { till, sync },
  gate: { store, staff, withPin },
}: {
  open: OpenTill;
  gate: Gate;
}) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(useSession.getState().userId);
  const [forgot, setForgot] = useState(false);
  const chosen = staff.length === 1 ? staff[0] : staff.find(({ id }) => id === chosenId);
  const hasPin = chosen !== undefined && withPin.includes(chosen.id);
  const frame = { headline: store.name, tagline: t('The till is locked.') };

  if (forgot && chosen) {
    return (
      <Gateway {...frame} title={t('New PIN for {{name}}', { name: chosen.displayName })}>
        <ForgotPin till={till} user={chosen} />
        <Button variant="ghost" label={t('Cancel')} onPress={() => setForgot(false)} />
      </Gateway>
    );
  }
  return (
    <Gateway {...frame} title={t('Who is at the till?')}>
      <StaffTiles staff={staff} chosen={chosen} onChoose={setChosenId} />
      {hasPin && (
        <PinPad
          key={chosen.id}
          label={t('PIN')}
          submitLabel={t('Unlock')}
          onSubmit={(pin) => verifyPin(till, chosen.id, pin).then(() => unlock(chosen.id))}
        />
      )}
      {chosen && !hasPin && (
        <Banner text={t('{{name}} has no PIN yet.', { name: chosen.displayName })}>
          <Button label={t('Set a PIN')} onPress={() => setForgot(true)} />
        </Banner>
      )}
      <View className="min-h-12 flex-row items-center justify-between gap-4">
        <SyncState sync={sync} />
        {hasPin && <Button variant="ghost" label={t('Forgot PIN')} onPress={() => setForgot(true)} />}
      </View>
    </Gateway>
  );
}
