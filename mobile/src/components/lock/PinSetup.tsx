import { Refusal } from '@point-sale/core/refusal';
import { setOwnPin } from '@point-sale/till/access/pins';
import type { Operator } from '@point-sale/till/operations/operator';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gateway } from '@/components/auth/Gateway';
import { PinPad } from '@/components/shared/PinPad';
import { unlock } from '@/stores/session';

export function PinSetup({ operator }: { operator: Operator }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string | null>(null);

  async function submit(pin: string) {
    setChosen(chosen === null ? pin : null);
    if (chosen === null) return;
    if (pin !== chosen) throw new Refusal('pinMismatch', 'The two PINs differ. Start again.');
    await setOwnPin(operator, pin);
    unlock(operator.userId);
  }

  return (
    <Gateway
      headline={t('Your key to the till')}
      tagline={t('4 to 6 digits. It unlocks every tablet in your stores, even offline.')}
      title={t('Set your PIN')}
    >
      <PinPad
        label={chosen === null ? t('New PIN') : t('Repeat PIN')}
        submitLabel={t('Continue')}
        onSubmit={submit}
      />
    </Gateway>
  );
}
