import type { Wording } from "@/shared/core/language";
import { brokenRule, type Refusal } from "@/shared/core/refusal";

export function createFileError(wording: Wording): Refusal {
  return brokenRule("invalid_file", wording, "file");
}

export function createLineError(lineNumber: number, { cs, en }: Wording): Refusal {
  return createFileError({ cs: `Řádek ${lineNumber}: ${cs}`, en: `Line ${lineNumber}: ${en}` });
}
