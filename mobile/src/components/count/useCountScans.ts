import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { Refusal } from '@point-sale/core/refusal';
import { isPartOfName } from '@point-sale/core/sales/entry';
import { readEntry } from '@point-sale/till/sales/lookup';
import { pickProduct } from '@point-sale/till/sales/offers';
import { countOnSheet } from '@point-sale/till/stock/count-sheet';
import { useTranslation } from 'react-i18next';
import { inTurn } from '@/components/checkout/in-turn';
import { beep } from '@/components/scanner/beep';
import { useStockText } from '@/components/stock/useStockText';
import { useShop } from '@/hooks/useShop';
import { notify, notifyError } from '@/stores/feedback';

interface ScanHandlers {
  onCounted: (productId: string) => void;
  /** The product is weighed, or was found by name, so its figure has to be typed. */
  onAsk: (productId: string) => Promise<void>;
}

/** Returns the function that counts a scan: one more of the product, `12*code` twelve more, and a scale's label its pack. */
export function useCountScans({ onCounted, onAsk }: ScanHandlers) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { withUnit } = useStockText();

  async function take(
    entry: string,
    { announce, onSeveral }: { announce?: boolean; onSeveral?: () => void },
  ) {
    const { code, qty: typed, products, label } = await readEntry(operator, entry, formats);
    const [product, another] = products;
    if (another && onSeveral) return onSeveral();
    if (!product || another) throw new Refusal('notFound', 'Not found: {{code}}', { code });

    const { qty } = pickProduct(product, typed, label);
    if (qty === undefined && (product.fractional || isPartOfName(code, product.name)))
      return onAsk(product.id);
    const line = await countOnSheet(operator, { productId: product.id, qty: qty ?? ONE_UNIT, adding: true });
    beep('hit');
    onCounted(product.id);
    const counted = withUnit(line.counted, product.unit);
    if (announce) notify(t('{{name}}: {{counted}} counted', { name: product.name, counted }));
  }

  return (...scan: Parameters<typeof take>) =>
    inTurn(() =>
      take(...scan).catch((error: unknown) => {
        beep('miss');
        notifyError(error);
      }),
    );
}
