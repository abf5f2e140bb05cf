import { parseOrRefuse, positiveQuantity } from '@point-sale/core/fields';
import { splitEntry } from '@point-sale/core/sales/entry';
import { findForSale } from '@point-sale/till/sales/lookup';
import { cartItemOf } from '@point-sale/till/sales/open-cart';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { addItem, useCart } from '@/stores/cart';
import { notify } from '@/stores/feedback';
import { inTurn } from './in-turn';

/** What the manager left for the Product Editor to add, and to which cart. */
let awaited: { code: string; qty?: number; cartId: string } | null = null;

/** Puts that product in the cart on the way back, so that it need not be scanned again. */
export function useAddedProduct(): void {
  const { operator } = useShop();
  useFocusEffect(
    useCallback(() => {
      if (awaited?.cartId !== useCart.getState().cart.id) return;
      const { code, qty } = awaited;
      awaited = null;
      inTurn(async () => {
        const [product, another] = await findForSale(operator, code);
        if (product && !another) addItem(cartItemOf(product), qty);
      });
    }, [operator]),
  );
}

/** A name that was searched for is no barcode. */
const mayBeBarcode = (code: string) => /^\S*\d\S*$/.test(code);

interface Outcomes {
  onAdded?: (name: string) => void;
  /** The entry is part of several products' names. */
  onSeveral?: () => void;
  /** The manager is leaving for the Product Editor. */
  onLeave?: () => void;
}

/** Returns the function that puts a scanned or typed entry in the cart. */
export function useScanning() {
  const { t } = useTranslation();
  const { operator, formats, can } = useShop();

  function notFound(code: string, qty?: number, onLeave?: () => void) {
    if (!can('manageCatalog')) return notify(t('Not found: {{code}}', { code }));
    notify(t('Not found — add product?'), {
      label: t('Add product'),
      onPress() {
        onLeave?.();
        awaited = { code, qty, cartId: useCart.getState().cart.id };
        router.push({ pathname: '/products/create', params: mayBeBarcode(code) ? { barcode: code } : {} });
      },
    });
  }

  return (entry: string, { onAdded, onSeveral, onLeave }: Outcomes = {}) =>
    inTurn(async () => {
      const { qtyText, code } = splitEntry(entry);
      const qty = qtyText ? parseOrRefuse(positiveQuantity, formats.parse('quantity', qtyText)) : undefined;
      const [product, another] = code ? await findForSale(operator, code) : [];
      if (another && onSeveral) return onSeveral();
      if (!product || another) return notFound(code, qty, onLeave);
      addItem(cartItemOf(product), qty);
      onAdded?.(product.name);
    });
}
