import type { ReactNode } from "react";
import { Text } from "@/components/ui";
import { useText } from "./text";

export function AuthorshipNote(): ReactNode {
  const t = useText();
  return (
    <Text variant="caption" color="muted">
      {t("modelWritten")}
    </Text>
  );
}
