import { readPrinter } from '@point-sale/till/printing/paired-printer';
import { printReceipt } from '@point-sale/till/printing/print';
import type { Receipt } from '@point-sale/till/receipts/receipt';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useWording } from '@/hooks/useWording';
import { bluetooth } from '@/platform/bluetooth';
import { notify } from '@/stores/feedback';

/** Prints on the paired printer. Show `error` in a `PrinterTrouble`. */
export function usePrinting() {
  const { t } = useWording();
  const { operator } = useShop();
  const [error, setError] = useState<unknown>();
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  const { run, busy } = useAction(
    async (receipt: Receipt) => {
      setError(undefined);
      await printReceipt(bluetooth, await readPrinter(operator), receipt);
      notify(t('Printed.'));
    },
    // The cashier may have gone on to the next sale.
    (thrown) => (mounted.current ? setError(thrown) : notify(t('Printer unavailable'))),
  );
  return { print: run, busy, error };
}
