import type { Refusal } from '@point-sale/core/refusal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/errors';

interface FaultyRowProps {
  number: number;
  product: string;
  /** The English name of the field that is wrong. */
  column?: string | null;
  value: string;
  refusal: Refusal;
}

/** Why one of a file's rows cannot be imported. */
export function FaultyRow({ number, product, column, value, refusal }: FaultyRowProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-1 border-b border-rule p-3">
      <Text variant="strong" numberOfLines={2}>
        {[t('Row {{number}}', { number }), product].filter(Boolean).join(' · ')}
      </Text>
      {!!column && !!value && (
        <Text variant="small" tone="subtle" numberOfLines={2}>
          {`${t(column)}: ${value}`}
        </Text>
      )}
      <Text variant="small" tone="danger">
        {errorText(refusal)}
      </Text>
    </View>
  );
}
