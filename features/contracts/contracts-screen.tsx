import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Button, Chips, EmptyState, ListCard, NotLoaded, Screen, SearchBox, Text } from "@/components/ui";
import { PagedItems } from "@/components/ui/paged-items";
import { policiesQuery, PolicyRow } from "@/features/insurance";
import { mortgageCasesQuery } from "@/features/mortgage";
import { useToday } from "@/hooks/use-connection";
import { useCommonText, useLanguage } from "@/hooks/use-language";
import type { Contract } from "@/shared/contracts";
import { CONTRACT_TYPES, getContractTitle, TYPE_NAMES } from "@/shared/contracts/details";
import { buildOverview, type OverviewEntry } from "@/shared/contracts/overview";
import { containsAllWords, type Language } from "@/shared/core/language";
import { CATEGORIES, type Policy } from "@/shared/insurance";
import { ContractRow } from "./contract-row";
import { MortgageRow } from "./mortgage-row";
import { NextDeadline, TotalHero } from "./overview-summary";
import { useContracts } from "./queries";
import { PendingRequests } from "./request-parts";
import { useText } from "./text";

const ALL_KINDS = "all";

function getKind({ category, type }: OverviewEntry): string {
  return category ?? type;
}

function matchesSearch(entry: OverviewEntry, search: string, language: Language): boolean {
  const { provider, contractNumber, policy, contract } = entry;
  const texts = [
    getContractTitle(entry)[language],
    provider,
    contractNumber,
    policy?.summary?.[language],
    contract?.fileNames,
  ];
  return containsAllWords(texts.join(" "), search);
}

function EntryRow({ entry }: { entry: OverviewEntry }): ReactNode {
  if (entry.contract) return <ContractRow contract={entry.contract} />;
  return entry.policy ? <PolicyRow policy={entry.policy} /> : <MortgageRow entry={entry} />;
}

function EntryList({ entries }: { entries: OverviewEntry[] }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const language = useLanguage();
  const [search, setSearch] = useState("");
  const [selectedKind, setSelectedKind] = useState(ALL_KINDS);

  const kindOptions = [
    ...CATEGORIES.map((value) => ({ value, label: t(`list.categories.${value}`) })),
    ...CONTRACT_TYPES.map((value) => ({ value, label: TYPE_NAMES[value][language] })),
  ].filter(({ value }) => entries.some((entry) => getKind(entry) === value));
  // The selected kind disappears when its last contract is deleted.
  const kind = kindOptions.some(({ value }) => value === selectedKind) ? selectedKind : ALL_KINDS;
  const matches = entries.filter(
    (entry) => (kind === ALL_KINDS || getKind(entry) === kind) && matchesSearch(entry, search, language),
  );

  return (
    <>
      <SearchBox label={t("list.search")} value={search} onChange={setSearch} />
      {kindOptions.length > 1 && (
        <Chips
          options={[{ value: ALL_KINDS, label: t("list.all") }, ...kindOptions]}
          value={kind}
          onChange={setSelectedKind}
        />
      )}
      {matches.length === 0 ? (
        <Text color="muted" className="py-6 text-center">
          {common("nothingFound")}
        </Text>
      ) : (
        <PagedItems items={matches}>
          {(visibleEntries) => (
            <ListCard>
              {visibleEntries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </ListCard>
          )}
        </PagedItems>
      )}
    </>
  );
}

function Overview({ contracts, policies }: { contracts: Contract[]; policies: Policy[] }): ReactNode {
  const t = useText();
  const mortgageCases = useQuery(mortgageCasesQuery).data?.items;
  const entries = buildOverview(contracts, policies, mortgageCases ?? [], useToday());
  if (entries.length === 0)
    return (
      <>
        <PendingRequests />
        <EmptyState icon="description" title={t("list.emptyTitle")} text={t("list.emptyText")} />
      </>
    );
  return (
    <>
      <TotalHero entries={entries} />
      <NextDeadline entries={entries} />
      <PendingRequests />
      <EntryList entries={entries} />
    </>
  );
}

export function ContractsScreen(): ReactNode {
  const t = useText();
  const contracts = useContracts();
  const policies = useQuery(policiesQuery);
  return (
    <Screen
      kind="tab"
      title={t("title")}
      footer={
        <Button
          needsNetwork
          icon="add"
          label={t("add.title")}
          onPress={() => router.push("/contracts/add")}
        />
      }
    >
      {contracts.data && policies.data ? (
        <Overview contracts={contracts.data.items} policies={policies.data.items} />
      ) : (
        <NotLoaded query={contracts.data ? policies : contracts} />
      )}
    </Screen>
  );
}
