import { useColorScheme } from "react-native";
import { usePreferences } from "@/lib/preferences";
import { type Palette, palettes, type Scheme } from "@/theme.config";

export function useScheme(): Scheme {
  const theme = usePreferences((preferences) => preferences.theme);
  const device = useColorScheme() === "dark" ? "dark" : "light";
  return theme === "device" ? device : theme;
}

/** For what takes no class name, such as an SVG. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}
