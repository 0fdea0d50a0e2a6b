import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useDeferredValue, useState } from "react";
import { FlatList, View } from "react-native";
import { EmptyState, LoadedScreen, Screen, SearchBox } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import type { Course } from "@/shared/learn/endpoints";
import { buildSearchIndex, searchCourse } from "@/shared/learn/search";
import { courseQuery } from "./queries";
import { TermCard } from "./term-card";
import { useText } from "./text";

/** About one screen. A batch renders synchronously, so a larger one delays the next keystroke. */
const TERMS_PER_BATCH = 4;

function TermList({ course, query }: { course: Course; query: string }): ReactNode {
  const t = useText();
  const commonText = useCommonText();
  const index = buildSearchIndex([], course.terms);
  return (
    <FlatList
      data={query.trim() ? searchCourse(index, query).terms : course.terms}
      initialNumToRender={TERMS_PER_BATCH}
      maxToRenderPerBatch={TERMS_PER_BATCH}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow gap-2 px-4 pb-6"
      renderItem={({ item: term }) => <TermCard term={term} course={course} />}
      ListEmptyComponent={
        <EmptyState icon="search-off" title={commonText("nothingFound")} text={t("search.noResultsText")} />
      }
    />
  );
}

function Glossary({ course }: { course: Course }): ReactNode {
  const t = useText();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen title={t("glossary.title")} scrolls={false}>
      <View className="px-4 pb-3">
        <SearchBox
          value={query}
          onChange={setQuery}
          label={t("glossary.search", { termCount: course.terms.length })}
        />
      </View>
      <TermList course={course} query={deferredQuery} />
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
