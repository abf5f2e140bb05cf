import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';

/** Net tax as an amount with no sign, and the words that say which way it goes. */
export function useOwedText() {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  return (payable: number) => ({
    figure: money(Math.abs(payable)),
    caption: payable < 0 ? t('To reclaim') : t('Payable'),
  });
}
