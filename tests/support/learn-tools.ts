import { CHAPTERS } from "@/content/learn";
import type { ToolId } from "@/shared/learn/tools";

/** Lists each tool card of the course with the route that opens it. */
export function listToolRoutes(): { toolId: ToolId; path: string }[] {
  return CHAPTERS.flatMap(({ lessons }) => lessons).flatMap(({ id, cards }) =>
    cards.flatMap((card, index) =>
      card.kind === "tool" ? { toolId: card.toolId, path: `/learn/lesson/${id}?step=${index}` } : [],
    ),
  );
}
