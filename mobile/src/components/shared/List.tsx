import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Loaded, type QueryState } from './Loaded';

interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'numColumns' | 'contentContainerStyle' | 'extraData'
> {
  query: QueryState<readonly Item[]> & { loadMore?: () => void };
  renderRow: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Scrolls away with the rows. */
  header?: ReactElement;
}

const keyOf = ({ id }: { id: string }) => id;
const stayAtTop = { disabled: true };

/** A long list that fills its parent. Rows are recycled, so they must hold no state of their own. */
export function List<Item extends { id: string }>({
  query,
  renderRow,
  empty,
  header,
  ...props
}: ListProps<Item>) {
  return (
    <View className="flex-1">
      <Loaded query={query}>
        {(items) =>
          items.length === 0 ? (
            <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
              {header}
              {empty}
            </ScrollView>
          ) : (
            <FlashList
              data={items}
              keyExtractor={keyOf}
              renderItem={({ item }) => renderRow(item)}
              ListHeaderComponent={header}
              onEndReached={query.loadMore}
              maintainVisibleContentPosition={stayAtTop}
              keyboardShouldPersistTaps="handled"
              {...props}
            />
          )
        }
      </Loaded>
    </View>
  );
}
