import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useDeferredValue, useState } from "react";
import { EmptyState, Loaded, Screen, SearchBox, Section } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import type { Course } from "@/shared/learn/endpoints";
import { buildSearchIndex, searchCourse, type SearchIndex } from "@/shared/learn/search";
import { LessonList } from "./lesson-list";
import { courseQuery } from "./queries";
import { TermCard } from "./term-card";
import { useText } from "./text";

const MAX_LESSON_RESULTS = 8;
const MAX_TERM_RESULTS = 12;

interface IndexedCourse {
  course: Course;
  index: SearchIndex;
}

function indexCourse(course: Course): IndexedCourse {
  return { course, index: buildSearchIndex(course.lessons, course.terms) };
}

function SearchResults({ course, index, query }: IndexedCourse & { query: string }): ReactNode {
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
          {terms.slice(0, MAX_TERM_RESULTS).map((term) => (
            <TermCard key={term.id} term={term} course={course} />
          ))}
        </Section>
      )}
    </>
  );
}

export function SearchScreen(): ReactNode {
  const t = useText();
  const commonText = useCommonText();
  const indexQuery = useQuery({ ...courseQuery, select: indexCourse });
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen title={commonText("search")} refreshable={false}>
      <SearchBox autoFocus value={query} onChange={setQuery} label={t("search.label")} />
      <Loaded query={indexQuery}>
        {(indexedCourse) => <SearchResults {...indexedCourse} query={deferredQuery} />}
      </Loaded>
    </Screen>
  );
}
