import type { Consultation } from "@/shared/consultations";
import { useText } from "./text";

/** `adviserName` is empty for an account that was created by an e-mail code. */
export function useStatusLabel({
  status,
  adviserName,
}: Pick<Consultation, "status" | "adviserName">): string {
  const t = useText();
  return t(`status.${status}`, { name: adviserName || t("unnamedAdviser") });
}
