import type { Explanation } from '@point-sale/core/purchasing/explain';
import type { InvoiceMatch } from '@point-sale/till/purchasing/invoice-matching';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useShop } from '@/hooks/useShop';

type Fix = InvoiceMatch['fixes'][number];

function useFixLabel() {
  const { t } = useTranslation();
  const { money, percent } = useShop().formats;
  return (why: Explanation) => {
    switch (why.cause) {
      case 'roundedOnce':
        return t('Round the tax once, as the vendor did');
      case 'taxAdded':
        return t('Add the tax to the costs');
      case 'taxIncluded':
        return t('The costs include the tax');
      case 'noTax':
        return why.product ? t('No tax on {{product}}', { product: why.product }) : t('No tax was charged');
      case 'taxOnGoods':
        return why.product
          ? t('Add {{rate}} to {{product}}', { rate: why.rate.name, product: why.product })
          : t('Add {{rate}}', { rate: why.rate.name });
      case 'taxOnFreight':
        return t('Add {{rate}} to freight', { rate: why.rate.name });
      case 'taxOnBoth':
        return t('Add {{rate}}, to freight too', { rate: why.rate.name });
      case 'percentOff':
      case 'amountOff':
        return t('Take {{amount}} off', { amount: (why.cause === 'amountOff' ? money : percent)(why.value) });
    }
  };
}

/** Each one would make the invoice come to its printed total. */
export function Fixes({ fixes, onApply }: { fixes: Fix[]; onApply: (details: Fix['details']) => void }) {
  const labelOf = useFixLabel();
  if (fixes.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {fixes.map(({ explanation, details }, index) => (
        <Touchable
          key={index}
          label={labelOf(explanation)}
          onPress={() => onApply(details)}
          className="min-h-12 max-w-full flex-row items-center gap-2 rounded-md border border-outline px-3"
        >
          <Icon name="zap" size={16} />
          <Text variant="small" numberOfLines={2} className="shrink font-strong">
            {labelOf(explanation)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
