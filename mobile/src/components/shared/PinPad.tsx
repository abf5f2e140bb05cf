import { asciiNumerals } from '@point-sale/core/money/numerals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/hooks/useAction';
import { errorText } from '@/lib/errors';

const SHORTEST = 4;
const LONGEST = 6;
const DIGIT_ROWS = ['123', '456', '789'];
const KEY = 'h-16 flex-1 items-center justify-center';

interface PinPadProps {
  label: string;
  submitLabel: string;
  /** Whatever it throws is shown under the PIN. */
  onSubmit: (pin: string) => Promise<unknown>;
}

/** Takes a PIN from its own keys or from a keyboard. */
export function PinPad({ label, submitLabel, onSubmit }: PinPadProps) {
  const { t } = useTranslation();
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
  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      label={digit}
      onPress={() => type(pin + digit)}
      className={`${KEY} border border-rule`}
    >
      <Text variant="total">{digit}</Text>
    </Touchable>
  );

  return (
    <View className="gap-2">
      <Input
        label={label}
        error={error}
        value={pin}
        onChangeText={type}
        onSubmitEditing={submit}
        autoFocus
        secureTextEntry
        autoComplete="off"
        inputMode="none"
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        className="mb-2"
      />
      {DIGIT_ROWS.map((row) => (
        <View key={row} className="flex-row gap-2">
          {[...row].map(digitKey)}
        </View>
      ))}
      <View className="flex-row gap-2">
        <Touchable
          label={t('Delete digit')}
          onPress={() => type(pin.slice(0, -1))}
          className={`${KEY} bg-muted`}
        >
          <Icon name="delete" size={24} />
        </Touchable>
        {digitKey('0')}
        <Touchable label={submitLabel} onPress={submit} className={`${KEY} bg-primary`}>
          <Icon name="arrow-right" size={24} tone="inverse" />
        </Touchable>
      </View>
    </View>
  );
}
