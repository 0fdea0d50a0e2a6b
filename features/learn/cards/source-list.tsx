import type { ReactNode } from "react";
import { Text } from "@/components/ui";
import { useText } from "@/features/learn/text";
import type { Course } from "@/shared/learn/endpoints";

export function SourceList({ course, sourceIds }: { course: Course; sourceIds?: string[] }): ReactNode {
  const t = useText();
  return course.sources
    .filter(({ id }) => sourceIds?.includes(id))
    .map(({ id, name, asOf }) => (
      <Text key={id} variant="caption" color="muted">
        {t("reader.source", { name, asOf })}
      </Text>
    ));
}
