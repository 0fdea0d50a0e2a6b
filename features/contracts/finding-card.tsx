import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Bullet, Card, type IconName, Text, TextButton, type Tone } from "@/components/ui";
import { type Finding, GOOD_CONTRACT_RULE, type Severity } from "@/shared/contracts/report";
import type { PageLocation } from "./page-viewer";
import { useText } from "./text";

const BADGES: Record<Severity | "good", { tone: Tone; icon: IconName }> = {
  risk: { tone: "error", icon: "warning-amber" },
  warn: { tone: "warning", icon: "error-outline" },
  info: { tone: "primary", icon: "lightbulb-outline" },
  good: { tone: "success", icon: "check" },
};

interface FindingCardProps {
  finding: Finding;
  onOpenPage?: (location: PageLocation) => void;
  /** The adviser's buttons. */
  children?: ReactNode;
}

export function FindingCard({
  finding: { rule, severity, text, reason, action, page },
  onOpenPage,
  children,
}: FindingCardProps): ReactNode {
  const t = useText();
  const kind = rule === GOOD_CONTRACT_RULE && severity === "info" ? "good" : severity;
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...BADGES[kind]} label={t(`report.severities.${kind}`)} />
        {page !== null && onOpenPage && (
          <TextButton label={t("report.seePage", { page })} onPress={() => onOpenPage({ page })} />
        )}
      </View>
      <Text strong>{text}</Text>
      <Text variant="detail" color="muted">
        {reason}
      </Text>
      <Bullet icon="arrow-forward" tone="primary" text={action} />
      {children}
    </Card>
  );
}
