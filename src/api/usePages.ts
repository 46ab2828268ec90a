import type { Page } from '@contract/envelope';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { api } from './client';
import type { RequestFailure } from './failure';

export interface PagesOptions {
  queryKey: QueryKey;
  path: string;
  params?: object;
  persist?: boolean;
  enabled?: boolean;
}

export type PagesQuery<Row> = UseInfiniteQueryResult<Row[]>;

const allRows = <Row>({ pages }: InfiniteData<Page<Row>>): Row[] => pages.flatMap((page) => page.data);

export function pagesQuery<Row>({
  queryKey,
  path,
  params,
  persist,
  enabled,
}: PagesOptions): UseInfiniteQueryOptions<Page<Row>, RequestFailure, Row[], QueryKey, string | null> {
  return {
    queryKey: params ? [...queryKey, params] : queryKey,
    queryFn: ({ pageParam }) => api.page<Row>(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: allRows<Row>,
    meta: { persist },
    enabled,
  };
}

/** A cursor-paged list, whose `data` is every row fetched so far. `params` are added to the key. */
export function usePages<Row>(options: PagesOptions): PagesQuery<Row> {
  return useInfiniteQuery(pagesQuery<Row>(options));
}
