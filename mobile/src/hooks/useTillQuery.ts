import type { Operator } from '@point-sale/till/operations/operator';
import type { Topic } from '@point-sale/till/syncing/status';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useShop } from './useShop';

/** A query says what it depends on, as in `listSales.reads = topics('sales')`. */
interface Reading {
  reads: readonly Topic[];
}

const queryIds = new Map<unknown, number>();

function idOf(query: unknown): number {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return queryIds.get(query) ?? 0;
}

/**
 * Reads through one of the till's queries, and again whenever what it reads changes while the screen is in front.
 * `query` must be a module-level function; `args` must be JSON.
 */
export function useTillQuery<Args extends unknown[], Result>(
  query: ((operator: Operator, ...args: Args) => Promise<Result>) & Reading,
  ...args: Args
) {
  const { operator, day } = useShop();
  return useQuery({
    queryKey: [idOf(query), operator.userId, operator.storeId, day, args],
    queryFn: () => query(operator, ...args),
    meta: { reads: query.reads },
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}

const PAGE = 40;

/** For a list that grows as it scrolls. It starts again from one page when the filter changes. */
export function usePagedQuery<Filter extends { limit?: number }, Row>(
  query: ((operator: Operator, filter: Filter) => Promise<Row[]>) & Reading,
  filter: NoInfer<Filter>,
) {
  const key = JSON.stringify(filter);
  const [grown, setGrown] = useState({ key, limit: PAGE });
  const limit = grown.key === key ? grown.limit : PAGE;
  const result = useTillQuery(query, { ...filter, limit });
  // Under another screen a list has no height, and would think that its end is always in view.
  const inFront = useIsFocused();
  const loadMore = () => inFront && result.data?.length === limit && setGrown({ key, limit: limit * 2 });
  const { data, error, refetch, isPlaceholderData } = result;
  return { data, error, refetch, isPlaceholderData, loadMore };
}
