import { type ClassValue, clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

const merge = extendTailwindMerge({ extend: { theme: { borderRadius: ["hero", "card", "control"] } } });

/** Joins class names. Of two that clash, the later wins. */
export function classes(...names: ClassValue[]): string {
  return merge(clsx(names));
}
