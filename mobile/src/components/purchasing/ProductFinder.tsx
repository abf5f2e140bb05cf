import { findByCode, listProducts, type ProductView } from '@point-sale/till/catalog/product-queries';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScanButton } from '@/components/scanner/ScanButton';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SearchInput } from '@/components/ui/SearchInput';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { notify, notifyError } from '@/stores/feedback';

const MOST_SHOWN = 4;
const MOST_READ = 30;

interface ProductFinderProps {
  text: string;
  onText: (text: string) => void;
  /** Called once for each scan or tap. */
  onProduct: (product: ProductView) => Promise<void>;
  /** Leaves a product out of the matches. It can still be scanned. */
  isListed?: (productId: string) => boolean;
}

function Matches({ text, onProduct, isListed }: Omit<ProductFinderProps, 'onText'>) {
  const { t } = useTranslation();
  const { quantity } = useShop().formats;
  const { data: found } = useTillQuery(listProducts, { text, limit: MOST_READ });
  if (found?.length === 0) {
    return (
      <Text variant="small" tone="subtle" className="pt-3">
        {t('No product matches. Try another name, SKU or barcode.')}
      </Text>
    );
  }
  return found
    ?.filter(({ id }) => !isListed?.(id))
    .slice(0, MOST_SHOWN)
    .map((product) => (
      <Row
        key={product.id}
        leading={<Icon name="plus" />}
        title={product.name}
        subtitle={`${product.sku} · ${t('{{stock}} in stock', { stock: quantity(product.stockQty) })}`}
        onPress={() => onProduct(product)}
      />
    ));
}

/** Finds a product by search, by camera, or by a scanner that types. */
export function ProductFinder({ text, onText, onProduct, isListed }: ProductFinderProps) {
  const { t } = useTranslation();
  const { operator } = useShop();

  async function lookUp(code: string, closeScanner?: () => void) {
    const product = await findByCode(operator, code);
    if (product) return onProduct(product);
    if (!closeScanner && (await listProducts(operator, { text: code, limit: 1 })).length > 0)
      return onText(code);
    function addProduct() {
      closeScanner?.();
      router.push({ pathname: '/products/create', params: { barcode: code } });
    }
    notify(t('Not found — add product?'), { label: t('Add product'), onPress: addProduct });
  }
  // The field is cleared at once, so that quick scans do not run together.
  function take(step: Promise<void>) {
    onText('');
    return step.catch(notifyError);
  }

  return (
    <View>
      <View className="flex-row gap-2">
        <SearchInput
          label={t('Search or scan a product')}
          value={text}
          onChangeText={onText}
          onSubmitEditing={({ nativeEvent }) =>
            nativeEvent.text.trim() && take(lookUp(nativeEvent.text.trim()))
          }
          className="flex-1"
        />
        <ScanButton onCode={(code, close) => take(lookUp(code, close))} />
      </View>
      {text.trim() !== '' && (
        <Matches text={text} isListed={isListed} onProduct={(product) => take(onProduct(product))} />
      )}
    </View>
  );
}
