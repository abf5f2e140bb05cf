import { quickCash } from '@point-sale/core/sales/cash';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScanning } from '@/components/checkout/useScanning';
import { useScanGuard } from '@/components/scanner/useScanGuard';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { useStandingFocus } from '@/hooks/useStandingFocus';
import { DOUBLE_TAP_TIME } from '@/stores/feedback';
import { MethodGrid } from './MethodGrid';
import type { PaymentState } from './usePayment';

export function TenderFields({ payment, onSubmit }: { payment: PaymentState; onSubmit: () => void }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const focus = useStandingFocus();
  const scan = useScanning();
  const { isFlat } = useLayout();
  /** Until then, Enter on a blank amount is the second half of a double press, and must not take the rest. */
  const deafUntil = useRef(0);
  useEffect(() => void (deafUntil.current = performance.now() + DOUBLE_TAP_TIME), []);
  const isLeaving = useRef(false);
  const guard = useScanGuard({
    value: payment.typed,
    isSuspect: payment.looksScanned,
    onChangeText: payment.type,
    onSubmit() {
      if (isLeaving.current || (payment.typed === '' && performance.now() < deafUntil.current)) return;
      deafUntil.current = performance.now() + 2 * DOUBLE_TAP_TIME;
      onSubmit();
    },
    onScan(code) {
      isLeaving.current = true;
      router.dismissTo('/checkout');
      scan(code);
    },
  });
  const isCash = payment.method === 'cash';
  const refocus = () => focus.ref.current?.focus();
  const notes = quickCash(payment.due, formats.digits);
  // In rows of three, a fourth would be left alone.
  const noteWidth = notes.length === 4 ? 'min-w-[45%]' : 'min-w-[30%]';
  return (
    <View className={isFlat ? 'gap-2' : 'gap-4'}>
      <MethodGrid
        value={payment.method}
        onChange={(method) => {
          payment.choose(method);
          refocus();
        }}
      />
      <Input
        {...focus}
        {...guard}
        label={isCash ? t('Cash tendered') : t('Amount')}
        hint={t('Enter less to split the payment.')}
        error={payment.error}
        value={payment.typed}
        placeholder={formats.editable('money', payment.due)}
        trailing={formats.currency}
        keyboardType="decimal-pad"
      />
      {isCash && (
        <View className="flex-row flex-wrap gap-2">
          {notes.map((amount) => (
            <Touchable
              key={amount}
              label={t('Tendered {{amount}}', { amount: formats.money(amount) })}
              onPress={() => {
                payment.type(formats.editable('money', amount));
                refocus();
              }}
              className={`min-h-12 ${noteWidth} grow items-center justify-center rounded-md border px-2 ${amount === payment.outcome?.amount ? 'border-foreground bg-muted' : 'border-rule'}`}
            >
              <Text variant="figure">{formats.money(amount)}</Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}
