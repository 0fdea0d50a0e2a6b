import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ApiQuery } from "@/lib/api/queries";
import type { List } from "@/shared/core/endpoint";

/** A paged list, as its first page with the items of all that are loaded. */
export function usePages<Page extends List<unknown>>(
  queryFor: (cursor: string | undefined) => ApiQuery<Page>,
  options: { refetchInterval?: number | false; enabled?: boolean } = {},
): UseInfiniteQueryResult<Page> {
  const first = queryFor(undefined);
  return useInfiniteQuery({
    ...first,
    ...options,
    queryKey: [...first.queryKey, "pages"],
    queryFn: ({ pageParam }) => queryFor(pageParam || undefined).queryFn(),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) }) as Page,
  });
}
