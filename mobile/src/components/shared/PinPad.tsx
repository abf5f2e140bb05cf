import { inBatches } from '@point-sale/core/collections';
import { asciiNumerals } from '@point-sale/core/money/numerals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeystrokes, useScannersTab } from '@/components/scanner/useKeystrokes';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { errorText } from '@/lib/errors';

const SHORTEST = 4;
const LONGEST = 6;

interface PinPadProps {
  label: string;
  submitLabel: string;
  /** Whatever it throws is shown under the PIN. */
  onSubmit: (pin: string) => Promise<unknown>;
  /** Takes a barcode that a scanner types here, which would otherwise count as a wrong PIN. */
  onScan?: (code: string) => void;
}

/** Takes a PIN from its own keys or from a keyboard. */
export function PinPad({ label, submitLabel, onSubmit, onScan }: PinPadProps) {
  const { t } = useTranslation();
  const { isShort, isFlat } = useLayout();
  const keystrokes = useKeystrokes();
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string>();
  const { run } = useAction(onSubmit, (thrown) => setError(errorText(thrown)));

  const type = (text: string) => setPin(asciiNumerals(text).replace(/\D/g, '').slice(0, LONGEST));
  function submit() {
    if (pin.length < SHORTEST) return setError(t('Use 4 to 6 digits.'));
    setPin('');
    setError(undefined);
    void run(pin);
  }
  const keyLook = `flex-1 items-center justify-center ${isShort ? 'h-12' : 'h-16'}`;
  // A hand's digits stop at a PIN's length. A scanner's run on.
  function typeOnKeyboard(text: string) {
    keystrokes.note(text);
    if (onScan && keystrokes.burst()) setPin(text);
    else type(text);
  }
  function enter() {
    const code = keystrokes.burst() ?? '';
    if (!onScan || code.length <= LONGEST) return submit();
    setPin('');
    onScan(code);
  }
  const scannersTab = useScannersTab(keystrokes, enter);
  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      label={digit}
      onPress={() => type(pin + digit)}
      className={`${keyLook} border border-rule`}
    >
      <Text variant="total">{digit}</Text>
    </Touchable>
  );
  const keys = [
    ...[...'123456789'].map(digitKey),
    <Touchable
      key="delete"
      label={t('Delete digit')}
      onPress={() => type(pin.slice(0, -1))}
      className={`${keyLook} bg-muted`}
    >
      <Icon name="delete" size={24} />
    </Touchable>,
    digitKey('0'),
    <Touchable key="submit" label={submitLabel} onPress={submit} className={`${keyLook} bg-primary`}>
      <Icon name="arrow-right" size={24} tone="inverse" />
    </Touchable>,
  ];

  return (
    <View className="gap-2">
      <Input
        label={label}
        error={error}
        value={pin}
        onChangeText={typeOnKeyboard}
        onSubmitEditing={enter}
        {...(onScan && scannersTab)}
        autoFocus
        secureTextEntry
        autoComplete="off"
        inputMode="none"
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        hideLabel={isFlat}
        placeholder={isFlat ? label : undefined}
        className={isShort ? '' : 'mb-2'}
      />
      {[...inBatches(keys, isFlat ? 6 : 3)].map((row, index) => (
        <View key={index} className="flex-row gap-2">
          {row}
        </View>
      ))}
    </View>
  );
}
