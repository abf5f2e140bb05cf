import { mayBeBarcode } from '@point-sale/core/sales/entry';
import { findForSale } from '@point-sale/till/sales/lookup';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useShop } from '@/hooks/useShop';
import { useCart } from '@/stores/cart';
import { addProduct, type UnknownCodeQuestion } from './asking';
import { inTurn } from './in-turn';

/** What the manager left for the Product Editor to add, and to which cart. */
let awaited: { code: string; qty?: number; cartId: string } | null = null;

export function leaveToAddProduct({ code, qty, onLeave }: UnknownCodeQuestion): void {
  onLeave?.();
  awaited = { code, qty, cartId: useCart.getState().cart.id };
  router.push({ pathname: '/products/create', params: mayBeBarcode(code) ? { barcode: code } : {} });
}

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
        if (product && !another) addProduct(product, qty);
      });
    }, [operator]),
  );
}
