import type { SaleHistory } from '@point-sale/core/sales/refunds';
import { draftSale } from '@point-sale/till/sales/draft';
import { readSale } from '@point-sale/till/sales/history';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/Loaded';
import { useShop } from '@/hooks/useShop';
import { useTillQueryWith } from '@/hooks/useTillQuery';
import { useCart } from '@/stores/cart';
import { SaleDone } from './SaleDone';

/** A browser can lay out what is invisible. On a tablet its buttons would stay within a keyboard's reach. */
const OUT_OF_SIGHT = 'hidden web:invisible web:absolute web:inset-0 web:flex';

interface ReadyReceiptProps {
  /** Once the sale is saved. */
  saleId?: string;
  /** The sale as it has just been saved. */
  known?: SaleHistory | null;
}

function Contents({ saleId, known }: ReadyReceiptProps) {
  const shop = useShop();
  const [draft] = useState(() => draftSale(shop, useCart.getState().cart));
  const { data, error, refetch } = useTillQueryWith(
    { initialData: known, enabled: !!saleId },
    readSale,
    saleId ?? '',
  );
  return (
    <View aria-hidden={!saleId} className={saleId ? 'flex-1' : OUT_OF_SIGHT}>
      <Loaded query={{ data: saleId ? data : draft, error, refetch }}>
        {(history) => <SaleDone history={history} isDraft={!saleId} />}
      </Loaded>
    </View>
  );
}

/**
 * The screen after a sale. While the customer pays it is built out of sight from a draft, once Payment has been drawn,
 * so that Confirm has only to fill in what differs.
 */
export function ReadyReceipt(props: ReadyReceiptProps) {
  const isPaymentDrawn = useDeferredValue(true, false);
  return (isPaymentDrawn || !!props.saleId) && <Contents {...props} />;
}
