import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { FlatList, View } from "react-native";
import { EmptyState, LoadedScreen, Screen, SearchBox } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import type { Course } from "@/shared/learn/endpoints";
import { buildSearchIndex, searchCourse } from "@/shared/learn/search";
import { courseQuery } from "./queries";
import { TermCard } from "./term-card";
import { useText } from "./text";

function Glossary({ course }: { course: Course }): ReactNode {
  const t = useText();
  const commonText = useCommonText();
  const [query, setQuery] = useState("");
  const { terms } = course;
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
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="grow gap-2 px-4 pb-6"
        renderItem={({ item: term }) => <TermCard term={term} course={course} />}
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
      {(course) => <Glossary course={course} />}
    </LoadedScreen>
  );
}
