import { getCourse } from "@/content/learn";
import { loadUser } from "@/server/accounts";
import { type PdfBlock, renderPdf } from "@/server/core/pdf";
import type { Scope } from "@/server/core/services";
import { findFinances } from "@/server/health";
import type { FileContent } from "@/shared/core/endpoint";
import type { Language } from "@/shared/core/language";
import { found } from "@/shared/core/refusal";
import { buildPlanDocument } from "@/shared/learn/plan";
import { loadProgress } from "./progress";

function createListBlocks({ heading, items }: { heading: string; items: string[] }): PdfBlock[] {
  return items.length > 0 ? [{ heading }, { bullets: items }] : [];
}

export async function renderPlanPdf(scope: Scope, userId: string, language: Language): Promise<FileContent> {
  const plan = found((await loadProgress(scope, userId)).plan);
  const { fullName } = await loadUser(scope, userId);
  const profile = (await findFinances(scope, userId))?.profile ?? null;
  const reference = getCourse(language).toolReference;
  const document = buildPlanDocument(plan, { profile, reference, language });
  return renderPdf({
    fileName: document.title,
    language,
    title: document.title,
    subtitle: [fullName, document.subtitle].filter(Boolean).join(" · "),
    blocks: [
      { heading: document.allocation.heading },
      { rows: document.allocation.parts.map(({ label, value }) => [label, value]) },
      ...document.tables.flatMap(({ heading, rows }) => [{ heading }, { rows }]),
      ...createListBlocks(document.rules),
      ...createListBlocks(document.warnings),
      { note: document.disclaimer },
    ],
  });
}
