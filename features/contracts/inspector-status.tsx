import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Card, type IconName, IconTile, Notice, StepDashes, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import { listFieldsMissingForComparison } from "@/shared/contracts/comparison";
import { type Contract, isBeingRead, parseDetails } from "@/shared/contracts/contract";
import { useText } from "./text";
import { useFieldText } from "./use-field-text";

const STEPS = [
  { status: "queued", icon: "hourglass-empty" },
  { status: "analysing", icon: "document-scanner" },
  { status: "review", icon: "support-agent" },
  { status: "ready", icon: "verified" },
] as const satisfies { status: Contract["inspectorStatus"]; icon: IconName }[];

export function InspectorStatusCard({ contract }: { contract: Contract }): ReactNode {
  const t = useText();
  const palette = usePalette();
  const { failureCause, inspectorStatus } = contract;
  if (failureCause)
    return (
      <Notice
        tone="error"
        title={t("statuses.failed")}
        text={`${t(`failures.${failureCause}`)} ${t("failures.next")}`}
      />
    );
  const step = STEPS.find(({ status }) => status === inspectorStatus);
  if (!step) return null;
  return (
    <Card>
      <View aria-live="polite" className="flex-row items-center gap-3">
        <IconTile name={step.icon} tone={step.status === "ready" ? "success" : "primary"} />
        <View className="flex-1">
          <Text variant="eyebrow" color="muted">
            {t("progress.title")}
          </Text>
          <Text strong>{t(`progress.${step.status}.title`)}</Text>
        </View>
        {isBeingRead(contract) && <ActivityIndicator aria-hidden color={palette.primary} />}
      </View>
      <StepDashes step={STEPS.indexOf(step) + 1} steps={STEPS.length} />
      <Text variant="detail" color="muted">
        {t(`progress.${step.status}.text`)}
      </Text>
    </Card>
  );
}

/** Asks for what the rating engine still needs: first the contract's own fields, then the answers. */
export function ComparisonPrompt({ contract }: { contract: Contract }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { getLabel } = useFieldText(contract.category);
  const missingFields = listFieldsMissingForComparison(parseDetails(contract));
  if (!missingFields || (missingFields.length === 0 && contract.ratingAnswers)) return null;
  const fields = format.list(missingFields.map((name) => getLabel(name).toLowerCase()));
  return (
    <Notice
      icon="compare-arrows"
      title={t("comparison.title")}
      text={fields ? t("comparison.fieldsText", { fields }) : t("comparison.answersText")}
      onPress={() =>
        router.push(fields ? `/contracts/${contract.id}/edit` : `/contracts/${contract.id}/compare`)
      }
    />
  );
}
