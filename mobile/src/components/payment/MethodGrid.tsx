import { paymentMethods, type PaymentMethod } from '@point-sale/core/sales/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { methodIcons, methodLabels } from '@/constants/payment-labels';
import { useLayout } from '@/hooks/useLayout';

export function MethodGrid({
  value,
  onChange,
}: {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}) {
  const { t } = useTranslation();
  const { isShort, isFlat } = useLayout();
  const size = isShort ? 'min-h-12 flex-1 p-1' : 'min-h-16 grow basis-2/5 gap-1 p-2 md:min-h-20 md:gap-2';
  return (
    <View role="group" aria-label={t('Payment method')} className="flex-row flex-wrap gap-2">
      {paymentMethods.map((method) => {
        const tone = method === value ? 'inverse' : 'foreground';
        return (
          <Touchable
            key={method}
            role="radio"
            aria-checked={method === value}
            label={t(methodLabels[method])}
            onPress={() => onChange(method)}
            className={`items-center justify-center border ${size} ${method === value ? 'border-primary bg-primary' : 'border-outline'}`}
          >
            {!isFlat && <Icon name={methodIcons[method]} size={24} tone={tone} />}
            <Text variant={isShort ? 'tag' : 'label'} tone={tone} className="text-center">
              {t(methodLabels[method])}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
