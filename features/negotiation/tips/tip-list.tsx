import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, ListCard, Row, Text } from "@/components/ui";
import { useMarks } from "@/features/negotiation/marks";
import { openTip } from "@/features/negotiation/navigation";
import { useText } from "@/features/negotiation/text";
import type { TipSummary } from "@/shared/negotiation/tips";
import { getTipIcon } from "./tip-icons";

export function TipList({ tips, caseId }: { tips: readonly TipSummary[]; caseId?: string }): ReactNode {
  const t = useText();
  const savedIds = useMarks("saved").markedIds;
  const doneIds = useMarks("done").markedIds;
  return (
    <>
      <ListCard>
        {tips.map(({ id, title, worthCzk, worthKind }) => (
          <Row
            key={id}
            title={title}
            detail={doneIds.has(id) ? t("tips.tickedOff") : null}
            icon={doneIds.has(id) ? "check" : getTipIcon(id)}
            tone={doneIds.has(id) ? "success" : "primary"}
            trailing={
              savedIds.has(id) && (
                <View accessible role="img" aria-label={t("tips.filters.saved")}>
                  <Icon name="bookmark" size={18} color="primary" />
                </View>
              )
            }
            onPress={() => openTip(id, caseId)}
          >
            {worthCzk !== null && (
              <Text variant="detail" color="success">
                {t(`tips.worth.${worthKind}`, { amount: worthCzk })}
              </Text>
            )}
          </Row>
        ))}
      </ListCard>
      {tips.some((tip) => tip.worthCzk !== null) && (
        <Text variant="caption" color="muted">
          {t("tips.overlap")}
        </Text>
      )}
    </>
  );
}
