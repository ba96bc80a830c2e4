import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Page } from '../services/database/paging';
import type { Services } from '../services/services';
import { useServices } from './services-context';

export type ServiceFunction<Arguments extends unknown[], Result> = (
  services: Services,
  ...serviceArguments: Arguments
) => Promise<Result>;

/** `queryKey` must hold every value that `read` depends on. */
export function useServiceQuery<Data>(
  queryKey: QueryKey,
  read: (services: Services) => Promise<Data>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => read(services) });
}

/** Joins the loaded pages into one list, and keeps the previous list while a changed key loads. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  readPage: (services: Services, offset: number) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(services, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: joinPages,
    placeholderData: keepPreviousData,
  });
}

function joinPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Binds a writing service function. Every query refetches after the returned function settles. */
export function useServiceMutation<Arguments extends unknown[], Result>(
  write: ServiceFunction<Arguments, Result>,
): (...writeArguments: Arguments) => Promise<Result> {
  const services = useServices();
  const { mutateAsync } = useMutation({
    mutationFn: (writeArguments: Arguments) => write(services, ...writeArguments),
  });
  return useCallback((...writeArguments: Arguments) => mutateAsync(writeArguments), [mutateAsync]);
}
