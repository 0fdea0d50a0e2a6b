import type { ReactNode } from "react";
import { DocumentsScreen } from "@/features/mortgage/documents-screen";
import { TopTips } from "@/features/negotiation";

export default function DocumentsRoute(): ReactNode {
  return <DocumentsScreen TopTips={TopTips} />;
}
