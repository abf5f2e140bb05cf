import type { InvoiceMatch } from '@point-sale/till/purchasing/invoice-matching';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { formatDay } from '@/lib/dates';

/** What to say before an invoice is saved. */
export function useInvoiceWarnings() {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  return ({ invoice: { remainder }, repeated }: InvoiceMatch) => {
    const amount = money(Math.abs(remainder));
    return [
      repeated &&
        t('This invoice number was already entered, dated {{day}}.', { day: formatDay(repeated.day) }),
      remainder > 0 &&
        t('{{amount}} is left to explain. It will be owed, but is neither tax nor cost.', { amount }),
      remainder < 0 &&
        t('The total is {{amount}} below the lines. That lowers what you owe, but not tax or cost.', {
          amount,
        }),
    ].filter((warning) => typeof warning === 'string');
  };
}
