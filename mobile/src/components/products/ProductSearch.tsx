import { findByCode, type ProductView } from '@point-sale/till/catalog/product-queries';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScanButton } from '@/components/scanner/ScanButton';
import { SearchInput } from '@/components/ui/SearchInput';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';

interface ProductSearchProps {
  text: string;
  onChangeText: (text: string) => void;
  /** A code that was scanned or entered named this product. */
  onFound: (product: ProductView) => void;
}

export function ProductSearch({ text, onChangeText, onFound }: ProductSearchProps) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const lookUp = useAction(async (code: string) => {
    const product = await findByCode(operator, code);
    onChangeText(product ? '' : code);
    if (product) onFound(product);
  });
  return (
    <View className="flex-row gap-2">
      <SearchInput
        className="flex-1"
        label={t('Name, SKU or barcode')}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={({ nativeEvent }) => lookUp.run(nativeEvent.text)}
      />
      <ScanButton
        onCode={(code, close) => {
          close();
          void lookUp.run(code);
        }}
      />
    </View>
  );
}
