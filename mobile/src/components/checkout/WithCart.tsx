import { loadCarts } from '@point-sale/till/sales/open-cart';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Failure } from '@/components/shared/Loaded';
import { useShop } from '@/hooks/useShop';
import { openCarts, useCart } from '@/stores/cart';
import { useQuestions } from './asking';

/** Shows its children once the store's open cart has been read. */
export function WithCart({ children }: { children: ReactNode }) {
  const { operator } = useShop();
  const isOpen = useCart((state) => state.operator === operator);
  const [error, setError] = useState<unknown>();
  const load = useCallback(async () => {
    const loaded = useCart.getState();
    // The cart in memory is never older than the stored one, and may be newer on a full disk.
    const isLoaded = loaded.operator?.till === operator.till && loaded.operator.storeId === operator.storeId;
    if (isLoaded) return useCart.setState({ operator });
    useQuestions.setState([], true);
    await loadCarts(operator).then((carts) => openCarts(operator, carts), setError);
  }, [operator]);
  useEffect(() => void load(), [load]);

  if (isOpen) return children;
  return error ? <Failure error={error} onRetry={load} /> : null;
}
