import { parseOrRefuse, positiveQuantity } from '@point-sale/core/fields';
import { splitEntry } from '@point-sale/core/sales/entry';
import { findForSale } from '@point-sale/till/sales/lookup';
import { cartItemOf } from '@point-sale/till/sales/open-cart';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { addItem } from '@/stores/cart';
import { notify, notifyError } from '@/stores/feedback';

let queue = Promise.resolve();

/** Runs after every scan that came before it, so that lines keep their order and none misses the sale. */
export function inTurn(step: () => Promise<void> | void): void {
  queue = queue.then(step).catch(notifyError);
}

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

  function notFound(barcode: string, onLeave?: () => void) {
    if (!can('manageCatalog')) return notify(t('Not found: {{barcode}}', { barcode }));
    notify(t('Not found — add product?'), {
      label: t('Add product'),
      onPress() {
        onLeave?.();
        router.push({ pathname: '/products/create', params: { barcode } });
      },
    });
  }

  return (entry: string, { onAdded, onSeveral, onLeave }: Outcomes = {}) =>
    inTurn(async () => {
      const { qtyText, code } = splitEntry(entry);
      const qty = qtyText ? parseOrRefuse(positiveQuantity, formats.parse('quantity', qtyText)) : undefined;
      const [product, another] = code ? await findForSale(operator, code) : [];
      if (another && onSeveral) return onSeveral();
      if (!product || another) return notFound(code, onLeave);
      addItem(cartItemOf(product), qty);
      onAdded?.(product.name);
    });
}
