import { readSupply, type Supply } from '@point-sale/till/purchasing/supply';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useShop } from '@/hooks/useShop';
import { notifyError } from '@/stores/feedback';

/** What was proposed for a product under the last vendor, and what is under the new one. */
export interface Proposals {
  was: Supply;
  now: Supply;
}

/** Lets a document's lines take a newly chosen vendor's terms. */
export function useVendorChange(
  vendorId: string | null,
  productIds: readonly string[],
  onChange: (proposalsOf: (productId: string) => Proposals | undefined) => void,
) {
  const { operator } = useShop();
  const last = useRef(vendorId);
  const follow = useEffectEvent(async (from: string | null, to: string | null) => {
    const read = async (id: string | null) =>
      new Map((await readSupply(operator, productIds, id)).map((supply) => [supply.productId, supply]));
    if (productIds.length === 0) return;
    const [before, after] = [await read(from), await read(to)];
    onChange((productId) => {
      const [was, now] = [before.get(productId), after.get(productId)];
      return was && now && { was, now };
    });
  });
  useEffect(() => {
    if (last.current !== vendorId) follow(last.current, vendorId).catch(notifyError);
    last.current = vendorId;
  }, [vendorId]);
}
