import { listVendorProducts, readProductPurchases } from '@point-sale/till/purchasing/listing-queries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProductFinder } from '@/components/purchasing/ProductFinder';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { usePagedQuery, useTillQuery } from '@/hooks/useTillQuery';
import { ListingRow } from './ListingRow';
import { ListingSheet } from './ListingSheet';

interface Opened {
  productId: string;
  title: string;
}

/** A product that was scanned may be the vendor's without being among the rows that are loaded. */
function OpenedListing(props: Opened & { vendorId: string; onClose: () => void }) {
  const { data } = useTillQuery(readProductPurchases, props.productId);
  return (
    data && (
      <ListingSheet {...props} terms={data.vendors.find(({ vendorId }) => vendorId === props.vendorId)} />
    )
  );
}

/** What a vendor sells. A search narrows the list, and offers the shop's other products to add. */
export function VendorProducts({ vendorId }: { vendorId: string }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [opened, setOpened] = useState<Opened | null>(null);
  const listed = usePagedQuery(listVendorProducts, { vendorId, text });
  return (
    <>
      <View className="border-b border-rule px-4 py-3 md:px-6">
        <ProductFinder
          {...{ text, vendorId }}
          onText={setText}
          onProduct={async ({ id, name }) => setOpened({ productId: id, title: name })}
          isListed={(id) => !!listed.data?.some(({ productId }) => productId === id)}
        />
      </View>
      <List
        query={listed}
        renderRow={({ name, ...terms }) => (
          <View className="px-4 md:px-6">
            <ListingRow
              title={name}
              terms={terms}
              onPress={() => setOpened({ productId: terms.productId, title: name })}
            />
          </View>
        )}
        empty={
          <EmptyState
            icon="list"
            title={text ? t('None of theirs match') : t('No products yet')}
            message={t(
              'Import their price list, or search for a product to add it. Deliveries add theirs too.',
            )}
          />
        }
      />
      {opened && (
        <OpenedListing
          key={opened.productId}
          {...opened}
          vendorId={vendorId}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
