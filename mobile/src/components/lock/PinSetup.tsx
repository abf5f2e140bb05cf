import { Refusal } from '@point-sale/core/refusal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gateway } from '@/components/auth/Gateway';
import { PinPad } from '@/components/shared/PinPad';
import { Button } from '@/components/ui/Button';

interface PinSetupProps {
  title: string;
  onChoose: (pin: string) => Promise<void>;
  onCancel?: () => void;
}

export function PinSetup({ title, onChoose, onCancel }: PinSetupProps) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string | null>(null);

  async function submit(pin: string) {
    setChosen(chosen === null ? pin : null);
    if (chosen === null) return;
    if (pin !== chosen) throw new Refusal('pinMismatch', 'The two PINs differ. Start again.');
    await onChoose(pin);
  }

  return (
    <Gateway
      headline={t('Your key to the till')}
      tagline={t('4 to 6 digits. It unlocks every tablet in your stores, even offline.')}
      title={title}
    >
      <PinPad
        label={chosen === null ? t('New PIN') : t('Repeat PIN')}
        submitLabel={t('Continue')}
        onSubmit={submit}
      />
      {onCancel && <Button variant="ghost" label={t('Cancel')} onPress={onCancel} />}
    </Gateway>
  );
}
