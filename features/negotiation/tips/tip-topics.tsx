import { Fragment, type ReactNode } from "react";
import { Divider, ListCard, Section } from "@/components/ui";
import { ExpandableRow } from "@/components/ui/expandable-row";
import { useMarks } from "@/features/negotiation/marks";
import { useText } from "@/features/negotiation/text";
import { type Tip, TIP_GROUPS } from "@/shared/negotiation/tips";
import { TipList } from "./tip-list";
import { TipRow } from "./tip-row";

interface TopicCardProps {
  title: string;
  tips: Tip[];
  caseId?: string;
  isInitiallyExpanded: boolean;
}

function TopicCard({ title, tips, caseId, isInitiallyExpanded }: TopicCardProps): ReactNode {
  const t = useText();
  const doneIds = useMarks("done").markedIds;
  const doneCount = tips.filter(({ id }) => doneIds.has(id)).length;
  const detail = t(doneCount > 0 ? "tips.doneCount" : "tips.count", { count: tips.length, doneCount });
  return (
    <ListCard>
      <ExpandableRow title={title} detail={detail} isInitiallyExpanded={isInitiallyExpanded}>
        {tips.map((tip) => (
          <Fragment key={tip.id}>
            <Divider />
            <TipRow tip={tip} caseId={caseId} />
          </Fragment>
        ))}
      </ExpandableRow>
    </ListCard>
  );
}

/** Lists the tips that have an amount first, then the rest by topic. */
export function TipTopics({ tips, caseId }: { tips: Tip[]; caseId?: string }): ReactNode {
  const t = useText();
  const valuedTips = tips.filter((tip) => tip.worthCzk !== null);
  const generalTips = tips.filter((tip) => tip.worthCzk === null && tip.isApplicable !== false);
  const topics = [
    ...TIP_GROUPS.map((group) => ({
      title: t(`tips.groups.${group}`),
      tips: generalTips.filter((tip) => tip.group === group),
    })),
    { title: t("tips.otherSituations"), tips: tips.filter((tip) => tip.isApplicable === false) },
  ].filter((topic) => topic.tips.length > 0);
  const hasValuedTips = valuedTips.length > 0;
  return (
    <>
      {hasValuedTips && (
        <Section title={t("tips.mostValuable")}>
          <TipList tips={valuedTips} caseId={caseId} />
        </Section>
      )}
      <Section title={t(hasValuedTips ? "tips.moreTopics" : "tips.topics")}>
        {topics.map((topic, index) => (
          <TopicCard
            key={topic.title}
            {...topic}
            caseId={caseId}
            isInitiallyExpanded={index === 0 && !hasValuedTips}
          />
        ))}
      </Section>
    </>
  );
}
