import { loadCarts } from '@point-sale/till/sales/open-cart';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Failure } from '@/components/shared/Loaded';
import { useShop } from '@/hooks/useShop';
import { openCarts, useCart } from '@/stores/cart';

/** Shows its children once the store's open cart has been read. */
export function WithCart({ children }: { children: ReactNode }) {
  const { operator } = useShop();
  const isOpen = useCart((state) => state.operator === operator);
  const [error, setError] = useState<unknown>();
  const load = useCallback(async () => {
    const held = useCart.getState();
    // The cart in memory is never older than the stored one, and may be newer on a full disk.
    const isHeld = held.operator?.till === operator.till && held.operator.storeId === operator.storeId;
    if (isHeld) useCart.setState({ operator });
    else await loadCarts(operator).then((carts) => openCarts(operator, carts), setError);
  }, [operator]);
  useEffect(() => void load(), [load]);

  if (isOpen) return children;
  return error ? <Failure error={error} onRetry={load} /> : null;
}
