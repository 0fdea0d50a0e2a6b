import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Row, Text } from "@/components/ui";
import { useMarks } from "@/features/negotiation/marks";
import { openTip } from "@/features/negotiation/navigation";
import { useText } from "@/features/negotiation/text";
import type { TipSummary } from "@/shared/negotiation/tips";
import { getTipIcon } from "./tip-icons";

export function TipRow({ tip, caseId }: { tip: TipSummary; caseId?: string }): ReactNode {
  const t = useText();
  const { id, title, worthCzk, worthKind } = tip;
  const isSaved = useMarks("saved").markedIds.has(id);
  const isDone = useMarks("done").markedIds.has(id);
  return (
    <Row
      title={title}
      detail={isDone ? t("tips.tickedOff") : null}
      icon={isDone ? "check" : getTipIcon(id)}
      tone={isDone ? "success" : "primary"}
      trailing={
        isSaved && (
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
  );
}
