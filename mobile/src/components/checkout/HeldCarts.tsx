import { sumBy } from '@point-sale/core/money/arithmetic';
import { holdCart, recallCart, withoutHeld, type HeldCart, type Hold } from '@point-sale/core/sales/holding';
import { priceCart } from '@point-sale/core/sales/pricing';
import { amountPaid } from '@point-sale/core/sales/settlement';
import type { Operator } from '@point-sale/till/operations/operator';
import { newCart } from '@point-sale/till/sales/open-cart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { formatDateTime } from '@/lib/dates';
import { editCarts, useCart } from '@/stores/cart';
import { removeWithUndo, shieldTaps } from '@/stores/feedback';
import { EntryField } from './EntryField';
import { inTurn } from './in-turn';
import { confirmHandBack } from './removing';
import { useScanning } from './useScanning';

const holdBy = ({ userId, till }: Operator): Hold => ({ heldBy: userId, heldAt: till.clock.now() });

export function HoldButton() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const hold = () => inTurn(() => editCarts((carts) => holdCart(carts, holdBy(operator), newCart(operator))));
  return <Chip icon="pause" label={t('Hold')} onPress={hold} />;
}

function HeldRow({ held, onRecall }: { held: HeldCart; onRecall: () => void }) {
  const { t } = useTranslation();
  const { formats, users, store } = useShop();
  const { cart, heldBy, heldAt } = held;
  const goods = cart.lines.map(({ name }) => name).join(', ');
  const paid = amountPaid(cart.tenders);
  const remove = () => editCarts((carts) => withoutHeld(carts, cart.id));
  const undo = () =>
    editCarts((carts) => ({
      cart: carts.cart,
      held: [...carts.held, held].sort((a, b) => a.heldAt - b.heldAt),
    }));

  async function discard() {
    if (paid === 0) removeWithUndo(t('Held cart discarded.'), { remove, undo });
    else if (await confirmHandBack(cart, formats)) remove();
  }
  return (
    <Row
      title={goods}
      subtitle={[
        formatDateTime(heldAt, store.timeZone),
        users.find(({ id }) => id === heldBy)?.displayName,
      ].join(' · ')}
      badges={
        paid > 0 && <Badge tone="warning" label={t('{{amount}} paid', { amount: formats.money(paid) })} />
      }
      figure={formats.money(priceCart(cart).total)}
      onPress={onRecall}
      trailing={
        <IconButton
          icon="trash-2"
          variant="ghost"
          label={t('Discard {{goods}}', { goods })}
          onPress={discard}
        />
      }
    />
  );
}

function HeldCartsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const heldCarts = useCart(({ held }) => held);
  const scan = useScanning();

  function recall(id: string) {
    onClose();
    shieldTaps();
    inTurn(() => editCarts((carts) => recallCart(carts, holdBy(operator), id)));
  }
  function scanOn(entry: string) {
    onClose();
    scan(entry);
  }
  return (
    <Sheet
      title={t('Held carts')}
      onClose={onClose}
      footer={<EntryField label={t('Scan to add to the open cart')} onEntry={scanOn} />}
    >
      <Text tone="subtle">
        {heldCarts.length > 0
          ? t('Tap one to recall it. The open cart is held in its place.')
          : t('No cart is held.')}
      </Text>
      <View>
        {heldCarts.map((held) => (
          <HeldRow key={held.cart.id} held={held} onRecall={() => recall(held.cart.id)} />
        ))}
      </View>
    </Sheet>
  );
}

/** Leads to the held carts, while there are any. */
export function HeldCarts() {
  const { t } = useTranslation();
  const count = useCart(({ held }) => held.length);
  const [open, setOpen] = useState(false);
  return (
    <>
      {count > 0 && <Chip selected label={t('{{count}} held', { count })} onPress={() => setOpen(true)} />}
      {open && <HeldCartsSheet onClose={() => setOpen(false)} />}
    </>
  );
}

/** Money that was taken stays in view, also when its cart does not. */
export function HeldMoney() {
  const { t } = useTranslation();
  const { formats } = useShop();
  const paid = useCart(({ held }) => sumBy(held, ({ cart }) => amountPaid(cart.tenders)));
  if (paid === 0) return null;
  return (
    <Text variant="small" tone="warning" className="px-4 pt-2 md:px-6">
      {t('{{amount}} has been paid on held carts.', { amount: formats.money(paid) })}
    </Text>
  );
}
