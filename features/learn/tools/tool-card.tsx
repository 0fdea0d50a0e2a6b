import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Divider, Notice, Stats, Text, type Tone } from "@/components/ui";
import { useText } from "./text";

interface ToolCardProps {
  /** The caption of `value`, the headline result. */
  label: string;
  value: string;
  /** The chart. */
  children: ReactNode;
  stats?: { label: string; value: string }[];
  controls?: ReactNode;
  /** The result in a sentence. */
  sentence: string;
  /** Buttons that respond to `sentence`. */
  actions?: ReactNode;
  tone?: Tone;
  footnote?: string;
}

export function ToolCard({
  label,
  value,
  children,
  stats,
  controls,
  sentence,
  actions,
  tone = "primary",
  footnote,
}: ToolCardProps): ReactNode {
  const t = useText();
  return (
    <View className="gap-3">
      <Card>
        <View>
          <Text variant="detail" color="muted">
            {label}
          </Text>
          <Text variant="title" color={tone === "error" ? "error" : "foreground"} tabular>
            {value}
          </Text>
        </View>
        {children}
        {stats && <Stats items={stats} />}
        {controls && <Divider className="-mx-4 my-1" />}
        {controls}
        {/* Below the controls, so that a change in its height never moves a slider during a drag. */}
        <View aria-live="polite">
          <Notice tone={tone} icon={tone === "primary" ? "insights" : undefined} text={sentence} />
        </View>
        {actions}
      </Card>
      <Text variant="caption" color="muted">
        {footnote ?? t("illustration")}
      </Text>
    </View>
  );
}
