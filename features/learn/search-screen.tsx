import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useDeferredValue, useState } from "react";
import { EmptyState, ListCard, Loaded, Row, Screen, SearchBox, Section } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import type { Course } from "@/shared/learn/endpoints";
import { buildSearchIndex, searchCourse, type SearchIndex } from "@/shared/learn/search";
import { LessonList } from "./lesson-list";
import { courseQuery } from "./queries";
import { useText } from "./text";

const MAX_LESSON_RESULTS = 8;
const MAX_TERM_RESULTS = 12;

function selectSearchIndex({ lessons, terms }: Course): SearchIndex {
  return buildSearchIndex(lessons, terms);
}

function SearchResults({ index, query }: { index: SearchIndex; query: string }): ReactNode {
  const t = useText();
  const commonText = useCommonText();
  if (!query.trim())
    return <EmptyState icon="search" title={t("search.introTitle")} text={t("search.introText")} />;
  const { lessons, terms } = searchCourse(index, query);
  if (lessons.length === 0 && terms.length === 0) {
    return (
      <EmptyState icon="search-off" title={commonText("nothingFound")} text={t("search.noResultsText")} />
    );
  }
  return (
    <>
      {lessons.length > 0 && (
        <Section title={t("search.lessons")}>
          <LessonList lessons={lessons.slice(0, MAX_LESSON_RESULTS)} />
        </Section>
      )}
      {terms.length > 0 && (
        <Section title={t("search.terms")}>
          <ListCard>
            {terms.slice(0, MAX_TERM_RESULTS).map(({ id, name, definition }) => (
              <Row key={id} title={name} detail={definition} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

export function SearchScreen(): ReactNode {
  const t = useText();
  const commonText = useCommonText();
  const indexQuery = useQuery({ ...courseQuery, select: selectSearchIndex });
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen title={commonText("search")} refreshable={false}>
      <SearchBox autoFocus value={query} onChange={setQuery} label={t("search.label")} />
      <Loaded query={indexQuery}>{(index) => <SearchResults index={index} query={deferredQuery} />}</Loaded>
    </Screen>
  );
}
