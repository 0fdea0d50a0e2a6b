import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Badge, ListCard, Monogram, Row, Section, type Tone } from "@/components/ui";
import type { RetrievalRequest, RetrievalStatus } from "@/shared/contracts/retrieval";
import { requestsQuery } from "./queries";
import { useText } from "./text";

const STATUS_TONES: Record<RetrievalStatus, Tone> = {
  requested: "primary",
  sent: "primary",
  received: "success",
  failed: "error",
};

export function RequestRow({
  retrieval,
  onPress,
}: {
  retrieval: RetrievalRequest;
  onPress?: () => void;
}): ReactNode {
  const t = useText();
  const { provider, contractNumber, status } = retrieval;
  return (
    <Row
      leading={<Monogram name={provider} />}
      title={provider}
      detail={contractNumber && `${t("fields.contractNumber")} ${contractNumber}`}
      onPress={onPress}
    >
      <Badge className="mt-1" tone={STATUS_TONES[status]} label={t(`retrieval.statuses.${status}`)} />
    </Row>
  );
}

/** A received request is omitted, because its contract is in the list. */
export function PendingRequests(): ReactNode {
  const t = useText();
  const requests = useQuery(requestsQuery).data?.items.filter(({ status }) => status !== "received") ?? [];
  if (requests.length === 0) return null;
  return (
    <Section title={t("list.requests")}>
      <ListCard>
        {requests.map((retrieval) => (
          <RequestRow
            key={retrieval.id}
            retrieval={retrieval}
            onPress={() => router.push(`/contracts/requests/${retrieval.id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
