import type { ReactNode } from "react";
import { Notice, Text } from "@/components/ui";

const STATUS_STYLES = {
  correct: { tone: "success", icon: "check-circle" },
  incorrect: { tone: "error", icon: "cancel" },
  /** The solution to an item that the user did not answer. */
  revealed: { tone: "primary", icon: "lightbulb-outline" },
  neutral: { tone: "muted", icon: "remove-circle-outline" },
} as const;

interface FeedbackProps {
  status: keyof typeof STATUS_STYLES;
  text: string;
  /** States `status` in words. */
  verdict?: string;
  explanation: string;
}

/** One option or item after it has been answered. */
export function Feedback({ status, text, verdict, explanation }: FeedbackProps): ReactNode {
  const { tone, icon } = STATUS_STYLES[status];
  return (
    <Notice tone={tone} icon={icon} title={text}>
      {verdict ? (
        <Text variant="detail" color={tone} strong>
          {verdict}
        </Text>
      ) : null}
      <Text variant="detail">{explanation}</Text>
    </Notice>
  );
}
