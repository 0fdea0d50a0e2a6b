import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useDeferredValue, useState } from "react";
import { Chips, EmptyState, NotLoaded, SearchBox, Section, Text } from "@/components/ui";
import { useMarks } from "@/features/negotiation/marks";
import { getTipsQuery } from "@/features/negotiation/queries";
import { useText } from "@/features/negotiation/text";
import { useProgressiveItems } from "@/hooks/use-progressive-items";
import { searchTips, type Tip, TIP_GROUPS, type TipGroup } from "@/shared/negotiation/tips";
import { TipList } from "./tip-list";

const MARK_FILTERS = ["all", "saved", "open"] as const;
type Filter = (typeof MARK_FILTERS)[number] | TipGroup;

function TipSection({ title, tips, caseId }: { title: string; tips: Tip[]; caseId?: string }): ReactNode {
  const t = useText();
  const doneIds = useMarks("done").markedIds;
  const progress = t("tips.progress", {
    done: tips.filter((tip) => doneIds.has(tip.id)).length,
    total: tips.length,
  });
  return (
    <Section
      title={title}
      aside={
        <Text variant="detail" color="muted">
          {progress}
        </Text>
      }
    >
      <TipList tips={tips} caseId={caseId} />
    </Section>
  );
}

function TipSections({ tips, caseId }: { tips: Tip[]; caseId?: string }): ReactNode {
  const t = useText();
  const generalTips = tips.filter((tip) => tip.worthCzk === null && tip.isApplicable !== false);
  const sections = [
    { title: t("tips.mostValuable"), tips: tips.filter((tip) => tip.worthCzk !== null) },
    ...TIP_GROUPS.map((group) => ({
      title: t(`tips.groups.${group}`),
      tips: generalTips.filter((tip) => tip.group === group),
    })),
    { title: t("tips.otherSituations"), tips: tips.filter((tip) => tip.isApplicable === false) },
  ].filter((section) => section.tips.length > 0);
  const visibleSections = useProgressiveItems(sections, 1);
  return visibleSections.map((section) => <TipSection key={section.title} {...section} caseId={caseId} />);
}

export function TipsTab({ caseId }: { caseId?: string }): ReactNode {
  const t = useText();
  const query = useQuery(getTipsQuery(caseId));
  const savedIds = useMarks("saved").markedIds;
  const doneIds = useMarks("done").markedIds;
  const [filter, setFilter] = useState<Filter>("all");
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  if (!query.data) return <NotLoaded query={query} />;

  function matchesFilter({ id, group }: Tip): boolean {
    if (filter === "saved") return savedIds.has(id);
    if (filter === "open") return !doneIds.has(id);
    return filter === "all" || filter === group;
  }

  function clearFilters(): void {
    setFilter("all");
    setSearchText("");
  }

  const tips = searchTips(query.data.items.filter(matchesFilter), deferredSearchText);
  const filterOptions = [
    ...MARK_FILTERS.map((value) => ({ value, label: t(`tips.filters.${value}`) })),
    ...TIP_GROUPS.map((value) => ({ value, label: t(`tips.groups.${value}`) })),
  ];
  return (
    <>
      <SearchBox value={searchText} onChange={setSearchText} label={t("tips.search")} />
      <Chips<Filter> options={filterOptions} value={filter} onChange={setFilter} />
      {tips.length > 0 ? (
        <TipSections tips={tips} caseId={caseId} />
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
