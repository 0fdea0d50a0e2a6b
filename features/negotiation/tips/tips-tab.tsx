import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useDeferredValue, useState } from "react";
import { Chips, EmptyState, NotLoaded, SearchBox } from "@/components/ui";
import { useMarks } from "@/features/negotiation/marks";
import { getTipsQuery } from "@/features/negotiation/queries";
import { useText } from "@/features/negotiation/text";
import { searchTips, type Tip } from "@/shared/negotiation/tips";
import { TipList } from "./tip-list";
import { TipTopics } from "./tip-topics";

const FILTERS = ["all", "saved", "open"] as const;
type Filter = (typeof FILTERS)[number];

export function TipsTab({ caseId }: { caseId?: string }): ReactNode {
  const t = useText();
  const query = useQuery(getTipsQuery(caseId));
  const savedIds = useMarks("saved").markedIds;
  const doneIds = useMarks("done").markedIds;
  const [filter, setFilter] = useState<Filter>("all");
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  if (!query.data) return <NotLoaded query={query} />;

  function matchesFilter({ id }: Tip): boolean {
    if (filter === "saved") return savedIds.has(id);
    return filter === "all" || !doneIds.has(id);
  }

  function clearFilters(): void {
    setFilter("all");
    setSearchText("");
  }

  const tips = searchTips(query.data.items.filter(matchesFilter), deferredSearchText);
  // Collapsed topics would hide the few tips that the user is looking for.
  const Results = filter === "saved" || deferredSearchText.trim() !== "" ? TipList : TipTopics;
  return (
    <>
      <SearchBox value={searchText} onChange={setSearchText} label={t("tips.search")} />
      <Chips
        options={FILTERS.map((value) => ({ value, label: t(`tips.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {tips.length > 0 ? (
        <Results tips={tips} caseId={caseId} />
      ) : (
        <EmptyState
          icon="search"
          title={t("tips.empty.title")}
          text={t("tips.empty.text")}
          action={{ label: t("tips.empty.action"), onPress: clearFilters }}
        />
      )}
    </>
  );
}
