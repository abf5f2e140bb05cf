import { paymentMethods, type PaymentMethod } from '@point-sale/core/sales/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { methodIcons, methodLabels } from '@/constants/payment-labels';

export function MethodGrid({
  value,
  onChange,
}: {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}) {
  const { t } = useTranslation();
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
            className={`min-h-16 grow basis-2/5 items-center justify-center gap-1 border p-2 md:min-h-20 md:gap-2 ${method === value ? 'border-primary bg-primary' : 'border-outline'}`}
          >
            <Icon name={methodIcons[method]} size={24} tone={tone} />
            <Text variant="label" tone={tone} className="text-center">
              {t(methodLabels[method])}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
