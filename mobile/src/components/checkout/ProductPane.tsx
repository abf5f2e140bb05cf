import { keepBarcodes } from '@point-sale/till/catalog/kept-barcodes';
import { memo, useEffect, useState, type RefObject } from 'react';
import { View } from 'react-native';
import { useCategoryChoices } from '@/components/categories/useCategoryChoices';
import { DrawerReminder } from '@/components/drawer/DrawerReminder';
import { switchTo } from '@/components/navigation/TabBar';
import { ScanButton } from '@/components/scanner/ScanButton';
import { IconButton } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { useStableHandler } from '@/hooks/useStableHandler';
import { useWording } from '@/hooks/useWording';
import { EntryField, type EntryHandle } from './EntryField';
import { HeldCarts, HeldMoney } from './HeldCarts';
import { inTurn } from './in-turn';
import { ProductGrid } from './ProductGrid';
import { useAddedProduct } from './useAddedProduct';
import { useScanning } from './useScanning';
import { useSearchText } from './useSearchText';

function Categories({ value, onChange }: { value: string | null; onChange: (id: string | null) => void }) {
  const { t } = useWording();
  const categories = useCategoryChoices(value, () => onChange(null));
  if (categories.length === 0) return null;
  const options = [
    { value: null, label: t('All') },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <ChipGroup scroll label={t('Category')} {...{ options, value, onChange }} />;
}

interface ControlsProps {
  entryField: RefObject<EntryHandle | null>;
  categoryId: string | null;
  onSearch: (entry: string) => void;
  onCategory: (id: string | null) => void;
  onCharge: () => void;
}

/** All that is above the grid. Of this, a key draws only the field again. */
const Controls = memo(function Controls({
  entryField,
  categoryId,
  onSearch,
  onCategory,
  onCharge,
}: ControlsProps) {
  const { t } = useWording();
  const { isFlat } = useLayout();
  const scan = useScanning();
  useAddedProduct();
  const { till, storeId } = useShop().operator;
  useEffect(() => keepBarcodes(till, storeId), [till, storeId]);

  function browse(id: string | null) {
    entryField.current?.clear();
    onCategory(id);
  }

  return (
    <>
      <View
        className={`flex-row items-center gap-2 border-b border-rule px-4 md:px-6 ${isFlat ? 'h-14' : 'h-16'}`}
      >
        <Text variant="heading" numberOfLines={1} className="flex-1">
          {t('Checkout')}
        </Text>
        <HeldCarts />
        <IconButton icon="file-text" label={t('Sales')} onPress={() => switchTo('/sales')} />
        <IconButton icon="menu" label={t('Menu')} onPress={() => switchTo('/menu')} />
      </View>
      <DrawerReminder />
      <HeldMoney />
      <View className={`px-4 pb-1.5 md:px-6 ${isFlat ? 'gap-2 pt-2' : 'gap-3 pt-4'}`}>
        <View className="flex-row items-center gap-2">
          <EntryField
            ref={entryField}
            label={t('Search or scan')}
            className="flex-1"
            onText={onSearch}
            onEntry={(entry, putBack) => scan(entry, { onSeveral: putBack })}
            onEmptyEnter={() => inTurn(onCharge)}
          />
          <ScanButton onCode={(code, close) => scan(code, { announce: true, onLeave: close })} />
        </View>
        <Categories value={categoryId} onChange={browse} />
      </View>
    </>
  );
});

export function ProductPane({ width, onCharge }: { width: number; onCharge: () => void }) {
  const { text, search, entryField } = useSearchText();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const selectEntry = useStableHandler(() => entryField.current?.select());
  return (
    <View className="flex-1">
      <Controls
        entryField={entryField}
        categoryId={text ? null : categoryId}
        onSearch={useStableHandler(search)}
        onCategory={setCategoryId}
        onCharge={onCharge}
      />
      <ProductGrid text={text} categoryId={categoryId} width={width} onPick={selectEntry} />
    </View>
  );
}
