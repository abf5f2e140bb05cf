import { listCategoryViews, moveCategory } from '@point-sale/till/catalog/categories';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CategorySheet } from '@/components/categories/CategorySheet';
import { DraggableRows } from '@/components/categories/DraggableRows';
import { TwinCategories } from '@/components/categories/TwinCategories';
import { EmptyState } from '@/components/shared/EmptyState';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { useRateText } from '@/components/taxes/useRateText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function Categories() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const text = useRateText();
  const query = useTillQuery(listCategoryViews);
  const [editing, setEditing] = useState<{ id?: string } | null>(null);
  const { run: move } = useAction((id: string, places: number) => moveCategory(operator, id, places));

  return (
    // The only screen with gestures, so the app starts without their library.
    <GestureHandlerRootView>
      <Screen
        title={t('Categories')}
        back="/menu"
        width="list"
        actions={<Button icon="plus" label={t('Add category')} onPress={() => setEditing({})} />}
      >
        <TwinCategories />
        <Loaded query={query}>
          {(categories) =>
            categories.length === 0 ? (
              <EmptyState
                icon="grid"
                title={t('No categories')}
                message={t('Add one to group products at checkout, and to give them a tax rate together.')}
              />
            ) : (
              <View className="gap-2">
                <Text variant="small" tone="subtle">
                  {t('Checkout shows them in this order. Drag a handle to change it.')}
                </Text>
                <DraggableRows
                  items={categories}
                  onMove={move}
                  renderRow={({ id, name, rate, productCount }) => (
                    <Row
                      title={name}
                      subtitle={rate ? text.name(rate) : t('No tax')}
                      caption={text.reach(productCount)}
                      onPress={() => setEditing({ id })}
                    />
                  )}
                />
              </View>
            )
          }
        </Loaded>
        {editing && query.data && (
          <CategorySheet
            category={query.data.find(({ id }) => id === editing.id)}
            categories={query.data}
            onClose={() => setEditing(null)}
          />
        )}
      </Screen>
    </GestureHandlerRootView>
  );
}
