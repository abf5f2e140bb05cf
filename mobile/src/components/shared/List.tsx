import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStableHandler } from '@/hooks/useStableHandler';
import { Loaded, type QueryState } from './Loaded';

interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'numColumns' | 'contentContainerStyle' | 'extraData' | 'drawDistance' | 'onScroll'
> {
  query: QueryState<readonly Item[]> & { loadMore?: () => void };
  renderRow: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Scrolls away with the rows. */
  header?: ReactElement;
}

const keyOf = ({ id }: { id: string }) => id;
const stayAtTop = { disabled: true };

// FlashList measures itself each time that it is drawn.
const SteadyList = memo(FlashList) as typeof FlashList;

/**
 * A long list that fills its parent. Rows are recycled, so they must hold no state of their own.
 * With a memoized `renderRow`, only the rows that have changed are drawn again.
 */
export function List<Item extends { id: string }>({
  query,
  renderRow,
  empty,
  header,
  ...props
}: ListProps<Item>) {
  const renderItem = useCallback(({ item }: { item: Item }) => renderRow(item), [renderRow]);
  const loadMore = useStableHandler(() => query.loadMore?.());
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
            <SteadyList
              data={items}
              keyExtractor={keyOf}
              renderItem={renderItem}
              ListHeaderComponent={header}
              onEndReached={query.loadMore && loadMore}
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
