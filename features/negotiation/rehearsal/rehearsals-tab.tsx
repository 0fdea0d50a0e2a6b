import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Badge, type IconName, ListCard, NotLoaded, Notice, Row } from "@/components/ui";
import { openRehearsal } from "@/features/negotiation/navigation";
import { getRehearsalsQuery } from "@/features/negotiation/queries";
import { useText } from "@/features/negotiation/text";

const ICONS: Record<string, IconName> = {
  "first-offer": "handshake",
  "insurance-push": "health-and-safety",
  "refixing-letter": "mark-email-unread",
  "retention-call": "phone-in-talk",
};

export function RehearsalsTab({ caseId }: { caseId?: string }): ReactNode {
  const t = useText();
  const query = useQuery(getRehearsalsQuery(caseId));
  if (!query.data) return <NotLoaded query={query} />;
  const rehearsals = [...query.data.items].sort(
    (left, right) => Number(right.isRecommended) - Number(left.isRecommended),
  );
  return (
    <>
      <ListCard>
        {rehearsals.map(({ id, title, summary, isRecommended }) => (
          <Row
            key={id}
            icon={ICONS[id] ?? "forum"}
            title={title}
            detail={summary}
            onPress={() => openRehearsal(id, caseId)}
          >
            {isRecommended && (
              <Badge tone="success" icon="check" label={t("rehearsal.recommended")} className="mt-1" />
            )}
          </Row>
        ))}
      </ListCard>
      <Notice icon="theater-comedy" text={t("rehearsal.disclaimer")} />
    </>
  );
}
