import { palettes } from "@/theme.config";
import type { Look } from "./surroundings";

/** Modals stand outside the app's root, so the page itself carries the colours. */
export function matchSurroundings({ scheme, language, variables }: Look): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = scheme;
  page.style.backgroundColor = palettes[scheme].background;
  for (const [name, value] of Object.entries(variables)) page.style.setProperty(name, value);
}
