import { skuKey } from '@point-sale/core/catalog/search';
import {
  findByCode,
  listProducts,
  readProduct,
  type ProductView,
} from '@point-sale/till/catalog/product-queries';
import { findByVendorCode } from '@point-sale/till/purchasing/listing-queries';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProductCreation } from '@/components/products/created-product';
import { ScanButton } from '@/components/scanner/ScanButton';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SearchInput } from '@/components/ui/SearchInput';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { notify, notifyError } from '@/stores/feedback';

const MOST_SHOWN = 4;
const MOST_READ = 30;

export type FoundBy = 'scan' | 'tap';

interface ProductFinderProps {
  text: string;
  onText: (text: string) => void;
  /** Called once for each scan or tap, and for a product that was created from here. */
  onProduct: (product: ProductView, foundBy: FoundBy) => Promise<void>;
  /** Whose codes can be entered as the shop's own can. Null is any vendor's. */
  vendorId: string | null;
  /** Leaves a product out of the matches. It can still be scanned. */
  isListed?: (productId: string) => boolean;
}

type MatchesProps = Pick<ProductFinderProps, 'text' | 'onProduct' | 'isListed'> & { onCreate: () => void };

function Matches({ text, onProduct, isListed, onCreate }: MatchesProps) {
  const { t } = useTranslation();
  const { quantity } = useShop().formats;
  const { data: found } = useTillQuery(listProducts, { text, limit: MOST_READ });
  if (found?.length === 0) {
    return (
      <View className="flex-row items-center gap-3 pt-3">
        <Text variant="small" tone="subtle" className="flex-1">
          {t('No product matches. Try another name, SKU or barcode.')}
        </Text>
        <Button variant="outline" label={t('New product')} onPress={onCreate} />
      </View>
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
        onPress={() => onProduct(product, 'tap')}
      />
    ));
}

/** Finds a product by search, by camera, or by a scanner that types. */
export function ProductFinder({ text, onText, onProduct, vendorId, isListed }: ProductFinderProps) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const create = useProductCreation((id, { barcode }) =>
    take(
      readProduct(operator, id).then(async (product) =>
        product ? onProduct(product, barcode ? 'scan' : 'tap') : undefined,
      ),
    ),
  );

  async function lookUp(code: string, closeScanner?: () => void) {
    const own = await findByCode(operator, code);
    // The shop's SKU can be a vendor's code for something else, and then the user chooses.
    const isBarcode = own && skuKey(own.sku) !== skuKey(code);
    const theirs = isBarcode ? [] : await findByVendorCode(operator, code, vendorId);
    const [product, another] = own ? [own, ...theirs.filter(({ id }) => id !== own.id)] : theirs;
    if (product && !another) return onProduct(product, 'scan');
    if (another) closeScanner?.();
    if (another ?? (!closeScanner && (await listProducts(operator, { text: code, limit: 1 })).length > 0))
      return onText(code);
    function addProduct() {
      closeScanner?.();
      create({ barcode: code });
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
        <Matches
          text={text}
          isListed={isListed}
          onProduct={(product) => take(onProduct(product, 'tap'))}
          onCreate={() => create(/^\d+$/.test(text.trim()) ? { barcode: text.trim() } : {})}
        />
      )}
    </View>
  );
}
