import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  IconTile,
  Loaded,
  Screen,
  SearchBox,
  ShowMore,
  Text,
} from "@/components/ui";
import { ProfileButton } from "@/features/accounts";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { usePages } from "@/hooks/use-pages";
import { apiQuery } from "@/lib/api/queries";
import { classes } from "@/lib/classes";
import { queueEndpoints, type QueueFilter } from "@/shared/queue/endpoints";
import { QueueFilters } from "./queue-filters";
import { useText } from "./text";
import { WorkBadges } from "./work-badges";
import type { WorkKinds } from "./work-kind";

const POLL_INTERVAL_MS = 10_000;
const SEARCH_DELAY_MS = 250;

function HeaderActions(): ReactNode {
  const t = useText();
  return (
    <>
      <IconButton
        icon="home"
        label={t("leave")}
        className="border border-border"
        onPress={() => router.dismissTo("/onboarding")}
      />
      <ProfileButton />
    </>
  );
}

function EmptyQueue({ filter: { view, kind, search } }: { filter: QueueFilter }): ReactNode {
  const t = useText();
  if (search || kind) return <EmptyState icon="search" title={t("noMatch.title")} text={t("noMatch.text")} />;
  return (
    <EmptyState
      icon="done-all"
      tone="success"
      title={t(`empty.${view}.title`)}
      text={t(`empty.${view}.text`)}
    />
  );
}

interface QueueListProps {
  kinds: WorkKinds;
  selectedId?: string;
  onSelect: (id: string) => void;
}

export function QueueList({ kinds, selectedId, onSelect }: QueueListProps): ReactNode {
  const t = useText();
  const [input, setInput] = useState<QueueFilter>({ view: "active", search: "" });
  const search = useDebouncedValue(input.search.trim(), SEARCH_DELAY_MS);
  const filter = { ...input, search };
  const refetchInterval = useIsFocused() && POLL_INTERVAL_MS;
  const itemsQuery = usePages((cursor) => apiQuery(queueEndpoints.list, { query: { ...filter, cursor } }), {
    refetchInterval,
  });
  const countsQuery = useQuery({
    ...apiQuery(queueEndpoints.count, { query: { search } }),
    placeholderData: keepPreviousData,
    refetchInterval,
  });

  function updateInput(changes: Partial<QueueFilter>): void {
    setInput({ ...input, ...changes });
  }

  return (
    <Screen
      kind="root"
      title={t("title")}
      actions={<HeaderActions />}
      footer={
        <Button
          variant="soft"
          icon="account-balance"
          label={t("operations")}
          onPress={() => router.push("/staff/operations")}
        />
      }
    >
      <SearchBox
        label={t("search")}
        value={input.search}
        onChange={(text) => updateInput({ search: text })}
      />
      <QueueFilters kinds={kinds} counts={countsQuery.data?.items} filter={filter} onChange={updateInput} />
      <Loaded query={itemsQuery}>
        {({ items }) => (
          <View className="grow gap-2">
            {items.length === 0 && <EmptyQueue filter={filter} />}
            {items.map((item) => (
              <Card
                key={item.id}
                onPress={() => onSelect(item.id)}
                className={classes("gap-2.5 p-3", item.id === selectedId && "border-primary bg-background")}
              >
                <View className="flex-row items-center gap-3">
                  <IconTile name={kinds[item.kind]?.icon ?? "assignment"} />
                  <View className="flex-1">
                    <Text strong>{item.clientName ?? item.title}</Text>
                    {item.clientName && (
                      <Text variant="detail" color="muted">
                        {item.title}
                      </Text>
                    )}
                  </View>
                </View>
                <WorkBadges item={item} />
              </Card>
            ))}
            <ShowMore query={itemsQuery} />
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
