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
  const { operator, can } = useShop();
  const lookUp = useAction(async (code: string) => {
    // An archived product opens too, so that it is restored and not made again.
    const product =
      (await findByCode(operator, code)) ??
      (can('manageCatalog') ? await findByCode(operator, code, true) : null);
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
