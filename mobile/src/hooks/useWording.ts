import type { Wording } from '@point-sale/till/receipts/wording';
import { useTranslation } from 'react-i18next';
import { useShop } from './useShop';

export function useWording(): Wording {
  const { t } = useTranslation();
  return { t: (template, replace) => t(template, { replace }), formats: useShop().formats };
}
