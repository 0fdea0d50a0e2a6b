import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { apiQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/cache";
import { type Contract, contractEndpoints, retrievalEndpoints } from "@/shared/contracts";
import { isBeingRead } from "@/shared/contracts/contract";
import type { PageImage } from "@/shared/contracts/endpoints";
import type { List } from "@/shared/core/endpoint";

const READING_POLL_MS = 1500;
const REVIEW_POLL_MS = 15_000;

const contractsQuery = apiQuery(contractEndpoints.list);
export const requestsQuery = apiQuery(retrievalEndpoints.list);
export const insurersQuery = { ...apiQuery(retrievalEndpoints.listInsurers), meta: { content: true } };

function getPollInterval(contracts: Contract[]): number | false {
  if (contracts.some(isBeingRead)) return READING_POLL_MS;
  return contracts.some(({ inspectorStatus }) => inspectorStatus === "review") && REVIEW_POLL_MS;
}

export function useContracts(): UseQueryResult<List<Contract>> {
  const isFocused = useIsFocused();
  return useQuery({
    ...contractsQuery,
    refetchInterval: ({ state }) => isFocused && getPollInterval(state.data?.items ?? []),
  });
}

/** Starts from the cached list, so that a contract opens at once and also offline. */
export function useContract(id: string): UseQueryResult<Contract> {
  const isFocused = useIsFocused();
  return useQuery({
    ...apiQuery(contractEndpoints.get, { params: { id } }),
    initialData: () =>
      queryClient.getQueryData(contractsQuery.queryKey)?.items.find((contract) => contract.id === id),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) => isFocused && getPollInterval(data ? [data] : []),
  });
}

export function cacheContract(contract: Contract): void {
  queryClient.setQueryData(
    apiQuery(contractEndpoints.get, { params: { id: contract.id } }).queryKey,
    contract,
  );
}

/** Page images are large, so they are not persisted and leave memory soon after use. */
export function usePageImage(
  contract: Contract,
  page: number,
  size: "preview" | "thumbnail",
): UseQueryResult<PageImage> {
  const { queryKey, queryFn } = apiQuery(contractEndpoints.getPage, {
    params: { id: contract.id, page },
    query: { size },
  });
  // OCR straightens a page, so its image is loaded again when reading ends.
  return useQuery({
    queryKey: [...queryKey, isBeingRead(contract)],
    queryFn,
    staleTime: Infinity,
    gcTime: 60_000,
    meta: { offline: false, content: true },
  });
}
