import { shortText } from '@point-sale/core/fields';
import type { Product } from '@point-sale/core/catalog/schemas';
import { mayBeBarcode } from '@point-sale/core/sales/entry';
import { saveProduct } from '@point-sale/till/catalog/products';
import { readEntry } from '@point-sale/till/sales/lookup';
import { beep } from '@/components/scanner/beep';
import { useShop } from '@/hooks/useShop';
import { useWording } from '@/hooks/useWording';
import { useCart } from '@/stores/cart';
import { notify, notifyError } from '@/stores/feedback';
import { addProduct, ask, type UnknownCodeQuestion } from './asking';
import { inTurn } from './in-turn';
import { leaveToAddProduct } from './useAddedProduct';

interface ScanOptions extends Pick<UnknownCodeQuestion, 'onLeave'> {
  /** Say what was added, because the cart is out of view. */
  announce?: boolean;
  /** The entry is part of several products' names. */
  onSeveral?: () => void;
}

/** Returns the function that puts a scanned or typed entry in the cart. */
export function useScanning() {
  const { t } = useWording();
  const { operator, formats, settings, can } = useShop();

  function notFound(question: UnknownCodeQuestion) {
    const { code } = question;
    if (settings.sellsUnknownCodes && mayBeBarcode(code) && shortText.safeParse(code).success)
      return ask(question);
    if (!can('manageCatalog')) return notify(t('Not found: {{code}}', { code }));
    notify(t('Not found — add product?'), {
      label: t('Add product'),
      onPress: () => leaveToAddProduct(question),
    });
  }

  function offerToRestore({ id, name }: Product, scanAgain: () => void) {
    if (!can('manageCatalog')) return notify(t('{{name}} is archived. A manager can restore it.', { name }));
    notify(t('{{name}} is archived.', { name }), {
      label: t('Restore'),
      onPress: () => void saveProduct(operator, { id, archived: false }).then(scanAgain, notifyError),
    });
  }

  async function take(entry: string, options: ScanOptions): Promise<'hit' | 'miss' | null> {
    const { announce, onSeveral, onLeave } = options;
    const { code, qty, products, label } = await readEntry(operator, entry, formats);
    const [product, another] = products;
    if (another && onSeveral) {
      onSeveral();
      return null;
    }
    if (!product || another) {
      const price = label?.holds === 'price' ? label.value : undefined;
      notFound({ code: label?.barcode ?? code, qty, price, onLeave });
      return 'miss';
    }
    if (product.archived) {
      offerToRestore(product, () => scan(entry, options));
      return 'miss';
    }
    const { cart } = useCart.getState();
    addProduct(product, qty, label);
    if (announce && cart !== useCart.getState().cart) notify(t('Added {{name}}', { name: product.name }));
    return 'hit';
  }

  function scan(entry: string, options: ScanOptions = {}) {
    inTurn(async () => {
      const outcome = await take(entry, options).catch((error: unknown) => {
        notifyError(error);
        return 'miss' as const;
      });
      if (outcome) beep(outcome);
    });
  }
  return scan;
}
