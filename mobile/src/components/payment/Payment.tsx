import { Refusal } from '@point-sale/core/refusal';
import type { SaleHistory } from '@point-sale/core/sales/refunds';
import { sell } from '@point-sale/till/sales/sell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { inTurn } from '@/components/checkout/in-turn';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useOneAtATime } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { afterPaint } from '@/lib/after-paint';
import { errorText } from '@/lib/errors';
import { editCart, startNextCart, useCart } from '@/stores/cart';
import { AmountDue } from './AmountDue';
import { ChangeStrip } from './ChangeStrip';
import { PaymentDetails } from './PaymentDetails';
import { TapGuard } from './TapGuard';
import { TenderFields } from './TenderFields';
import { usePayment } from './usePayment';
import { useTodaysRates } from './useTodaysRates';

export function Payment({ onSold }: { onSold: (saleId: string, sold: SaleHistory | null) => void }) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { isTablet, isShort } = useLayout();
  const cart = useCart((state) => state.cart);
  const payment = usePayment(cart);
  const { outcome } = payment;
  const [failure, setFailure] = useState<string>();

  const takeTodaysRates = useTodaysRates(() =>
    setFailure(t('Tax changed at midnight. Check the new total, then confirm.')),
  );

  async function take() {
    if (!outcome) return;
    if (outcome.remaining > 0) {
      editCart((current) => ({ ...current, tenders: outcome.tenders }));
      return payment.choose(payment.method === 'cash' ? 'card' : 'cash');
    }
    const selling = sell(operator, cart, outcome.tenders, payment.cashStep);
    // Checkout, which is out of sight, starts the next cart once the receipt shows. A scan meanwhile waits for that.
    inTurn(async () => {
      const [{ status }] = await Promise.allSettled([selling]);
      if (status === 'fulfilled') await new Promise<void>(afterPaint).then(() => startNextCart(cart.id));
    });
    onSold(cart.id, await selling);
  }
  const submit = useOneAtATime(() =>
    take().catch((error: unknown) => {
      if (error instanceof Refusal && error.code === 'newRates') takeTodaysRates();
      setFailure(t('The sale was not saved, and the cart is kept. {{reason}}', { reason: errorText(error) }));
    }),
  );

  if (cart.lines.length === 0) {
    return (
      <Screen title={t('Payment')} back="/checkout">
        <EmptyState
          icon="shopping-cart"
          title={t('Nothing to charge')}
          message={t('Add products to the cart first.')}
        />
      </Screen>
    );
  }
  const isPart = outcome !== null && outcome.remaining > 0;
  const footer = (
    <>
      {!!failure && <Banner tone="danger" text={failure} />}
      <View className={isTablet && isShort ? 'flex-row items-center gap-4' : 'gap-3'}>
        {(isPart || payment.method === 'cash' || !!outcome?.change) && (
          <View className={isTablet && isShort ? 'flex-1' : ''}>
            {isPart ? (
              <ChangeStrip label={t('Still to pay')} value={formats.money(outcome.remaining)} />
            ) : (
              <ChangeStrip label={t('Change')} value={formats.money(outcome?.change ?? 0)} />
            )}
          </View>
        )}
        <View className={isTablet && isShort ? 'flex-1' : ''}>
          <TapGuard key={cart.tenders.length}>
            <Button
              large
              label={
                isPart
                  ? t('Take {{amount}}', { amount: formats.money(outcome.amount) })
                  : t('Confirm {{amount}}', { amount: formats.money(payment.due) })
              }
              disabled={!outcome}
              onPress={submit}
            />
          </TapGuard>
        </View>
      </View>
    </>
  );
  const details = <PaymentDetails cart={cart} payment={payment} />;
  return (
    <Screen title={t('Payment')} back="/checkout" width="full" footer={footer}>
      <View className="gap-4 md:flex-row md:gap-8 lg:gap-12">
        <View className="gap-4 md:flex-1">
          <AmountDue cart={cart} due={payment.due} />
          {isTablet && details}
        </View>
        <View className="md:flex-1">
          <TenderFields payment={payment} onSubmit={submit} />
        </View>
        {!isTablet && details}
      </View>
    </Screen>
  );
}
