import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { apiQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/cache";
import { type Contract, contractEndpoints, retrievalEndpoints } from "@/shared/contracts";
import { isBeingRead } from "@/shared/contracts/contract";
import type { ContractFile, PageImage } from "@/shared/contracts/endpoints";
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

/** The key holds `fileNames` and `pageCount`, so that the list is loaded again as reading adds pages. */
export function useContractFiles({ id, fileNames, pageCount }: Contract): UseQueryResult<List<ContractFile>> {
  const { queryKey, queryFn } = apiQuery(contractEndpoints.listFiles, { params: { id } });
  return useQuery({
    queryKey: [...queryKey, fileNames, pageCount],
    queryFn,
    gcTime: 60_000,
    meta: { offline: false },
  });
}

/** Removing a file renumbers the pages, so an image cached under a page number may show another page. */
export function dropPageImages(contractId: string): void {
  queryClient.removeQueries({ queryKey: [contractEndpoints.getPage.path, { params: { id: contractId } }] });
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
  // OCR straightens a page and removing a file renumbers the rest, so either loads the image again.
  return useQuery({
    queryKey: [...queryKey, isBeingRead(contract), contract.fileNames],
    queryFn,
    staleTime: Infinity,
    gcTime: 60_000,
    meta: { offline: false, content: true },
  });
}
