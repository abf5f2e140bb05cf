import type { Operator } from '@point-sale/till/operations/operator';
import type { Topic } from '@point-sale/till/syncing/status';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { queryClient } from '@/lib/query-client';
import { useShop, type Shop } from './useShop';

/** A query says what it depends on, as in `listSales.reads = topics('sales')`. */
interface Reading {
  reads: readonly Topic[];
}

const queryIds = new Map<unknown, number>();

function idOf(query: unknown): number {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return queryIds.get(query) ?? 0;
}

type TillQuery<Args extends unknown[], Result> = ((operator: Operator, ...args: Args) => Promise<Result>) &
  Reading;

const optionsFor = <Args extends unknown[], Result>(
  { operator, day }: Shop,
  query: TillQuery<Args, Result>,
  args: Args,
) => ({
  queryKey: [idOf(query), operator.userId, operator.storeId, day, args],
  queryFn: () => query(operator, ...args),
  meta: { reads: query.reads },
});

interface QueryOptions<Result> {
  /** The first answer, if the operation that led to this screen has given it. */
  initialData?: Result;
  enabled?: boolean;
}

export function useTillQueryWith<Args extends unknown[], Result>(
  { initialData, enabled = true }: QueryOptions<NoInfer<Result>>,
  query: TillQuery<Args, Result>,
  ...args: Args
) {
  return useQuery<Result>({
    ...optionsFor(useShop(), query, args),
    initialData,
    placeholderData: keepPreviousData,
    enabled: useIsFocused() && enabled,
  });
}

/**
 * Reads through one of the till's queries, and again whenever what it reads changes while the screen is in front.
 * `query` must be a module-level function; `args` must be JSON.
 */
export const useTillQuery = <Args extends unknown[], Result>(query: TillQuery<Args, Result>, ...args: Args) =>
  useTillQueryWith({}, query, ...args);

const KEPT_FOR_NEXT_SCREEN = 1000;

/** Reads what the next screen will ask for, so that it is drawn once and whole. A failure is left for it to show. */
export const readAhead = <Args extends unknown[], Result>(
  shop: Shop,
  query: TillQuery<Args, Result>,
  ...args: Args
) =>
  queryClient.prefetchQuery({ ...optionsFor(shop, query, args), staleTime: 0, gcTime: KEPT_FOR_NEXT_SCREEN });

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
