import type { ReactNode } from "react";
import { FinePrint } from "@/features/learn/fine-print";
import { useText } from "@/features/learn/text";
import type { Course } from "@/shared/learn/endpoints";

export function SourceList({ course, sourceIds }: { course: Course; sourceIds?: string[] }): ReactNode {
  const t = useText();
  const sources = course.sources.filter(({ id }) => sourceIds?.includes(id));
  if (sources.length === 0) return null;
  return (
    <FinePrint
      title={t("reader.sources", { count: sources.length })}
      paragraphs={sources.map(({ name, asOf }) => t("reader.source", { name, asOf }))}
    />
  );
}
