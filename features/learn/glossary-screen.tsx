import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { FlatList, View } from "react-native";
import { Card, EmptyState, LoadedScreen, Screen, SearchBox, Text } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import type { Term } from "@/shared/learn/lesson";
import { buildSearchIndex, searchCourse } from "@/shared/learn/search";
import { courseQuery } from "./queries";
import { useText } from "./text";

function Glossary({ terms }: { terms: Term[] }): ReactNode {
  const t = useText();
  const commonText = useCommonText();
  const [query, setQuery] = useState("");
  const index = buildSearchIndex([], terms);
  const visibleTerms = query.trim() ? searchCourse(index, query).terms : terms;
  return (
    <Screen title={t("glossary.title")} scrolls={false}>
      <View className="px-4 pb-3">
        <SearchBox
          value={query}
          onChange={setQuery}
          label={t("glossary.search", { termCount: terms.length })}
        />
      </View>
      <FlatList
        data={visibleTerms}
        tabIndex={0}
        keyboardDismissMode="on-drag"
        contentContainerClassName="grow gap-2 px-4 pb-6"
        renderItem={({ item: term }) => (
          <Card className="gap-1">
            <Text strong color="primary" role="heading">
              {term.name}
            </Text>
            <Text variant="detail">{term.definition}</Text>
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState icon="search-off" title={commonText("nothingFound")} text={t("search.noResultsText")} />
        }
      />
    </Screen>
  );
}

export function GlossaryScreen(): ReactNode {
  const t = useText();
  const query = useQuery(courseQuery);
  return (
    <LoadedScreen title={t("glossary.title")} query={query}>
      {({ terms }) => <Glossary terms={terms} />}
    </LoadedScreen>
  );
}
