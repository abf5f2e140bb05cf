import type { SaleHistory } from '@point-sale/core/sales/refunds';
import { draftSale } from '@point-sale/till/sales/draft';
import { readSale } from '@point-sale/till/sales/history';
import { Activity, useState } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/Loaded';
import { useShop } from '@/hooks/useShop';
import { useTillQueryFrom } from '@/hooks/useTillQuery';
import { useCart } from '@/stores/cart';
import { SaleDone } from './SaleDone';

interface ReadyReceiptProps {
  /** Once the sale is saved. */
  saleId?: string;
  /** The sale as it has just been saved. */
  known?: SaleHistory | null;
}

function Contents({ saleId, known }: ReadyReceiptProps) {
  const shop = useShop();
  const [draft] = useState(() => draftSale(shop, useCart.getState().cart));
  const { data, error, refetch } = useTillQueryFrom(known, readSale, saleId ?? '');
  return (
    <View aria-hidden={!saleId} className={saleId ? 'flex-1' : 'hidden'}>
      <Loaded query={{ data: saleId ? data : draft, error, refetch }}>
        {(history) => <SaleDone history={history} />}
      </Loaded>
    </View>
  );
}

/**
 * The screen after a sale. While the customer pays it is built out of sight from a draft, when the app is idle and with
 * no effects, so that Confirm has only to fill in what differs.
 */
export const ReadyReceipt = (props: ReadyReceiptProps) => (
  <Activity mode={props.saleId ? 'visible' : 'hidden'}>
    <Contents {...props} />
  </Activity>
);
