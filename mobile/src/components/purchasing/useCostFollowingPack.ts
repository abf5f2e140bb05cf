import { costOfPack } from '@point-sale/core/purchasing/packs';
import type { Pack } from '@point-sale/core/purchasing/schemas';
import { useRef } from 'react';
import { useShop } from '@/hooks/useShop';
import { parsedOrNull } from '@/lib/typed-numbers';

/** Props for a pack size's field, which keep the cost of one unit as it is while the size is typed. */
export function useCostFollowingPack(
  read: () => Record<keyof Pack, string>,
  setCost: (text: string) => void,
) {
  const { formats } = useShop();
  // Each keystroke starts from the same pack, so that rounding does not add up.
  const start = useRef<Pack | null>(null);
  function noteStart() {
    const packSize = parsedOrNull(formats, 'quantity', read().packSize) ?? 0;
    if (packSize > 0)
      start.current = { packSize, packCost: parsedOrNull(formats, 'cost', read().packCost) ?? 0 };
  }
  return {
    onFocus: noteStart,
    onTyping(text: string) {
      if (!start.current) noteStart();
      const size = parsedOrNull(formats, 'quantity', text) ?? 0;
      if (size > 0 && start.current?.packCost)
        setCost(formats.editable('cost', costOfPack(start.current, size)));
    },
  };
}
