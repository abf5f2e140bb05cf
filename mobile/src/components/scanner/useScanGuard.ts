import { isSurelyScan } from '@point-sale/core/sales/keystrokes';
import { findByCode } from '@point-sale/till/catalog/product-queries';
import { useOneAtATime } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { notifyError } from '@/stores/feedback';
import { useKeystrokes, useScannersTab } from './useKeystrokes';

interface GuardedField {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onScan: (code: string) => void;
  /** The value is so unlikely that a product with that code settles it, at whatever pace it came. */
  isSuspect?: boolean;
}

/** Props for a number field at the till. A scan that lands in it is taken out again, and handed to `onScan`. */
export function useScanGuard({ value, onChangeText, onSubmit, onScan, isSuspect }: GuardedField) {
  const { operator } = useShop();
  const keys = useKeystrokes();

  function type(text: string) {
    keys.note(text);
    onChangeText(text);
  }
  // A scanner's second Enter must not submit the code while it is being looked up.
  const end = useOneAtATime(async (otherwise?: () => void) => {
    const burst = keys.burst();
    const [code, kept] = burst ? [burst, keys.textBeforeBurst()] : [value.trim(), ''];
    keys.note('');
    const isScan =
      isSurelyScan(code, { inBurst: !!burst }) ||
      ((burst ?? isSuspect) && (await findByCode(operator, code)));
    if (!isScan) return otherwise?.();
    onChangeText(kept);
    onScan(code);
  });
  return {
    onChangeText: type,
    onSubmitEditing: () => void end(onSubmit).catch(notifyError),
    ...useScannersTab(keys, () => void end().catch(notifyError)),
    submitBehavior: 'submit',
    blurOnSubmit: false,
  } as const;
}
