import type { Wording } from '@point-sale/till/receipts/wording';
import { translate } from '@/lib/i18n';
import { useShop } from './useShop';

export const useWording = (): Wording => ({ t: translate, formats: useShop().formats });
