import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { ProductVendor } from '@point-sale/core/purchasing/listings';
import type { Terms } from '@point-sale/till/purchasing/listings';
import { useTranslation } from 'react-i18next';
import { useGoodsText } from '@/components/purchasing/useGoodsText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useShop } from '@/hooks/useShop';

/** A row's texts for a vendor's code, pack and cost. */
export function useTermsTexts({ code, packSize, packCost }: Terms) {
  const { t } = useTranslation();
  const { cost, quantity } = useShop().formats;
  const { unitPrice } = useGoodsText();
  const facts = [
    code,
    packSize !== ONE_UNIT && t('Pack of {{size}}', { size: quantity(packSize) }),
    packCost === null && t('No cost yet'),
  ];
  return {
    subtitle: facts.filter(Boolean).join(' · '),
    ...(packCost !== null && { figure: cost(packCost), caption: unitPrice({ packSize, packCost }) }),
  };
}

export function ListingRow({
  title,
  terms,
  onPress,
}: {
  title: string;
  terms: ProductVendor;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const badge = terms.preferred ? t('Preferred') : terms.vendor.archived && t('Archived');
  return <Row {...{ title, onPress }} {...useTermsTexts(terms)} badges={badge && <Badge label={badge} />} />;
}
