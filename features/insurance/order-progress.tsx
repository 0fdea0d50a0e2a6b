import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Divider, Icon, IconTile, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import type { Policy } from "@/shared/insurance";
import { useText } from "./text";

const STEP_ICONS = {
  completed: { name: "check-circle", color: "success" },
  current: { name: "radio-button-checked", color: "primary" },
  upcoming: { name: "radio-button-unchecked", color: "muted" },
} as const;

interface StepProps {
  label: string;
  completedOn: string | null;
  isCurrent: boolean;
  isLast: boolean;
}

function Step({ label, completedOn, isCurrent, isLast }: StepProps): ReactNode {
  const format = useFormat();
  const openState = isCurrent ? "current" : "upcoming";
  return (
    <View className="flex-row gap-3">
      <View className="w-10 items-center">
        <Icon size={20} {...STEP_ICONS[completedOn ? "completed" : openState]} />
        {!isLast && <View className={classes("w-0.5 flex-1", completedOn ? "bg-success" : "bg-border")} />}
      </View>
      <View className={classes("flex-1", !isLast && "pb-4")}>
        <Text variant="detail" strong={isCurrent} color={completedOn || isCurrent ? "foreground" : "muted"}>
          {label}
        </Text>
        {completedOn !== null && (
          <Text variant="caption" color="muted">
            {format.day(completedOn)}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Warns that the pending `policy` gives no cover yet, and shows the step that it is at. */
export function OrderProgress({ policy }: { policy: Policy }): ReactNode {
  const t = useText();
  const steps = [
    { name: "ordered", completedOn: policy.createdOn },
    { name: "sent", completedOn: policy.sentOn },
    { name: "confirmed", completedOn: policy.concludedOn },
  ] as const;
  const currentIndex = steps.findIndex(({ completedOn }) => completedOn === null);
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile name="warning-amber" tone="warning" />
        <View className="flex-1 gap-0.5">
          <Text strong role="heading">
            {t("policy.pendingTitle")}
          </Text>
          <Text variant="detail" color="muted">
            {t("policy.pendingText")}
          </Text>
        </View>
      </View>
      <Divider />
      <View>
        {steps.map(({ name, completedOn }, index) => (
          <Step
            key={name}
            label={t(`policy.progress.${name}`)}
            completedOn={completedOn}
            isCurrent={index === currentIndex}
            isLast={index === steps.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}
